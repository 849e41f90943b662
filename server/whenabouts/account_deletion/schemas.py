from typing import Annotated

from pydantic import AfterValidator, Field

from whenabouts.core.schemas import SINGLE_LINE, ApiModel

CONFIRMATION_WORD = "DELETE"


def _validate_confirmation(text: str) -> str:
    if text.upper() != CONFIRMATION_WORD:
        raise ValueError(f"Type {CONFIRMATION_WORD} to confirm.")
    return text


class DeletionRequest(ApiModel):
    confirmation: Annotated[
        str, Field(max_length=32), SINGLE_LINE, AfterValidator(_validate_confirmation)
    ] = Field(description=f"The word {CONFIRMATION_WORD} as the user typed it, in any case.")
