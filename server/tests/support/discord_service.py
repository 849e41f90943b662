"""An HTTP-level fake of Discord's OAuth and REST API, with its Gateway."""

import base64
import hashlib
import itertools
from collections import defaultdict
from uuid import uuid4

from starlette.applications import Starlette
from starlette.datastructures import URL
from starlette.responses import JSONResponse, RedirectResponse
from starlette.routing import Route, WebSocketRoute

from tests.support.discord_gateway import BOT_USER, FakeDiscordGateway, build_user, generate_id
from whenabouts.providers.clock import SystemClock

CLIENT_ID = BOT_USER["id"]
CLIENT_SECRET = "discord-client-secret"
BOT_TOKEN = "discord-bot-token"
DISCORD_EPOCH_MILLISECONDS = 1_420_070_400_000
APPLICATION = {
    "id": CLIENT_ID,
    "name": "Whenabouts",
    "description": "",
    "icon": None,
    "bot_public": True,
    "bot_require_code_grant": False,
    "owner": BOT_USER,
    "verify_key": "",
}


class FakeDiscordService:
    def __init__(self, clock=None):
        self.gateway = FakeDiscordGateway(BOT_TOKEN)
        self.users = {}
        self.members_by_guild_id = defaultdict(dict)
        self.closed_user_ids = set()
        """A direct channel with these users opens, and sending to it fails."""
        self.signed_in_user_id = None
        self.messages_by_user_id = defaultdict(list)
        self.requested_paths = []
        self.queued_responses = []
        """Each answers one bot request or code exchange in place of the normal response."""
        self._clock = clock or SystemClock()
        self._message_numbers = itertools.count()
        self._channel_ids_by_user_id = {}
        self._user_ids_by_channel_id = {}
        self._histories_by_channel_id = defaultdict(list)
        self._grants_by_code = {}
        self.app = Starlette(
            routes=[
                Route("/oauth2/authorize", self._authorize),
                Route("/api/v10/oauth2/token", self._exchange_code, methods=["POST"]),
                Route("/api/v10/oauth2/applications/@me", JSONResponse(APPLICATION)),
                Route("/api/v10/users/@me", self._get_current_user),
                self._route_bot("POST", "/users/@me/channels", self._open_channel),
                self._route_bot("POST", "/channels/{channel}/messages", self._create_message),
                self._route_bot("GET", "/channels/{channel}/messages", self._list_messages),
                self._route_bot("GET", "/users/@me/guilds", self._list_guilds),
                self._route_bot("GET", "/guilds/{guild}/members/search", self._search_members),
                self._route_bot("GET", "/guilds/{guild}/members/{user}", self._get_member),
                WebSocketRoute("/", self.gateway.serve_connection),
            ]
        )

    @staticmethod
    def build_environment(url):
        return {
            "DISCORD_URL": url,
            "DISCORD_CLIENT_ID": CLIENT_ID,
            "DISCORD_CLIENT_SECRET": CLIENT_SECRET,
            "DISCORD_BOT_TOKEN": BOT_TOKEN,
        }

    def add_user(self, username, *, guild_ids=("1",), nick=None, **fields):
        """Return the user's id. The bot is in every guild."""
        user = build_user(username, **fields)
        self.users[user["id"]] = user
        channel_id = self._channel_ids_by_user_id[user["id"]] = generate_id()
        self._user_ids_by_channel_id[channel_id] = user["id"]
        for guild_id in guild_ids:
            self.members_by_guild_id[guild_id][user["id"]] = {"user": user, "nick": nick}
        return user["id"]

    def list_texts(self, user_id):
        return [message["content"] for message in self.messages_by_user_id[user_id]]

    def deliver_text(self, user_id, text, **fields):
        """Add the user's message to their channel's history, and return it."""
        return self._post_message(self.get_channel_id(user_id), self.users[user_id], text, **fields)

    def get_channel_id(self, user_id):
        return self._channel_ids_by_user_id[user_id]

    def _post_message(self, channel_id, author, text, **fields):
        now = self._clock.get_current_time()
        milliseconds = int(now.timestamp() * 1000) - DISCORD_EPOCH_MILLISECONDS
        message = {
            # An id holds its time of creation above the lowest 22 bits.
            "id": str(milliseconds << 22 | next(self._message_numbers)),
            "channel_id": channel_id,
            "author": author,
            "content": text,
            "type": 0,
            "timestamp": now.isoformat(),
            "edited_timestamp": None,
            "tts": False,
            "pinned": False,
            "mention_everyone": False,
            "mentions": [],
            "attachments": [],
            "embeds": [],
        } | fields
        self._histories_by_channel_id[channel_id].append(message)
        self.gateway.dispatch_message(message)
        return message

    def _route_bot(self, method, path, handler):
        async def handle_request(request):
            self.requested_paths.append(path)
            if self.queued_responses:
                return self.queued_responses.pop(0)
            if not request.headers.get("User-Agent", "").startswith("DiscordBot ("):
                return build_discord_error(40333, 403)
            if request.headers.get("Authorization") != f"Bot {BOT_TOKEN}":
                return build_discord_error(0, 401)
            return await handler(request)

        return Route(f"/api/v10{path}", handle_request, methods=[method])

    async def _authorize(self, request):
        query = request.query_params
        code = uuid4().hex
        self._grants_by_code[code] = (query["code_challenge"], query["redirect_uri"])
        url = URL(query["redirect_uri"]).include_query_params(code=code, state=query["state"])
        return RedirectResponse(url, 302)

    async def _exchange_code(self, request):
        form = await request.form()
        if self.queued_responses:
            return self.queued_responses.pop(0)
        credentials = base64.b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
        if request.headers.get("Authorization") != f"Basic {credentials}":
            return JSONResponse({"error": "invalid_client"}, 401)
        digest = hashlib.sha256(form["code_verifier"].encode()).digest()
        challenge = base64.urlsafe_b64encode(digest).decode().rstrip("=")
        if self._grants_by_code.pop(form["code"], None) != (challenge, form["redirect_uri"]):
            return JSONResponse({"error": "invalid_grant"}, 400)
        return JSONResponse({"access_token": self.signed_in_user_id, "token_type": "Bearer"})

    async def _get_current_user(self, request):
        scheme, _, token = request.headers["Authorization"].partition(" ")
        user = {BOT_TOKEN: BOT_USER}.get(token) if scheme == "Bot" else self.users.get(token)
        return JSONResponse(user) if user else build_discord_error(0, 401)

    async def _open_channel(self, request):
        user_id = str((await request.json())["recipient_id"])
        if user_id not in self.users:
            return build_discord_error(10013, 404)
        channel = {"id": self.get_channel_id(user_id), "type": 1}
        return JSONResponse(channel | {"recipients": [self.users[user_id]]})

    async def _create_message(self, request):
        body = await request.json()
        user_id = self._user_ids_by_channel_id[request.path_params["channel"]]
        if user_id in self.closed_user_ids:
            return build_discord_error(50007, 403)
        if len(body["content"]) > 2000:
            return build_discord_error(50035, 400)
        self.messages_by_user_id[user_id].append(body)
        return JSONResponse(
            self._post_message(request.path_params["channel"], BOT_USER, body["content"])
        )

    async def _list_messages(self, request):
        """Return the latest messages, newest first. The listener sends no `before` or `after`."""
        limit = int(request.query_params.get("limit", 50))
        if limit > 100 or set(request.query_params) - {"limit"}:
            return build_discord_error(50035, 400)
        history = self._histories_by_channel_id[request.path_params["channel"]]
        return JSONResponse(history[::-1][:limit])

    async def _list_guilds(self, request):
        query = request.query_params
        guild_ids = sorted(map(int, self.members_by_guild_id))
        page = [{"id": str(id)} for id in guild_ids if id > int(query.get("after", 0))]
        return JSONResponse(page[: int(query.get("limit", 200))])

    async def _search_members(self, request):
        prefix = request.query_params["query"].casefold()
        matches = [
            member
            for member in self.members_by_guild_id[request.path_params["guild"]].values()
            if member["user"]["username"].startswith(prefix)
            or (member["nick"] or "").casefold().startswith(prefix)
        ]
        return JSONResponse(matches[: int(request.query_params.get("limit", 1))])

    async def _get_member(self, request):
        members = self.members_by_guild_id[request.path_params["guild"]]
        member = members.get(request.path_params["user"])
        return JSONResponse(member) if member else build_discord_error(10007, 404)


def build_discord_error(code, status_code, **fields):
    body = {"code": code, "message": "The request was refused."} | fields
    # discord.py takes a 429 without this header for a ban by Discord's CDN.
    return JSONResponse(body, status_code, {"Via": "1.1 google"})
