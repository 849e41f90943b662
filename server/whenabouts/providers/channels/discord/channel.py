"""Sends Discord direct messages, and finds people in the servers that a user shares with the bot.

Discord's API calls a server a guild.
"""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from itertools import compress

from pydantic import BaseModel, TypeAdapter

from whenabouts.providers.channels.cache import ResponseCache
from whenabouts.providers.channels.discord.api import DiscordApi, DiscordSettings, DiscordUser
from whenabouts.providers.channels.discord.markup import escape_text
from whenabouts.providers.channels.names import match_people, normalize_name
from whenabouts.providers.channels.protocol import ChannelPerson, PermanentChannelError
from whenabouts.providers.channels.transport import split_text

MAX_CONTENT_LENGTH = 2000
SUPPRESS_EMBEDS_FLAG = 1 << 2
GUILD_PAGE_SIZE = 200
MEMBER_SEARCH_LIMIT = 1000
MEMBERSHIP_THREAD_COUNT = 4
MIN_USER_ID_LENGTH = 17

GUILD_CACHE_LIFETIME = timedelta(minutes=1)
MEMBERSHIP_CACHE_LIFETIME = timedelta(minutes=5)
CHANNEL_CACHE_LIFETIME = timedelta(days=1)

_ID_TYPE = TypeAdapter(str)
_IDS_TYPE = TypeAdapter(list[str])
_FLAG_TYPE = TypeAdapter(bool)


class GuildMember(BaseModel):
    user: DiscordUser
    nick: str | None = None

    @property
    def names(self) -> list[str]:
        return list(filter(None, [self.nick, self.user.global_name, self.user.username]))


class DiscordChannel:
    def __init__(self, settings: DiscordSettings, public_url: str, cache: ResponseCache) -> None:
        self._api = DiscordApi(settings, public_url)
        self._cache = cache

    def send(self, handle: str, text: str) -> str:
        channel_id = self._cache.get_or_fetch(
            f"discord:channel:{handle}",
            _ID_TYPE,
            CHANNEL_CACHE_LIFETIME,
            lambda: self._open_direct_channel(handle),
        )
        parts = split_text(escape_text(text), MAX_CONTENT_LENGTH)
        message_ids = [self._create_message(channel_id, part) for part in parts]
        return message_ids[-1]

    def find_people(self, requester_handle: str, name: str) -> list[ChannelPerson]:
        names_by_person: dict[ChannelPerson, list[str]] = {}
        for guild_id in self._list_shared_guild_ids(requester_handle):
            for member in self._search_members(guild_id, normalize_name(name)):
                if not member.user.bot:
                    person = ChannelPerson(member.user.id, member.user.display_name)
                    names_by_person.setdefault(person, []).extend(member.names)
        return match_people(name, names_by_person)

    def _open_direct_channel(self, user_id: str) -> str:
        body = {"recipient_id": user_id}
        return str(self._api.request_as_bot("POST", "/users/@me/channels", json=body)["id"])

    def _create_message(self, channel_id: str, content: str) -> str:
        path = f"/channels/{channel_id}/messages"
        body = {
            "content": content,
            "allowed_mentions": {"parse": []},
            "flags": SUPPRESS_EMBEDS_FLAG,
        }
        return str(self._api.request_as_bot("POST", path, json=body)["id"])

    def _list_shared_guild_ids(self, user_id: str) -> list[str]:
        """Discord lists no mutual guilds, so each of the bot's guilds is asked for the user."""
        guild_ids = self._cache.get_or_fetch(
            "discord:guilds", _IDS_TYPE, GUILD_CACHE_LIFETIME, self._fetch_guild_ids
        )

        def is_member(guild_id: str) -> bool:
            return self._cache.get_or_fetch(
                f"discord:membership:{guild_id}:{user_id}",
                _FLAG_TYPE,
                MEMBERSHIP_CACHE_LIFETIME,
                lambda: self._fetch_member(guild_id, user_id) is not None,
            )

        with ThreadPoolExecutor(MEMBERSHIP_THREAD_COUNT) as executor:
            return list(compress(guild_ids, executor.map(is_member, guild_ids)))

    def _fetch_guild_ids(self) -> list[str]:
        guild_ids: list[str] = []
        while True:
            query = {"limit": GUILD_PAGE_SIZE, "after": guild_ids[-1] if guild_ids else "0"}
            page = self._api.request_as_bot("GET", "/users/@me/guilds", params=query)
            guild_ids += [guild["id"] for guild in page]
            if len(page) < GUILD_PAGE_SIZE:
                return guild_ids

    def _fetch_member(self, guild_id: str, user_id: str) -> GuildMember | None:
        try:
            document = self._api.request_as_bot("GET", f"/guilds/{guild_id}/members/{user_id}")
        except PermanentChannelError:
            return None
        return GuildMember.model_validate(document)

    def _search_members(self, guild_id: str, query: str) -> list[GuildMember]:
        if query.isascii() and query.isdigit() and len(query) >= MIN_USER_ID_LENGTH:
            member = self._fetch_member(guild_id, query)
            return [member] if member else []
        try:
            documents = self._api.request_as_bot(
                "GET",
                f"/guilds/{guild_id}/members/search",
                params={"query": query, "limit": MEMBER_SEARCH_LIMIT},
            )
        except PermanentChannelError:
            # The bot has left the guild since its id was cached.
            return []
        return [GuildMember.model_validate(document) for document in documents]
