from fastapi import APIRouter, Response, status
from fastapi.responses import PlainTextResponse, RedirectResponse
from starlette.datastructures import URL

from whenabouts.accounts.oauth import CALLBACK_PATH, find_return_url
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter()


@router.get(CALLBACK_PATH, include_in_schema=False)
def forward_oauth_callback(
    unit_of_work: UnitOfWorkDependency, state: str = "", code: str = "", error: str = ""
) -> Response:
    return_url = find_return_url(unit_of_work, state)
    if return_url is None:
        return PlainTextResponse(
            "This link no longer works. Go back to Whenabouts and connect again.",
            status.HTTP_404_NOT_FOUND,
        )
    outcome = {"code": code} if code and not error else {"error": error or "invalid_request"}
    return RedirectResponse(
        URL(return_url).include_query_params(state=state, **outcome), status.HTTP_303_SEE_OTHER
    )
