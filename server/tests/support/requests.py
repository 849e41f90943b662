"""Creates requests through the API and acts on them as their participants.

The default request is "Coffee", one hour, from Monday 2027-02-08 to Sunday 2027-02-14.
"""

from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.loading import find_participation_by_token
from whenabouts.scheduling.models import Participant
from whenabouts.scheduling.responses import record_response

NEW_YORK = ZoneInfo("America/New_York")
GUEST_PHONE = "+12125550142"
GUEST = {"name": "Raj", "handle": GUEST_PHONE}
DEFAULT_FIELDS = {
    "title": "Coffee",
    "durationMin": 60,
    "rangeStart": "2027-02-08",
    "rangeEnd": "2027-02-14",
}


def build_local_time(day, hour, minute=0):
    """Return a time in New York on `day` of February 2027."""
    return datetime(2027, 2, day, hour, minute, tzinfo=NEW_YORK)


def build_request_body(invitees, **fields):
    """Each invitee is a `SignedInUser` or a participant's JSON."""
    participants = [item if isinstance(item, dict) else {"handle": item.phone} for item in invitees]
    return {"id": str(uuid4()), **DEFAULT_FIELDS, "participants": participants, **fields}


def list_starts(detail):
    """Return the slots' starts in New York, by rank: "Mon 18:00"."""
    starts = [datetime.fromisoformat(slot["start"]) for slot in detail["slots"]]
    return [f"{start.astimezone(NEW_YORK):%a %H:%M}" for start in starts]


def get_option(detail, option_number):
    return next(slot for slot in detail["slots"] if slot["optionNumber"] == option_number)


def get_participant(detail, name):
    return next(item for item in detail["participants"] if item["name"] == name)


class RequestDriver:
    """One request. Each action returns the HTTP response, and then runs the tasks it caused."""

    def __init__(self, runtime, run_tasks, organizer, body):
        self._runtime = runtime
        self._run_tasks = run_tasks
        self.organizer = organizer
        self.body = body
        self.id = UUID(body["id"])
        self.path = f"/requests/{self.id}"

    def get_detail(self, user=None):
        return (user or self.organizer).client.get(self.path).raise_for_status().json()

    def send(self, method, suffix, body=None, *, user=None):
        client = (user or self.organizer).client
        response = client.request(method, self.path + suffix, json=body)
        self._run_tasks()
        return response

    def edit(self, invitees=None, **fields):
        self.body |= fields
        if invitees is not None:
            self.body["participants"] = build_request_body(invitees)["participants"]
        return self.send("PUT", "", self.body)

    def rerun(self, **body):
        return self.send("POST", "/search", body)

    def choose(self, option_number, **body):
        slot_id = get_option(self.get_detail(), option_number)["id"]
        return self.send("POST", "/choice", {"slotId": slot_id, **body})

    def cancel(self):
        return self.send("POST", "/cancel")

    def reopen(self, **body):
        return self.send("POST", "/reopen", body)

    def respond(self, user, *option_numbers):
        detail = self.get_detail(user)
        body = {
            "slotIds": [get_option(detail, number)["id"] for number in option_numbers],
            "optionsVersion": detail["optionsVersion"],
        }
        return self.send("PUT", "/response", body, user=user)

    def decline(self, user):
        return self.send("POST", "/decline", user=user)

    def join(self, user):
        return self.send("POST", "/join", user=user)

    def get_token(self, handle=GUEST_PHONE):
        query = select(Participant.token).filter_by(request_id=self.id, handle=handle)
        with UnitOfWork(self._runtime) as unit_of_work:
            return unit_of_work.session.scalars(query).one()

    def record_guest_response(self, *option_numbers, handle=GUEST_PHONE):
        """Call the services as a reply by message does. It runs no tasks."""
        token = self.get_token(handle)
        with UnitOfWork(self._runtime) as unit_of_work:
            request, guest = find_participation_by_token(unit_of_work, token, lock=True)
            slot_ids = [slot.id for slot in request.slots if slot.option_number in option_numbers]
            record_response(unit_of_work, request, guest, slot_ids)


class RequestFactory:
    def __init__(self, runtime, run_tasks):
        self._runtime = runtime
        self._run_tasks = run_tasks

    def __call__(self, organizer, *invitees, runs_search=True, **fields):
        """Create a request from the JSON `fields` and, by default, run its search."""
        body = build_request_body(invitees, **fields)
        response = organizer.client.post("/requests", json=body)
        assert response.status_code == 200, response.text
        if runs_search:
            self._run_tasks()
        return RequestDriver(self._runtime, self._run_tasks, organizer, body)
