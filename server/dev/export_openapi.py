"""Writes openapi.json, from which the app's client is generated."""

import json

from dev.main import api
from dev.settings import SERVER_DIRECTORY

if __name__ == "__main__":
    document = json.dumps(api.openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")
