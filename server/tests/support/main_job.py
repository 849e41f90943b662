"""One request from sign-in to outcome, through HTTP alone, on the system clock."""

import re
from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import httpx

from tests.support.calendar_apis import google
from tests.support.codes import build_code_body, read_code
from tests.support.production import wait_until

ORGANIZER_PHONE = "+12125550161"
MEMBER_PHONE = "+12125550162"
GUEST_PHONE = "+12125550163"
TITLE = "Zucchini tasting"
LOCATION = "Quince Street"
GUEST_REPLY = "1 and 2 both work"
PROFILE = {
    "name": "Social",
    "timeZone": "UTC",
    "windows": [{"weekday": weekday, "start": "18:00", "end": "21:00"} for weekday in range(7)],
    "minNoticeHours": 0,
    "bufferMinutes": 0,
    "maxPerDay": 3,
    "skipsHolidays": False,
}


def send_json(client, method, path, body=None):
    return client.request(method, path, json=body).raise_for_status().json()


class MainJob:
    """`private_values` collects every code and token that the job sees."""

    def __init__(self, create_client, gateway):
        self._create_client = create_client
        self._gateway = gateway
        self.private_values = [TITLE, LOCATION, GUEST_REPLY, google.ADDRESS]

    def run(self):
        organizer = self.organizer = self.sign_up("Marisol", ORGANIZER_PHONE)
        member = self.sign_up("Samwise", MEMBER_PHONE)
        self.connect_calendar(member, "google").raise_for_status()
        path = self._create_request(organizer)

        self.invitation = self._wait_for_text(GUEST_PHONE, "Options:")
        self.guest_path = re.search(r"/r/[\w-]+", self.invitation)[0]
        self.private_values += [GUEST_PHONE[2:], "Rajendra", self.guest_path.removeprefix("/r/")]
        self._reply_as_guest(organizer, path)

        detail = send_json(member, "GET", path)
        slot_id = next(slot["id"] for slot in detail["slots"] if slot["optionNumber"] == 2)
        response = {"slotIds": [slot_id], "optionsVersion": detail["optionsVersion"]}
        send_json(member, "PUT", f"{path}/response", response)
        self.detail = send_json(organizer, "POST", f"{path}/choice", {"slotId": slot_id})

        self._wait_for_text(MEMBER_PHONE, LOCATION)
        self.outcome = self._wait_for_text(GUEST_PHONE, LOCATION)
        self.calendar_file = self._create_client().get(f"{self.guest_path}/event.ics").text

    def sign_up(self, name, phone):
        client = self._create_client()
        send_json(client, "POST", "/auth/code", build_code_body(phone))
        code = read_code(self._gateway.list_texts(phone)[-1])
        token = send_json(client, "POST", "/auth/verify", build_code_body(phone, code=code))[
            "token"
        ]
        self.private_values += [name, phone[2:], code, token]
        client.headers["Authorization"] = f"Bearer {token}"
        send_json(client, "PATCH", "/account", {"displayName": name})
        send_json(client, "POST", "/channels/sms")
        send_json(client, "PUT", f"/profiles/{uuid4()}", PROFILE)
        return client

    def connect_calendar(self, client, provider):
        parameters = self._consent(client, f"/calendars/oauth/{provider}/start")
        completion = parameters | {"timeZone": "UTC"}
        return client.post(f"/calendars/oauth/{provider}/complete", json=completion)

    def link_channel(self, client, channel):
        parameters = self._consent(client, f"/channels/{channel}/authorization")
        return client.post(f"/channels/{channel}/link", json=parameters)

    def _consent(self, client, start_path):
        """Return the code and the state with which the provider redirects."""
        start = {"returnUrl": "whenabouts://oauth"}
        url = send_json(client, "POST", start_path, start)["authorizationUrl"]
        parameters = dict(parse_qsl(urlsplit(httpx.get(url).headers["Location"]).query))
        assert client.get("/oauth/callback", params=parameters).is_redirect
        self.private_values += parameters.values()
        return parameters

    def _create_request(self, organizer):
        today = datetime.now(UTC).date()
        body = {
            "id": str(uuid4()),
            "title": TITLE,
            "location": LOCATION,
            "durationMin": 60,
            "rangeStart": str(today + timedelta(days=2)),
            "rangeEnd": str(today + timedelta(days=6)),
            "participants": [{"handle": MEMBER_PHONE}, {"name": "Rajendra", "handle": GUEST_PHONE}],
        }
        response = organizer.post("/requests", json=body).raise_for_status()
        self.creation_request_id = response.headers["X-Request-ID"]
        return f"/requests/{body['id']}"

    def _reply_as_guest(self, organizer, path):
        self._create_client().get(self.guest_path).raise_for_status()
        self._gateway.deliver_text(GUEST_PHONE, GUEST_REPLY).raise_for_status()
        wait_until(
            lambda: any(
                slot["confirmedCount"] for slot in send_json(organizer, "GET", path)["slots"]
            )
        )

    def _wait_for_text(self, phone, part):
        texts = wait_until(
            lambda: [text for text in self._gateway.list_texts(phone) if part in text]
        )
        return texts[0]
