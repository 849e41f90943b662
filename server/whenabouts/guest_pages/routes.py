from collections.abc import Callable, Coroutine
from typing import Annotated, Any

import structlog
from fastapi import APIRouter, Form, Request, Response, status
from fastapi.responses import FileResponse, RedirectResponse
from fastapi.routing import APIRoute
from redis import RedisError
from sqlalchemy.exc import OperationalError

from whenabouts.core.errors import DomainError, NotFoundError
from whenabouts.guest_pages.access import UnknownLinkError, load_linked_participation
from whenabouts.guest_pages.rendering import PAGE_HEADERS, STATIC_FILES, STATIC_PATH, render_page
from whenabouts.guest_pages.replies import ReplyForm, apply_reply
from whenabouts.guest_pages.states import get_page_state
from whenabouts.guest_pages.views import build_request_view
from whenabouts.runtime.dependencies import RuntimeDependency, UnitOfWorkDependency
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.calendar_file import build_calendar_file
from whenabouts.scheduling.inputs import MAX_NAME_LENGTH

# Link previews send HEAD first.
READ_METHODS = ["GET", "HEAD"]

logger = structlog.get_logger()


class PageRoute(APIRoute):
    """Answers an unknown link or an outage with a page instead of the API's JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            settings = request.app.state.runtime.settings
            try:
                return await handle_request(request)
            except UnknownLinkError:
                return render_page(settings, "unknown_link", status.HTTP_404_NOT_FOUND)
            except (OperationalError, RedisError) as error:
                logger.error("storage_unavailable", error_type=type(error).__name__)
                return render_page(settings, "unavailable", status.HTTP_503_SERVICE_UNAVAILABLE)

        return handle_page_request


router = APIRouter(include_in_schema=False, route_class=PageRoute)


def _render_request(
    unit_of_work: UnitOfWork,
    token: str,
    *,
    is_editing: bool,
    form: ReplyForm | None = None,
    error: DomainError | None = None,
) -> Response:
    request, participant = load_linked_participation(unit_of_work, token)
    state = get_page_state(request, participant, unit_of_work.now, is_editing=is_editing)
    return render_page(
        unit_of_work.settings,
        f"states/{state}",
        error.status_code if error else status.HTTP_200_OK,
        state=state,
        path=f"/r/{token}",
        view=build_request_view(request, participant, unit_of_work.now),
        form=form if form and form.options_version else None,
        entered_name=form.name if form else "",
        error=error,
        max_name_length=MAX_NAME_LENGTH,
    )


@router.api_route("/r/{token}", methods=READ_METHODS)
def show_guest_page(
    token: str, unit_of_work: UnitOfWorkDependency, edit: str | None = None
) -> Response:
    return _render_request(unit_of_work, token, is_editing=edit is not None)


@router.post("/r/{token}")
def submit_guest_reply(
    token: str, form: Annotated[ReplyForm, Form()], unit_of_work: UnitOfWorkDependency
) -> Response:
    try:
        # A refusal rolls this unit back, and the route's own unit then renders the page.
        with UnitOfWork(unit_of_work.runtime) as separate_unit:
            apply_reply(separate_unit, token, form)
    except DomainError as error:
        return _render_request(unit_of_work, token, is_editing=True, form=form, error=error)
    return RedirectResponse(f"/r/{token}", status.HTTP_303_SEE_OTHER)


@router.api_route("/r/{token}/event.ics", methods=READ_METHODS)
def download_calendar_file(token: str, unit_of_work: UnitOfWorkDependency) -> Response:
    content = build_calendar_file(unit_of_work, *load_linked_participation(unit_of_work, token))
    if content is None:
        return RedirectResponse(f"/r/{token}", status.HTTP_303_SEE_OTHER)
    headers = PAGE_HEADERS | {"Content-Disposition": 'inline; filename="event.ics"'}
    return Response(content, media_type="text/calendar", headers=headers)


@router.api_route("/get", methods=READ_METHODS)
def show_sign_up_page(runtime: RuntimeDependency) -> Response:
    settings = runtime.settings
    return render_page(
        settings,
        "sign_up",
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )


@router.api_route(STATIC_PATH + "/{name}", methods=READ_METHODS)
def get_static_file(name: str) -> Response:
    if name not in STATIC_FILES:
        raise NotFoundError("name is not in STATIC_FILES")
    return FileResponse(STATIC_FILES[name], headers={"Cache-Control": "public, max-age=2592000"})
