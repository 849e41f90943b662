"""Calls every route as the owner, another participant, a stranger, and with no token."""

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import select

from tests.guards.access_rules import (
    OK,
    RULES_BY_ROUTE_NAME,
    SECRET_IN_URL,
    SOCKET_ROUTE_NAMES,
)
from tests.support.requests import GUEST, build_request_body
from tests.support.slack_workspace import FakeSlackWorkspace
from tests.support.sms_gateway import FakeSmsGateway
from whenabouts.application.production_providers import create_production_providers
from whenabouts.core.database import Base

UNUSED_PROVIDER_URL = "http://127.0.0.1:1"


def list_route_names(is_included):
    return [name for name, rule in RULES_BY_ROUTE_NAME.items() if is_included(rule.outcomes)]


@pytest.fixture
def build_call(api, scenario, settings, providers, monkeypatch):
    """Return a function that prepares one caller's request to a route."""
    routes = {route.name: route for route in iter_route_contexts(api.routes)}

    def install_signature_checks():
        for fake in (FakeSmsGateway, FakeSlackWorkspace):
            for name, value in fake.build_environment(UNUSED_PROVIDER_URL).items():
                monkeypatch.setenv(name, value)
        providers.channels.update(create_production_providers(settings).channels)

    def build(route_name, caller):
        route, rule = routes[route_name], RULES_BY_ROUTE_NAME[route_name]
        if route.path.startswith("/webhooks/"):
            install_signature_checks()
        [method] = route.methods - {"HEAD"}
        client = scenario.clients[caller]
        options = {
            "url": route.path.format_map(scenario.path_parameters),
            "json": rule.build_json(scenario),
        }
        request = client.build_request(method, **options | rule.build_options(scenario))
        return lambda: client.send(request, follow_redirects=False)

    return build


@pytest.fixture
def load_state(session_factory, task_queue):
    def load():
        with session_factory() as session:
            rows_by_table = {
                table.name: session.execute(select(table).order_by(*table.primary_key)).all()
                for table in Base.metadata.sorted_tables
            }
        return rows_by_table, list(task_queue.pending_tasks)

    return load


def test_every_route_has_an_access_rule(api):
    route_names = [route.name for route in iter_route_contexts(api.routes)]

    assert sorted(route_names) == sorted([*RULES_BY_ROUTE_NAME, *SOCKET_ROUTE_NAMES])


@pytest.mark.parametrize("route_name", RULES_BY_ROUTE_NAME)
def test_route_admits_only_the_expected_callers(scenario, build_call, route_name):
    responses = {caller: build_call(route_name, caller)() for caller in scenario.clients}

    assert {
        caller: response.status_code if response.is_error else OK
        for caller, response in responses.items()
    } == RULES_BY_ROUTE_NAME[route_name].outcomes


@pytest.mark.parametrize(
    "route_name", list_route_names(lambda outcomes: outcomes["stranger"] != OK)
)
def test_refused_call_changes_nothing(build_call, load_state, route_name):
    outcomes = RULES_BY_ROUTE_NAME[route_name].outcomes
    calls = [build_call(route_name, caller) for caller in outcomes if outcomes[caller] != OK]
    state = load_state()

    for send in calls:
        send()

    assert load_state() == state


@pytest.mark.parametrize(
    "route_name",
    list_route_names(lambda outcomes: (outcomes["participant"], outcomes["no_token"]) == (OK, 401)),
)
def test_other_users_call_does_not_reach_the_owners_data(scenario, build_call, route_name):
    scenario.add_private_requests()
    owner_data = scenario.load_owner_data()

    callers = ("no_token", "stranger", "participant")
    text = "".join(build_call(route_name, caller)().text for caller in callers)

    assert [value for value in scenario.list_private_values() if value in text] == []
    assert scenario.load_owner_data() == owner_data


@pytest.mark.parametrize("route_name", list_route_names(lambda outcomes: outcomes is SECRET_IN_URL))
def test_owners_token_does_not_replace_the_secret_in_a_url(api, scenario, route_name):
    [route] = [route for route in iter_route_contexts(api.routes) if route.name == route_name]
    [method] = route.methods - {"HEAD"}
    path = route.path.format(token="A" * 22, photo_id=scenario.owner.id)

    response = scenario.owner.client.request(method, path, data={"action": "decline"})

    assert response.status_code == 404


def test_new_request_cannot_take_the_id_of_another_users_request(scenario):
    body = build_request_body([GUEST], id=str(scenario.open_request.id))

    assert scenario.participant.client.post("/requests", json=body).status_code == 409


def test_new_request_with_another_users_profile_uses_the_callers_default(scenario):
    body = build_request_body([GUEST], profileId=scenario.path_parameters["profile_id"])

    response = scenario.stranger.client.post("/requests", json=body)

    assert response.json()["profileId"] == str(scenario.stranger.profile_id)


def test_new_request_cannot_name_a_participant_of_a_request_that_the_caller_is_not_in(scenario):
    participant_id = scenario.open_request.get_detail()["participants"][1]["id"]
    body = build_request_body([{"participantId": participant_id}])

    assert scenario.stranger.client.post("/requests", json=body).status_code == 422


def test_slot_of_another_request_cannot_be_chosen(scenario, create_request):
    own_request = create_request(scenario.stranger, GUEST)

    response = own_request.send("POST", "/choice", {"slotId": scenario.slot_id})

    assert response.status_code == 409
