"""An HTTP-level fake of Slack's OAuth, Web API and Events API, with one workspace."""

import hmac
import itertools
import json
import time
from uuid import uuid4

from starlette.applications import Starlette
from starlette.datastructures import URL
from starlette.responses import JSONResponse, RedirectResponse
from starlette.routing import Route

CLIENT_ID = "1111.2222"
CLIENT_SECRET = "slack-client-secret"
SIGNING_SECRET = "slack-signing-secret"
TEAM_ID = "T01"
BOT_TOKEN = "xoxb-bot-token"
PAGE_SIZE = 2
"""Slack may return fewer members than `limit` before the last page."""


class FakeSlackWorkspace:
    """`api_client` reaches the API that receives the events."""

    def __init__(self, api_client):
        self.api_client = api_client
        self.members = {}
        self.signed_in_user_id = None
        self.is_installed = False
        self.messages = []
        self.called_methods = []
        self.queued_responses = []
        """Each answers one request in place of the normal response; None is the normal one."""
        self._grants_by_code = {}
        self._timestamps = (f"1800000000.{index:06d}" for index in itertools.count(1))
        self.app = Starlette(
            routes=[
                Route("/oauth/v2/authorize", self._authorize),
                Route("/api/{method}", self._call_method, methods=["GET", "POST"]),
            ]
        )

    @staticmethod
    def build_environment(url):
        return {
            "SLACK_URL": url,
            "SLACK_CLIENT_ID": CLIENT_ID,
            "SLACK_CLIENT_SECRET": CLIENT_SECRET,
            "SLACK_SIGNING_SECRET": SIGNING_SECRET,
        }

    def add_member(self, user_id, real_name, display_name="", **fields):
        """Return the member's handle."""
        self.members[user_id] = {
            "id": user_id,
            "team_id": TEAM_ID,
            "deleted": False,
            "is_bot": False,
            "tz": "America/New_York",
            "profile": {"real_name": real_name, "display_name": display_name},
        } | fields
        return f"{TEAM_ID}:{user_id}"

    def list_texts(self, user_id):
        return [message["text"] for message in self.messages if message["channel"] == user_id]

    def build_message_event(self, user_id, text, **fields):
        return {
            "type": "message",
            "channel_type": "im",
            "channel": f"D{user_id}",
            "user": user_id,
            "text": text,
            "ts": next(self._timestamps),
        } | fields

    def deliver_text(self, user_id, text, **fields):
        return self.deliver_event(self.build_message_event(user_id, text, **fields))

    def deliver_event(self, event, *, event_time=None, headers=None):
        envelope = {
            "type": "event_callback",
            "team_id": TEAM_ID,
            "event_id": f"Ev{uuid4().hex}",
            "event_time": int(event_time or time.time()),
            "event": event,
        }
        return self.post_envelope(envelope, headers=headers)

    def post_envelope(self, envelope, *, age_seconds=0, secret=SIGNING_SECRET, headers=None):
        body = json.dumps(envelope)
        timestamp = str(int(time.time() - age_seconds))
        digest = hmac.digest(secret.encode(), f"v0:{timestamp}:{body}".encode(), "sha256")
        signature_headers = {
            "Content-Type": "application/json",
            "X-Slack-Request-Timestamp": timestamp,
            "X-Slack-Signature": f"v0={digest.hex()}",
        }
        return self.api_client.post(
            "/webhooks/slack", content=body, headers=signature_headers | (headers or {})
        )

    async def _authorize(self, request):
        query = request.query_params
        code = uuid4().hex
        self._grants_by_code[code] = (self.signed_in_user_id, query["redirect_uri"])
        url = URL(query["redirect_uri"]).include_query_params(code=code, state=query["state"])
        return RedirectResponse(url, 302)

    async def _call_method(self, request):
        method = request.path_params["method"]
        arguments = dict(request.query_params) | dict(await request.form())
        self.called_methods.append(method)
        if self.queued_responses and (response := self.queued_responses.pop(0)):
            return response
        if method == "oauth.v2.access":
            return self._exchange_code(arguments)
        if request.headers.get("Authorization") != f"Bearer {BOT_TOKEN}":
            return build_slack_error("invalid_auth")
        if not self.is_installed:
            return build_slack_error("account_inactive")
        handlers = {
            "chat.postMessage": self._post_message,
            "users.info": self._get_member,
            "users.list": self._list_members,
        }
        return handlers[method](arguments)

    def _exchange_code(self, arguments):
        if (arguments["client_id"], arguments["client_secret"]) != (CLIENT_ID, CLIENT_SECRET):
            return build_slack_error("bad_client_secret")
        if arguments["code"] not in self._grants_by_code:
            return build_slack_error("invalid_code")
        user_id, redirect_uri = self._grants_by_code.pop(arguments["code"])
        if arguments["redirect_uri"] != redirect_uri:
            return build_slack_error("bad_redirect_uri")
        self.is_installed = True
        return _build_result(
            access_token=BOT_TOKEN,
            bot_user_id="U0BOT",
            team={"id": TEAM_ID, "name": "Acme"},
            authed_user={"id": user_id},
        )

    def _post_message(self, arguments):
        member = self.members.get(arguments["channel"])
        if member is None:
            return build_slack_error("channel_not_found")
        if member["is_bot"]:
            return build_slack_error("cannot_dm_bot")
        self.messages.append(arguments)
        return _build_result(channel=f"D{member['id']}", ts=next(self._timestamps))

    def _get_member(self, arguments):
        if arguments["user"] not in self.members:
            return build_slack_error("user_not_found")
        return _build_result(user=self.members[arguments["user"]])

    def _list_members(self, arguments):
        members = [member for member in self.members.values() if member["team_id"] == TEAM_ID]
        start = int(arguments.get("cursor") or 0)
        end = start + PAGE_SIZE
        metadata = {"next_cursor": str(end) if end < len(members) else ""}
        return _build_result(members=members[start:end], response_metadata=metadata)


def build_slack_error(error, status_code=200, headers=None):
    return JSONResponse({"ok": False, "error": error}, status_code, headers)


def _build_result(**fields):
    return JSONResponse({"ok": True, **fields})
