import pytest

from whenabouts.accounts.models import User
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


def rename_user_and_fail(runtime, user_id):
    with UnitOfWork(runtime) as unit_of_work:
        unit_of_work.session.get_one(User, user_id).display_name = "Renamed"
        unit_of_work.session.flush()
        unit_of_work.enqueue(TaskName.CLAIM_PARTICIPATIONS, user_id)
        raise RuntimeError


def test_an_error_rolls_back_the_writes(runtime, create_user):
    user = create_user("Maya")

    with pytest.raises(RuntimeError):
        rename_user_and_fail(runtime, user.id)

    with runtime.session_factory() as session:
        assert session.get_one(User, user.id).display_name == "Maya"


def test_an_error_discards_the_tasks(runtime, create_user, task_queue):
    with pytest.raises(RuntimeError):
        rename_user_and_fail(runtime, create_user().id)

    assert task_queue.pending_tasks == []


def test_a_task_is_enqueued_only_after_the_commit(runtime, task_queue):
    with UnitOfWork(runtime) as unit_of_work:
        unit_of_work.enqueue(TaskName.CLAIM_PARTICIPATIONS, "user-id")
        assert task_queue.pending_tasks == []

    assert len(task_queue.pending_tasks) == 1


def test_a_repeated_task_is_enqueued_once(runtime, task_queue):
    with UnitOfWork(runtime) as unit_of_work:
        unit_of_work.enqueue(TaskName.CLAIM_PARTICIPATIONS, "user-id")
        unit_of_work.enqueue(TaskName.CLAIM_PARTICIPATIONS, "user-id")

    assert len(task_queue.pending_tasks) == 1
