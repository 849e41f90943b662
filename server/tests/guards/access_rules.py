"""Who may call each route, and a valid call of it that names the owner's data."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.guards.scenario import PROFILE, RETURN_URL, build_photo
from tests.support.codes import build_code_body
from tests.support.requests import GUEST, build_request_body

OK = "ok"
"""Any 2xx or 3xx status."""


def build_outcomes(owner, participant, stranger, no_token):
    return {"owner": owner, "participant": participant, "stranger": stranger, "no_token": no_token}


PUBLIC = build_outcomes(OK, OK, OK, OK)
SECRET_IN_URL = build_outcomes(OK, OK, OK, OK)
"""The random value in the URL is the credential, and a bearer token adds nothing."""
SIGNED_BY_PROVIDER = build_outcomes(403, 403, 403, 403)
CALLERS_OWN_DATA = build_outcomes(OK, OK, OK, 401)
"""Succeeds for any user, but reaches only that user's data."""
OWNER_ONLY = build_outcomes(OK, 404, 404, 401)
OWNERS_ATTEMPT = build_outcomes(OK, 422, 422, 401)
"""A code or an OAuth state, which works only for the user who asked for it."""
ANY_PARTICIPANT = build_outcomes(OK, OK, 404, 401)
ORGANIZER_ONLY = build_outcomes(OK, 403, 404, 401)
INVITEE_ONLY = build_outcomes(403, OK, 404, 401)


@dataclass(frozen=True)
class AccessRule:
    outcomes: dict
    json: dict | Callable | None = None
    """The body, or a function of the `Scenario` that builds it."""
    build_options: Callable = lambda scenario: {}
    """Returns further arguments of `httpx.Client.build_request`."""

    @property
    def permitted_caller(self):
        return "participant" if self.outcomes is INVITEE_ONLY else "owner"

    def build_json(self, scenario):
        return self.json(scenario) if callable(self.json) else self.json


def build_calendar_completion(scenario):
    state = scenario.start_authorization("/calendars/oauth/google/start")
    return {"code": scenario.calendar_label, "state": state, "timeZone": "UTC"}


def build_channel_completion(scenario):
    return {"code": "T1:U1", "state": scenario.start_authorization("/channels/slack/authorization")}


def build_callback_options(scenario):
    return {"params": build_channel_completion(scenario)}


def build_response(scenario):
    options_version = scenario.open_request.get_detail()["optionsVersion"]
    return {"slotIds": [scenario.slot_id], "optionsVersion": options_version}


def build_reopen_options(scenario):
    return {"url": f"{scenario.scheduled_request.path}/reopen"}


STATUS_REPORT = {"MessageSid": "SM1", "To": "+16465550142", "MessageStatus": "failed"}
INBOUND_SMS = {"MessageSid": "SM1", "From": GUEST["handle"], "Body": "1"}

RULES_BY_ROUTE_NAME = {
    "check_liveness": AccessRule(PUBLIC),
    "check_readiness": AccessRule(PUBLIC),
    "get_service_info": AccessRule(PUBLIC),
    "list_holiday_regions": AccessRule(PUBLIC),
    "show_sign_up_page": AccessRule(PUBLIC),
    "get_static_file": AccessRule(PUBLIC),
    "send_sign_in_code": AccessRule(PUBLIC, build_code_body("ana@example.com")),
    "verify_sign_in_code": AccessRule(
        PUBLIC, lambda scenario: scenario.build_verification("ana@example.com")
    ),
    "get_photo": AccessRule(SECRET_IN_URL),
    "forward_oauth_callback": AccessRule(SECRET_IN_URL, build_options=build_callback_options),
    "show_guest_page": AccessRule(SECRET_IN_URL),
    "download_calendar_file": AccessRule(SECRET_IN_URL),
    "submit_guest_reply": AccessRule(
        SECRET_IN_URL, build_options=lambda _: {"data": {"action": "decline"}}
    ),
    "receive_sms": AccessRule(SIGNED_BY_PROVIDER, build_options=lambda _: {"data": INBOUND_SMS}),
    "receive_sms_status": AccessRule(
        SIGNED_BY_PROVIDER, build_options=lambda _: {"data": STATUS_REPORT}
    ),
    "receive_slack_event": AccessRule(SIGNED_BY_PROVIDER, {"challenge": "abc"}),
    # Account
    "renew_auth_token": AccessRule(CALLERS_OWN_DATA),
    "sign_out": AccessRule(CALLERS_OWN_DATA),
    "get_account": AccessRule(CALLERS_OWN_DATA),
    "update_account": AccessRule(CALLERS_OWN_DATA, {"displayName": "Renamed"}),
    "delete_account": AccessRule(CALLERS_OWN_DATA, {"confirmation": "DELETE"}),
    "keep_account": AccessRule(CALLERS_OWN_DATA),
    "send_account_code": AccessRule(CALLERS_OWN_DATA, build_code_body("new@example.com")),
    "verify_account_code": AccessRule(
        OWNERS_ATTEMPT,
        lambda scenario: scenario.build_verification(
            "new@example.com", client=scenario.owner.client
        ),
    ),
    "upload_photo": AccessRule(
        CALLERS_OWN_DATA, build_options=lambda _: {"files": {"photo": build_photo()}}
    ),
    "delete_photo": AccessRule(CALLERS_OWN_DATA),
    "list_blocked_users": AccessRule(CALLERS_OWN_DATA),
    "block_user": AccessRule(CALLERS_OWN_DATA),
    "unblock_user": AccessRule(CALLERS_OWN_DATA),
    # Channels
    "list_channels": AccessRule(CALLERS_OWN_DATA),
    "connect_sms_channel": AccessRule(CALLERS_OWN_DATA),
    "start_channel_authorization": AccessRule(CALLERS_OWN_DATA, {"returnUrl": RETURN_URL}),
    "complete_channel_authorization": AccessRule(OWNERS_ATTEMPT, build_channel_completion),
    "disconnect_channel": AccessRule(CALLERS_OWN_DATA),
    # Profiles, contacts and goals
    "list_profiles": AccessRule(CALLERS_OWN_DATA),
    "save_profile": AccessRule(OWNER_ONLY, PROFILE | {"name": "Renamed"}),
    "set_default_profile": AccessRule(OWNER_ONLY),
    "delete_profile": AccessRule(OWNER_ONLY),
    "list_contacts": AccessRule(CALLERS_OWN_DATA),
    "rename_contact": AccessRule(OWNER_ONLY, {"name": "Renamed"}),
    "delete_contact": AccessRule(OWNER_ONLY),
    "get_goal_overview": AccessRule(CALLERS_OWN_DATA),
    "save_goal": AccessRule(CALLERS_OWN_DATA, {"metric": "hours", "target": 9}),
    "delete_goal": AccessRule(CALLERS_OWN_DATA),
    # Calendars
    "list_calendar_connections": AccessRule(CALLERS_OWN_DATA),
    "start_calendar_authorization": AccessRule(CALLERS_OWN_DATA, {"returnUrl": RETURN_URL}),
    "complete_calendar_authorization": AccessRule(OWNERS_ATTEMPT, build_calendar_completion),
    "update_calendar_connection": AccessRule(OWNER_ONLY, {"included": False}),
    "sync_calendar_connection": AccessRule(OWNER_ONLY),
    "remove_calendar_connection": AccessRule(CALLERS_OWN_DATA),
    # Requests
    "list_active_requests": AccessRule(CALLERS_OWN_DATA),
    "list_ended_requests": AccessRule(CALLERS_OWN_DATA),
    "parse_request_line": AccessRule(CALLERS_OWN_DATA, {"text": "lunch with Raj tomorrow 1h"}),
    "create_request": AccessRule(
        CALLERS_OWN_DATA, lambda _: build_request_body([{"handle": "+16465550177"}])
    ),
    "get_request": AccessRule(ANY_PARTICIPANT),
    "update_request": AccessRule(ORGANIZER_ONLY, build_request_body([GUEST])),
    "update_request_details": AccessRule(ORGANIZER_ONLY, {"title": "Renamed"}),
    "rerun_search": AccessRule(ORGANIZER_ONLY, {}),
    "choose_slot": AccessRule(ORGANIZER_ONLY, lambda scenario: {"slotId": scenario.slot_id}),
    "cancel_request": AccessRule(ORGANIZER_ONLY),
    "reopen_request": AccessRule(ORGANIZER_ONLY, {}, build_reopen_options),
    "record_response": AccessRule(INVITEE_ONLY, build_response),
    "decline_request": AccessRule(INVITEE_ONLY),
    "join_request": AccessRule(INVITEE_ONLY),
}
SOCKET_ROUTE_NAMES = ["stream_events"]
"""Checked in `test_socket_access.py`."""
