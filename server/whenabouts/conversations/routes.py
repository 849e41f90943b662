from fastapi import APIRouter

from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.conversations.preview import build_preview
from whenabouts.conversations.schemas import RequestPreview, RequestTextInput
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/requests", tags=["requests"])


@router.post("/parse")
def parse_request_line(
    text_input: RequestTextInput, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> RequestPreview:
    """Return what a one-line request states. This stores nothing and contacts nobody."""
    return build_preview(unit_of_work, user, text_input)
