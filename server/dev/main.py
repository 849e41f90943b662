"""Development entry: `uvicorn dev.main:api` and `celery --app dev.main:worker`."""

import logging

from fastapi.middleware.cors import CORSMiddleware
from structlog.processors import format_exc_info

from dev.calendars import routes as calendar_routes
from dev.console.routes import install_console
from dev.providers import create_development_providers
from dev.settings import DevelopmentSettings
from whenabouts.application.api import create_api
from whenabouts.application.worker import create_worker
from whenabouts.core.logging import configure_logging
from whenabouts.runtime.runtime import create_runtime

configure_logging(logging.WARNING, exception_processor=format_exc_info)
settings = DevelopmentSettings()
runtime = create_runtime(settings, create_development_providers(settings))

api = create_api(runtime)
install_console(api, runtime)
api.include_router(calendar_routes.router)
api.add_middleware(
    CORSMiddleware, allow_origins=[settings.preview_url], allow_methods=["*"], allow_headers=["*"]
)
worker = create_worker(runtime)
