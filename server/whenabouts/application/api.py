"""Assembles the features' routers into the HTTP API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.errors import ServerErrorMiddleware

from whenabouts.account_deletion import routes as deletion_routes
from whenabouts.accounts import routes as account_routes
from whenabouts.application import health
from whenabouts.application.body_limit import BodyLimitMiddleware
from whenabouts.application.error_handlers import handle_unexpected_error, register_error_handlers
from whenabouts.application.request_logging import RequestLoggingMiddleware
from whenabouts.application.security_headers import SecurityHeadersMiddleware
from whenabouts.application.startup import prepare_process
from whenabouts.calendars import routes as calendar_routes
from whenabouts.contacts import routes as contact_routes
from whenabouts.conversations import routes as conversation_routes
from whenabouts.conversations.webhooks import slack as slack_webhooks
from whenabouts.conversations.webhooks import sms as sms_webhooks
from whenabouts.core.schemas import ErrorResponse
from whenabouts.goals import routes as goal_routes
from whenabouts.guest_pages import routes as guest_page_routes
from whenabouts.profiles import routes as profile_routes
from whenabouts.realtime import routes as realtime_routes
from whenabouts.runtime.runtime import Runtime
from whenabouts.scheduling import routes as scheduling_routes

ROUTERS = [
    health.router,
    account_routes.router,
    profile_routes.router,
    contact_routes.router,
    realtime_routes.router,
    calendar_routes.router,
    scheduling_routes.router,
    conversation_routes.router,
    goal_routes.router,
    deletion_routes.router,
    guest_page_routes.router,
    sms_webhooks.router,
    slack_webhooks.router,
]


@asynccontextmanager
async def _prepare_api_process(_: FastAPI) -> AsyncIterator[None]:
    prepare_process()
    yield


def create_api(runtime: Runtime) -> FastAPI:
    api = FastAPI(
        title="Whenabouts",
        version="1.0.0",
        openapi_url=None,
        lifespan=_prepare_api_process,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    api.state.runtime = runtime
    api.state.transaction_semaphore = asyncio.Semaphore(
        runtime.settings.max_concurrent_transactions
    )
    api.add_middleware(BodyLimitMiddleware, settings=runtime.settings)
    # An `Exception` handler would answer outside the next two, without their headers.
    api.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
    api.add_middleware(SecurityHeadersMiddleware)
    api.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
