"""An HTTP-level fake of a gateway that implements the Twilio Messages API."""

import base64
import hmac
import math
import re
from dataclasses import dataclass
from uuid import uuid4

from starlette.applications import Starlette
from starlette.responses import JSONResponse
from starlette.routing import Route

ACCOUNT_SID = "AC01"
AUTH_TOKEN = "sms-auth-token"
SERVICE_NUMBER = "+12125550100"
OPT_OUT_KEYWORDS = {"STOP", "STOPALL", "UNSUBSCRIBE", "CANCEL", "END", "QUIT", "REVOKE", "OPTOUT"}
OPT_IN_KEYWORDS = {"START", "YES", "UNSTOP"}


@dataclass
class SentSms:
    sid: str
    form: dict

    @property
    def segment_count(self):
        """Counted independently of the adapter, for ASCII and for text that needs UCS-2."""
        body = self.form["Body"]
        if body.isascii() and "`" not in body:
            length = len(body) + len(re.findall(r"[\^{}\[\]\\|~]", body))
            return 1 if length <= 160 else math.ceil(length / 153)
        length = len(body.encode("utf-16-be")) // 2
        return 1 if length <= 70 else math.ceil(length / 67)


class FakeSmsGateway:
    """`api_client` reaches the API, which the gateway knows as `public_url`."""

    def __init__(self, api_client, public_url):
        self.api_client = api_client
        self.public_url = public_url
        self.messages = []
        self.blocked_numbers = set()
        self.queued_responses = []
        """Each answers one request in place of the normal response."""
        path = f"/2010-04-01/Accounts/{ACCOUNT_SID}/Messages.json"
        self.app = Starlette(routes=[Route(path, self._create_message, methods=["POST"])])

    @staticmethod
    def build_environment(url):
        return {
            "SMS_GATEWAY_URL": url,
            "SMS_ACCOUNT_SID": ACCOUNT_SID,
            "SMS_AUTH_TOKEN": AUTH_TOKEN,
            "SMS_PHONE_NUMBER": SERVICE_NUMBER,
        }

    def list_texts(self, number):
        return [message.form["Body"] for message in self.messages if message.form["To"] == number]

    def deliver_text(self, number, text, **fields):
        if text.strip().upper() in OPT_OUT_KEYWORDS:
            self.blocked_numbers.add(number)
        if text.strip().upper() in OPT_IN_KEYWORDS:
            self.blocked_numbers.discard(number)
        return self.post_signed_form("/webhooks/sms", self.build_form(number, text, **fields))

    def build_form(self, number, text, **fields):
        return {
            "MessageSid": f"SM{uuid4().hex}",
            "From": number,
            "To": SERVICE_NUMBER,
            "Body": text,
            "NumMedia": "0",
            "FromCity": "",
            "ApiVersion": "2010-04-01",
        } | fields

    def report_status(self, message, status, error_code=None):
        form = {"MessageSid": message.sid, "To": message.form["To"], "MessageStatus": status}
        if error_code:
            form["ErrorCode"] = str(error_code)
        path = message.form["StatusCallback"].removeprefix(self.public_url)
        return self.post_signed_form(path, form)

    def post_signed_form(self, path, form):
        headers = {"X-Twilio-Signature": sign_form(self.public_url + path, form)}
        return self.api_client.post(path, data=form, headers=headers)

    async def _create_message(self, request):
        credentials = base64.b64encode(f"{ACCOUNT_SID}:{AUTH_TOKEN}".encode()).decode()
        form = dict(await request.form())
        if self.queued_responses:
            return self.queued_responses.pop(0)
        if request.headers.get("Authorization") != f"Basic {credentials}":
            return build_sms_error(20003, 401)
        if not re.fullmatch(r"\+[1-9]\d{9,14}", form["To"]):
            return build_sms_error(21211)
        if form["To"] in self.blocked_numbers:
            return build_sms_error(21610)
        if len(form["Body"]) > 1600:
            return build_sms_error(21617)
        message = SentSms(f"SM{uuid4().hex}", form)
        self.messages.append(message)
        return JSONResponse({"sid": message.sid, "status": "queued"}, 201)


def build_sms_error(code, status_code=400, headers=None):
    body = {"code": code, "message": "The request was refused.", "status": status_code}
    return JSONResponse(body, status_code, headers)


def sign_form(url, form, auth_token=AUTH_TOKEN):
    payload = url + "".join(name + form[name] for name in sorted(form))
    return base64.b64encode(hmac.digest(auth_token.encode(), payload.encode(), "sha1")).decode()
