"""Values that PostgreSQL, dates and encodings refuse, in each input of each route.

Schemathesis draws these too rarely to find a missing check, and it does not know the guest page.
"""

import json
from urllib.parse import quote

import pytest
from fastapi.routing import iter_route_contexts

from tests.guards.access_rules import RULES_BY_ROUTE_NAME
from whenabouts.application.api import ROUTERS

BOUNDARY_TEXTS = ["", "a\x00b", "a\ud800b", "٣²", "0000-01", "0001-01-01", "9999-12-31", "9" * 5000]
BOUNDARY_VALUES = [*BOUNDARY_TEXTS, -1, 2**63, float("inf")]
JSON_HEADERS = {"Content-Type": "application/json"}
FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}

ROUTES = {route.name: route for router in ROUTERS for route in iter_route_contexts(router.routes)}
PATH_ROUTE_NAMES = [name for name in RULES_BY_ROUTE_NAME if ROUTES[name].param_convertors]
JSON_ROUTE_NAMES = [
    name
    for name, rule in RULES_BY_ROUTE_NAME.items()
    if rule.json is not None and ROUTES[name].body_field
]

pytestmark = pytest.mark.usefixtures("raise_rate_limits")


@pytest.fixture
def check_call(scenario, run_tasks):
    """Return a function that makes a valid call with some of its arguments replaced."""

    def check(route_name, **arguments):
        route, rule = ROUTES[route_name], RULES_BY_ROUTE_NAME[route_name]
        [method] = route.methods - {"HEAD"}
        url = rule.build_options(scenario).get(
            "url", route.path.format_map(scenario.path_parameters)
        )
        client = scenario.clients[rule.permitted_caller]
        response = client.request(method, **{"url": url} | arguments, follow_redirects=False)
        run_tasks()
        assert not response.is_server_error, arguments

    return check


def list_key_paths(document):
    """Return the keys that lead to each scalar. Of a list, only the first item counts."""
    if isinstance(document, list) and document:
        return [(0, *path) for path in list_key_paths(document[0])]
    if isinstance(document, dict):
        return [(key, *path) for key, item in document.items() for path in list_key_paths(item)]
    return [()]


def replace_value(document, key_path, value):
    key, *inner_keys = key_path
    copy = document.copy()
    copy[key] = replace_value(document[key], inner_keys, value) if inner_keys else value
    return copy


def encode_text(text):
    return quote(text, safe="", errors="surrogatepass")


def encode_form(fields):
    return "&".join(f"{name}={encode_text(text)}" for name, text in fields.items())


@pytest.mark.parametrize("route_name", PATH_ROUTE_NAMES)
def test_path_parameter_causes_no_server_error(scenario, check_call, route_name):
    route = ROUTES[route_name]
    body = RULES_BY_ROUTE_NAME[route_name].build_json(scenario)

    for name in route.param_convertors:
        for text in BOUNDARY_TEXTS:
            url = route.path.format_map(scenario.path_parameters | {name: encode_text(text)})
            check_call(route_name, url=url, json=body)


@pytest.mark.parametrize("route_name", JSON_ROUTE_NAMES)
def test_json_value_causes_no_server_error(scenario, check_call, route_name):
    rule = RULES_BY_ROUTE_NAME[route_name]
    fields = ROUTES[route_name].body_field.field_info.annotation.model_fields.values()
    all_fields = {field.alias: None for field in fields} | rule.build_json(scenario)

    for key_path in list_key_paths(all_fields):
        for value in BOUNDARY_VALUES:
            # A new body each time, since a used id or code would end the call early.
            body = replace_value(rule.build_json(scenario), key_path, value)
            check_call(route_name, content=json.dumps(body), headers=JSON_HEADERS)


@pytest.mark.parametrize("name", ["action", "slot_ids", "options_version", "name", "time_zone"])
def test_guest_form_value_causes_no_server_error(scenario, check_call, name):
    scenario.path_parameters["token"] = scenario.open_request.get_token()
    form = {"action": "pick", "slot_ids": scenario.slot_id, "options_version": "1"}

    for text in BOUNDARY_TEXTS:
        content = encode_form(form | {name: text})
        check_call("submit_guest_reply", content=content, headers=FORM_HEADERS)


@pytest.mark.parametrize("name", ["code", "state", "error"])
def test_oauth_callback_parameter_causes_no_server_error(scenario, check_call, name):
    parameters = {"state": scenario.start_authorization("/channels/slack/authorization")}

    for text in BOUNDARY_TEXTS:
        url = f"/oauth/callback?{encode_form(parameters | {name: text})}"
        check_call("forward_oauth_callback", url=url)
