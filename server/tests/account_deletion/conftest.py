import pytest

from whenabouts.account_deletion.erasure import enqueue_due_erasures


@pytest.fixture
def maya(create_user):
    return create_user("Maya Okonkwo", phone="+12125550163")


@pytest.fixture
def delete_account(run_tasks):
    def send_deletion(client, confirmation="DELETE"):
        response = client.request("DELETE", "/account", json={"confirmation": confirmation})
        run_tasks()
        return response

    return send_deletion


@pytest.fixture
def run_erasure(runtime, run_tasks, clock):
    def advance_and_run_erasure(**duration):
        clock.advance(**duration)
        enqueue_due_erasures(runtime)
        run_tasks()

    return advance_and_run_erasure
