"""Sends Slack direct messages, finds people in a workspace and verifies Slack's requests."""

import contextlib
import re
from collections.abc import Iterator, Mapping
from datetime import timedelta
from functools import partial

from pydantic import BaseModel, TypeAdapter
from slack_sdk.signature import SignatureVerifier

from whenabouts.providers.channels.cache import ResponseCache
from whenabouts.providers.channels.names import match_people, normalize_name
from whenabouts.providers.channels.protocol import ChannelPerson, PermanentChannelError
from whenabouts.providers.channels.slack.api import SlackApi, SlackMember, SlackSettings
from whenabouts.providers.channels.slack.installations import InstallationStore
from whenabouts.providers.channels.slack.markup import escape_text

MEMBER_PAGE_SIZE = 500
MEMBER_CACHE_LIFETIME = timedelta(minutes=10)
USER_ID_PATTERN = re.compile(r"[UW](?=[A-Z]*\d)[A-Z0-9]+")


class PageMetadata(BaseModel):
    next_cursor: str | None = None


class MemberPage(BaseModel):
    members: list[SlackMember]
    response_metadata: PageMetadata = PageMetadata()


_MEMBER_PAGE_TYPE = TypeAdapter(MemberPage)


class SlackChannel:
    def __init__(
        self, settings: SlackSettings, installations: InstallationStore, cache: ResponseCache
    ) -> None:
        self._api = SlackApi(settings)
        self._verifier = SignatureVerifier(settings.signing_secret.get_secret_value())
        self._installations = installations
        self._cache = cache

    def send(self, handle: str, text: str) -> str:
        team_id, _, user_id = handle.partition(":")
        response = self._api.call_method(
            "chat.postMessage",
            token=self._installations.load_bot_token(team_id),
            channel=user_id,
            text=escape_text(text),
            mrkdwn=False,
            unfurl_links=False,
        )
        return f"{response['channel']}:{response['ts']}"

    def find_people(self, requester_handle: str, name: str) -> list[ChannelPerson]:
        team_id = requester_handle.partition(":")[0]
        bot_token = self._installations.load_bot_token(team_id)
        mentioned_member = self._find_member_by_id(team_id, bot_token, normalize_name(name).upper())
        members = [mentioned_member] if mentioned_member else self._list_members(team_id, bot_token)
        return match_people(
            name,
            {member.build_person(team_id): member.names for member in members if member.is_person},
        )

    def is_signature_valid(self, body: bytes, headers: Mapping[str, str]) -> bool:
        """A timestamp more than five minutes from the system time is invalid too."""
        return self._verifier.is_valid_request(body, headers)

    def _find_member_by_id(self, team_id: str, bot_token: str, user_id: str) -> SlackMember | None:
        if USER_ID_PATTERN.fullmatch(user_id):
            with contextlib.suppress(PermanentChannelError):
                member = self._api.fetch_member(bot_token, user_id)
                # `users.info` also knows people from other organizations in shared channels.
                return member if member.team_id == team_id else None
        return None

    def _list_members(self, team_id: str, bot_token: str) -> Iterator[SlackMember]:
        """Each page is cached by itself, so that a retry after a 429 continues where it stopped."""
        cursor = ""
        while True:
            page = self._cache.get_or_fetch(
                f"slack:members:{team_id}:{cursor}",
                _MEMBER_PAGE_TYPE,
                MEMBER_CACHE_LIFETIME,
                partial(self._fetch_member_page, bot_token, cursor),
            )
            yield from page.members
            cursor = page.response_metadata.next_cursor or ""
            if not cursor:
                return

    def _fetch_member_page(self, bot_token: str, cursor: str) -> MemberPage:
        response = self._api.call_method(
            "users.list", token=bot_token, limit=MEMBER_PAGE_SIZE, cursor=cursor or None
        )
        return MemberPage.model_validate(response.data)
