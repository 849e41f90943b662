from tests.support.requests import GUEST


def list_groups(summaries):
    return [(summary["title"], summary["group"]) for summary in summaries]


def test_active_list_has_open_requests_and_then_the_soonest_meetings(create_request, maya):
    create_request(maya, GUEST, title="Later").choose(5)
    create_request(maya, GUEST, title="Sooner").choose(1)
    create_request(maya, GUEST, title="Undecided")
    create_request(maya, GUEST, title="Cancelled").cancel()

    assert list_groups(maya.client.get("/requests").json()) == [
        ("Undecided", "open"),
        ("Sooner", "scheduled"),
        ("Later", "scheduled"),
    ]


def test_ended_list_has_the_latest_first(create_request, clock, maya):
    create_request(maya, GUEST, title="Cancelled").cancel()
    create_request(maya, GUEST, title="Took place").choose(1)
    create_request(maya, GUEST, title="Never chosen")
    clock.advance(days=7)

    assert list_groups(maya.client.get("/requests/ended").json()["items"]) == [
        ("Never chosen", "expired"),
        ("Took place", "past"),
        ("Cancelled", "past"),
    ]


def test_pages_hold_every_ended_request_once(create_request, settings, maya):
    settings.searches_per_pair_limit = "100/day"
    for _ in range(21):
        create_request(maya, GUEST, runs_search=False).cancel()

    first = maya.client.get("/requests/ended").json()
    second = maya.client.get("/requests/ended", params={"cursor": first["nextCursor"]}).json()

    assert len({item["id"] for item in first["items"] + second["items"]}) == 21
    assert (len(second["items"]), second["nextCursor"]) == (1, None)


def test_summary_shows_the_best_option_that_has_not_started(create_request, clock, maya):
    second_slot = create_request(maya, GUEST).get_detail()["slots"][1]
    clock.advance(days=1)

    [summary] = maya.client.get("/requests").json()

    assert summary["bestSlot"]["id"] == second_slot["id"]


def test_failed_request_is_listed_only_for_its_organizer(create_request, maya, sam):
    create_request(maya, sam).edit(timeOfDay="morning")

    assert [len(user.client.get("/requests").json()) for user in (maya, sam)] == [1, 0]


def test_turn_passes_from_the_invitee_to_the_organizer(create_request, maya, sam):
    request = create_request(maya, sam)
    assert [request.get_detail(user)["isViewersTurn"] for user in (maya, sam)] == [False, True]

    request.respond(sam, 1)

    assert [request.get_detail(user)["isViewersTurn"] for user in (maya, sam)] == [True, False]


def test_summary_counts_replies_among_invitees(create_request, maya, sam):
    create_request(maya, sam, GUEST).respond(sam, 1)

    [summary] = maya.client.get("/requests").json()

    counts = (summary["repliedCount"], summary["inviteeCount"], summary["participantCount"])
    assert counts == (1, 2, 3)


def test_summary_has_the_same_values_as_the_detail(create_request, maya, sam):
    request = create_request(maya, sam, GUEST, location="Café Luna")
    request.respond(sam, 1)
    detail = request.get_detail(sam)

    [summary] = sam.client.get("/requests").json()

    assert summary == {key: detail[key] for key in summary}


def test_list_query_count_does_not_grow_with_requests(create_request, count_queries, maya, sam):
    create_request(maya, GUEST)
    expected = count_queries(maya, "/requests")

    for _ in range(3):
        create_request(sam, maya, GUEST)

    assert count_queries(maya, "/requests") == expected


def test_detail_query_count_does_not_grow_with_participants(
    create_request, create_user, count_queries, maya
):
    small = create_request(maya, GUEST)
    large = create_request(maya, GUEST, *(create_user() for _ in range(5)))

    assert count_queries(maya, large.path) == count_queries(maya, small.path)
