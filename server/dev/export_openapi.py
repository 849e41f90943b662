"""Writes openapi.json, from which the app's client is generated."""

import json

from dev.main import api
from dev.settings import SERVER_DIRECTORY
from whenabouts.realtime.schemas import build_frame_schemas

if __name__ == "__main__":
    openapi = api.openapi()
    openapi["components"]["schemas"].update(build_frame_schemas())
    document = json.dumps(openapi, indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")
