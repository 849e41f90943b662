import io
import re
from uuid import UUID

import pytest
from PIL import Image
from sqlalchemy import Text, cast, insert, select

from tests.support.requests import GUEST, GUEST_PHONE, build_local_time
from whenabouts.account_deletion.erasure import enqueue_due_erasures, erase_account_if_due
from whenabouts.accounts.models import ChannelLink
from whenabouts.accounts.oauth import start_oauth_attempt
from whenabouts.contacts.models import SavedContact
from whenabouts.conversations.inbound import receive_message
from whenabouts.core.database import Base
from whenabouts.outbox.recipients import record_opt_out
from whenabouts.outbox.service import queue_message
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.channels.slack.models import SlackInstallation
from whenabouts.runtime.unit_of_work import UnitOfWork

EMAIL = "m.o@mail.example"
SLACK_HANDLE = "T0TEAM:U0ERASED"
# Maya's names, her number with any punctuation, her email and her Slack id.
TRACE_PATTERN = r"maya|okonkwo|mimi|212\D*555\D*0163|m\.o@mail|U0ERASED"


def dump_tables(session_factory):
    """Return every row of every table as text, by table name."""
    with session_factory() as session:
        return {
            table.name: session.scalars(select(cast(table.table_valued(), Text))).all()
            for table in Base.metadata.sorted_tables
        }


def find_traces(session_factory, user):
    pattern = re.compile(rf"{user.id}|\b({TRACE_PATTERN})", re.IGNORECASE)
    return [
        (table_name, row)
        for table_name, rows in dump_tables(session_factory).items()
        for row in rows
        if pattern.search(row) or user.phone in row
    ]


def build_photo():
    file = io.BytesIO()
    Image.new("RGB", (64, 64)).save(file, "JPEG")
    return file.getvalue()


@pytest.fixture
def send_text(runtime, run_tasks):
    def receive_text(handle, text, channel=ChannelType.SMS):
        with UnitOfWork(runtime) as unit_of_work:
            receive_message(
                unit_of_work,
                channel=channel,
                handle=handle,
                text=text,
                provider_message_id=str(hash((handle, text))),
            )
        run_tasks()

    return receive_text


@pytest.fixture
def maya_with_full_account(maya, runtime, codes, connect_calendar):
    codes.verify_destination(EMAIL, client=maya.client).raise_for_status()
    codes.request_code(maya.phone)
    maya.client.put("/account/photo", files={"photo": build_photo()}).raise_for_status()
    maya.client.put("/goals/2027-02", json={"metric": "count", "target": 4}).raise_for_status()
    connect_calendar(maya, [(build_local_time(12, 9), build_local_time(12, 10))], label=EMAIL)
    with UnitOfWork(runtime) as unit_of_work:
        now = unit_of_work.now
        unit_of_work.session.add_all(
            [
                SlackInstallation(team_id="T0TEAM", encrypted_bot_token=b"", installed_at=now),
                ChannelLink(
                    user_id=maya.id,
                    type=ChannelType.SLACK,
                    external_handle=SLACK_HANDLE,
                    label="maya",
                    connected_at=now,
                ),
            ]
        )
        start_oauth_attempt(unit_of_work, maya.id, purpose="slack", return_url="whenabouts://oauth")
        record_opt_out(unit_of_work, ChannelType.SLACK, SLACK_HANDLE)
    return maya


@pytest.fixture
def shared_requests(maya_with_full_account, sam, create_user, create_request, send_text, clock):
    """Fill the remaining tables, and return the requests that Sam shares with Maya."""
    maya, nickname = maya_with_full_account, {"name": "Mimi", "handle": "+12125550163"}
    hosted = create_request(maya, sam, GUEST, title="Maya’s party", location="Okonkwo house")
    attended = create_request(sam, nickname, title="Coffee with Mimi", note="Maya pays")
    attended.respond(maya, 2)
    hosted.choose(1).raise_for_status()
    attended.choose(2).raise_for_status()
    clock.advance(days=3)

    lee = create_user("Lee")
    create_request(lee, maya, rangeStart="2027-02-11")
    maya.client.put(f"/blocks/{lee.id}").raise_for_status()
    lee.client.put(f"/blocks/{maya.id}").raise_for_status()
    create_request(maya, GUEST, title="Walk with Maya", rangeStart="2027-02-11")
    send_text(sam.phone, "lunch with Mimi")
    send_text("+16465550188", "dinner with Maya (212) 555-0163 tomorrow 2h")
    send_text(maya.phone, "CALL OFF")
    send_text(SLACK_HANDLE, "dinner with Sam", ChannelType.SLACK)
    return [hosted, attended]


def test_fixtures_fill_every_table(shared_requests, session_factory):
    """A new table fails here until `shared_requests` gives the erased user a row in it."""
    assert [name for name, rows in dump_tables(session_factory).items() if not rows] == []


def test_erasure_leaves_no_trace_in_any_table(
    shared_requests, maya, delete_account, run_erasure, session_factory
):
    delete_account(maya.client)
    assert find_traces(session_factory, maya) != []

    run_erasure(days=28)

    assert find_traces(session_factory, maya) == []


def test_erasure_deletes_a_contact_that_holds_the_replaced_number(
    maya, sam, create_request, codes, delete_account, run_erasure
):
    create_request(sam, {"name": "Mimi", "handle": maya.phone}, GUEST)
    codes.verify_destination("+12125550177", client=maya.client).raise_for_status()
    delete_account(maya.client)

    run_erasure(days=28)

    assert [contact["name"] for contact in sam.client.get("/contacts").json()] == ["Raj"]


def test_account_with_20000_contacts_is_erased(
    maya, delete_account, run_erasure, session_factory, clock
):
    contact = {"user_id": maya.id, "name": "", "channel": "sms", "last_used_at": clock.now}
    with session_factory.begin() as session:
        contacts = [contact | {"handle": f"+1646{index:07}"} for index in range(20_000)]
        session.execute(insert(SavedContact), contacts)
    delete_account(maya.client)

    run_erasure(days=28)

    assert find_traces(session_factory, maya) == []


def test_erasure_deletes_the_photo_file(
    maya_with_full_account, maya, delete_account, run_erasure, settings
):
    delete_account(maya.client)
    assert len(list(settings.upload_directory.iterdir())) == 1

    run_erasure(days=28)

    assert list(settings.upload_directory.iterdir()) == []


def test_other_peoples_history_opens_after_the_erasure(
    shared_requests, maya, sam, delete_account, run_erasure
):
    delete_account(maya.client)

    run_erasure(days=28)

    details = [request.get_detail(sam) for request in shared_requests]
    assert [[person["name"] for person in detail["participants"]] for detail in details] == [
        ["Former member", "Sam", "Raj"],
        ["Sam", "Former member"],
    ]
    assert sam.client.get("/goals").json()["history"][-2]["meetingCount"] == 2


def test_erasure_keeps_the_opt_out(
    maya_with_full_account, maya, delete_account, run_erasure, session_factory
):
    delete_account(maya.client)

    run_erasure(days=28)

    assert len(dump_tables(session_factory)["opt_outs"]) == 1


def test_erasure_keeps_unsent_messages_to_other_people(
    maya, delete_account, create_request, runtime, clock, run_tasks, sms
):
    create_request(maya, GUEST)
    delete_account(maya.client)
    clock.advance(days=28)
    with UnitOfWork(runtime) as unit_of_work:
        queue_message(unit_of_work, ChannelType.SMS, GUEST_PHONE, "Another plan")

    erase_account_if_due(runtime, str(maya.id))
    run_tasks()

    assert sms.texts_by_handle[GUEST_PHONE][-1] == "Another plan"


def test_account_is_not_erased_before_its_erasure_date(maya, delete_account, run_erasure, codes):
    delete_account(maya.client)

    run_erasure(days=27, hours=23)

    assert UUID(codes.verify_destination(maya.phone).json()["account"]["id"]) == maya.id


def test_account_kept_after_its_erasure_was_enqueued_is_not_erased(
    maya, delete_account, codes, clock, runtime, run_tasks
):
    delete_account(maya.client)
    clock.advance(days=28)
    enqueue_due_erasures(runtime)
    client = codes.sign_in(maya.phone)
    client.post("/account/keep")

    run_tasks()

    assert client.get("/account").json()["displayName"] == "Maya Okonkwo"


def test_erased_phone_number_signs_up_as_a_new_account(maya, delete_account, run_erasure, codes):
    delete_account(maya.client)
    run_erasure(days=28)

    account = codes.verify_destination(maya.phone).json()["account"]

    assert (account["displayName"], account["erasureDate"]) == ("", None)
