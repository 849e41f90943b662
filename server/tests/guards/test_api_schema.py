"""Generated calls to every operation of openapi.json, signed in and with real ids.

For a longer run with other inputs, set FUZZ_SEED and FUZZ_EXAMPLE_COUNT.
"""

import os

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.settings import SERVER_DIRECTORY
from tests.guards.access_rules import RULES_BY_ROUTE_NAME
from tests.support.loopback import serve_on_loopback

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "25"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = {
    definition["operationId"]: SCHEMA[path][method]
    for path, definitions in SCHEMA.raw_schema["paths"].items()
    for method, definition in definitions.items()
}


pytestmark = pytest.mark.usefixtures("raise_rate_limits")


@pytest.fixture
def api_url(api):
    with serve_on_loopback(api) as url:
        yield url


def draw_case(draw, operation_id, scenario):
    """Mix generated values with real ones, since a wholly random call stops at validation."""
    operation = OPERATIONS[operation_id]
    has_input = operation.body or operation.path_parameters or operation.query
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    case = draw(strategies.one_of([operation.as_strategy(mode) for mode in modes]))
    if case.path_parameters and draw(strategies.integers(0, 3)) < 3:
        case.path_parameters = {
            name: scenario.path_parameters[name] for name in case.path_parameters
        }
    if isinstance(case.body, dict) and case.body:
        valid_body = RULES_BY_ROUTE_NAME[operation_id].build_json(scenario) or {}
        generated_names = draw(strategies.sets(strategies.sampled_from(sorted(case.body))))
        case.body = valid_body | {name: case.body[name] for name in generated_names}
    return case


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_response_is_in_the_schema_and_is_no_server_error(
    api_url, scenario, run_tasks, operation_id
):
    caller = getattr(scenario, RULES_BY_ROUTE_NAME[operation_id].permitted_caller)
    if operation_id == "reopen_request":
        scenario.path_parameters["request_id"] = str(scenario.scheduled_request.id)

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        # The calls change the data, so a failure cannot be replayed for shrinking.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategies.data())
    def check_call(data):
        case = draw_case(data.draw, operation_id, scenario)
        headers = {"Authorization": f"Bearer {caller.token}"}
        case.call_and_validate(api_url, headers=headers, checks=CHECKS)
        run_tasks()

    check_call()
