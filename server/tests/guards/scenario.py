"""An account that has one of everything, and the other people who could try to reach it."""

from io import BytesIO
from urllib.parse import parse_qs, urlsplit
from uuid import uuid4

from PIL import Image

from tests.support.codes import build_code_body
from tests.support.requests import GUEST

RETURN_URL = "whenabouts://oauth"
GOAL_TARGET = 47
PRIVATE_TITLE = "Surprise party"
SLACK_HANDLE = "T1:U0MAYA"
PROFILE = {
    "name": "Work",
    "timeZone": "America/New_York",
    "windows": [{"weekday": 0, "start": "09:00", "end": "17:00"}],
    "minNoticeHours": 0,
    "bufferMinutes": 0,
    "maxPerDay": 3,
    "skipsHolidays": True,
}


def build_photo():
    output = BytesIO()
    Image.new("RGB", (8, 8), "teal").save(output, "JPEG")
    return output.getvalue()


class Scenario:
    """Maya owns everything. Sam is invited to her requests, and Lee has no tie to her."""

    def __init__(self, client, codes, create_user, create_request, connect_calendar):
        self._codes = codes
        self._create_request = create_request
        self.owner = create_user("Maya")
        self.participant = create_user("Sam")
        self.stranger = create_user("Lee")
        self.clients = {
            "no_token": client,
            "stranger": self.stranger.client,
            "participant": self.participant.client,
            "owner": self.owner.client,
        }
        calendar = connect_calendar(self.owner, label="maya@calendar.example")
        self.calendar_label = calendar.label
        self.scheduled_request = create_request(self.owner, self.participant, GUEST)
        self.scheduled_request.choose(1).raise_for_status()
        self.open_request = create_request(self.owner, self.participant, GUEST)
        self.slot_id = self.open_request.get_detail()["slots"][0]["id"]

        blocked_user = create_user("Blocked Bo")
        self._send("PUT", f"/blocks/{blocked_user.id}")
        self._send("PUT", "/goals/2027-02", json={"metric": "count", "target": GOAL_TARGET})
        state = self.start_authorization("/channels/slack/authorization")
        self._send("POST", "/channels/slack/link", json={"code": SLACK_HANDLE, "state": state})
        profile = self._send("PUT", f"/profiles/{uuid4()}", json=PROFILE).json()
        account = self._send("PUT", "/account/photo", files={"photo": build_photo()}).json()
        self.path_parameters = {
            "channel": "slack",
            "connection_id": str(calendar.connection_id),
            "contact_id": self._send("GET", "/contacts").json()[0]["id"],
            "month": "2027-02",
            "name": "page.css",
            "photo_id": account["photoPath"].removeprefix("/photos/"),
            "profile_id": profile["id"],
            "provider": "google",
            "request_id": str(self.open_request.id),
            "token": self.scheduled_request.get_token(),
            "user_id": str(blocked_user.id),
        }

    def add_private_requests(self):
        """Give the owner an active and an ended request that no other user is in."""
        self._create_request(self.owner, GUEST, title=PRIVATE_TITLE)
        self._create_request(self.owner, GUEST, title=PRIVATE_TITLE).cancel().raise_for_status()

    def start_authorization(self, path):
        """Start an OAuth attempt as the owner, and return its state."""
        url = self._send("POST", path, json={"returnUrl": RETURN_URL}).json()["authorizationUrl"]
        return parse_qs(urlsplit(url).query)["state"][0]

    def build_verification(self, destination, *, client=None):
        code = self._codes.request_code(destination, client=client)
        return build_code_body(destination, code=code)

    def load_owner_data(self):
        paths = ["/account", "/blocks", "/calendars", "/channels", "/contacts", "/profiles"]
        goal = self._send("GET", "/goals").json()["current"]["goal"]
        return [goal, *(self._send("GET", path).json() for path in paths)]

    def list_private_values(self):
        """Return what only the owner may see."""
        ids = [self.path_parameters[name] for name in ("connection_id", "contact_id", "profile_id")]
        handles = [self.owner.phone, SLACK_HANDLE, GUEST["handle"], self.calendar_label]
        return [*ids, *handles, "Blocked Bo", PRIVATE_TITLE, f'"target":{GOAL_TARGET}']

    def _send(self, method, path, **options):
        return self.owner.client.request(method, path, **options).raise_for_status()
