"""The bodies with which the app starts and completes an OAuth attempt."""

from typing import Annotated

from pydantic import Field

from whenabouts.core.schemas import SINGLE_LINE, ApiModel


class OAuthStart(ApiModel):
    return_url: Annotated[str, Field(max_length=200), SINGLE_LINE]


class OAuthAuthorization(ApiModel):
    authorization_url: str


class OAuthCompletion(ApiModel):
    code: Annotated[str, Field(min_length=1, max_length=4096), SINGLE_LINE]
    state: Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]
