from uuid import uuid4


def test_blocked_user_is_listed_once_and_without_handles(maya, sam):
    maya.client.put(f"/blocks/{sam.id}")
    maya.client.put(f"/blocks/{sam.id}").raise_for_status()

    assert maya.client.get("/blocks").json() == [
        {"id": str(sam.id), "displayName": "Sam", "photoPath": None}
    ]


def test_blocked_user_does_not_see_the_block(maya, sam):
    maya.client.put(f"/blocks/{sam.id}")

    assert sam.client.get("/blocks").json() == []


def test_unblocking_removes_only_the_callers_block(maya, sam, create_user):
    lee = create_user("Lee")
    maya.client.put(f"/blocks/{sam.id}")
    lee.client.put(f"/blocks/{sam.id}")

    maya.client.delete(f"/blocks/{sam.id}")

    assert maya.client.get("/blocks").json() == []
    assert len(lee.client.get("/blocks").json()) == 1


def test_user_cannot_block_themselves(maya):
    assert maya.client.put(f"/blocks/{maya.id}").status_code == 422


def test_unknown_user_cannot_be_blocked(maya):
    assert maya.client.put(f"/blocks/{uuid4()}").status_code == 404
