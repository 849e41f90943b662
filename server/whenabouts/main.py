"""Production entry: `uvicorn whenabouts.main:api` and `celery --app whenabouts.main:worker`."""

from whenabouts.application.api import create_api
from whenabouts.application.production_providers import create_production_providers
from whenabouts.application.production_settings import ProductionSettings, load_settings
from whenabouts.application.worker import create_worker
from whenabouts.core.logging import configure_logging
from whenabouts.runtime.runtime import create_runtime

configure_logging()
settings = load_settings(ProductionSettings)
runtime = create_runtime(settings, create_production_providers(settings))

api = create_api(runtime)
worker = create_worker(runtime)
