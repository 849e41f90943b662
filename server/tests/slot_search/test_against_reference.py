from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from benchmarks.workloads import build_workload
from tests.slot_search.reference import evaluate_slots_by_brute_force, find_slots_by_brute_force
from tests.slot_search.strategies import generate_instants, generate_reruns, generate_searches
from whenabouts.slot_search import evaluate_slots, find_slots

seeded = settings(
    derandomize=True, max_examples=200, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)


@seeded
@given(generate_searches())
def test_first_search_matches_the_reference(search_input):
    assert find_slots(search_input) == find_slots_by_brute_force(search_input)


@seeded
@given(generate_reruns())
def test_rerun_matches_the_reference(search_input):
    assert find_slots(search_input) == find_slots_by_brute_force(search_input)


@seeded
@given(generate_reruns(), st.data())
def test_evaluation_of_any_start_matches_the_reference(search_input, data):
    instants = generate_instants(search_input.range_start, search_input.time_zone)
    starts = [*search_input.current_slot_starts, *data.draw(st.lists(instants, max_size=20))]

    expected = evaluate_slots_by_brute_force(search_input, starts)

    assert evaluate_slots(search_input, starts) == expected


def test_maximum_workload_matches_the_reference():
    search_input = build_workload()

    assert find_slots(search_input) == find_slots_by_brute_force(search_input)
