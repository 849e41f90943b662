import jwt
import pytest
from sqlalchemy import func, select

from whenabouts.accounts.models import AuthSession, OAuthAttempt, VerificationCode
from whenabouts.accounts.oauth import start_oauth_attempt
from whenabouts.accounts.tasks import delete_expired_credentials
from whenabouts.accounts.tokens import revoke_all_sessions
from whenabouts.runtime.unit_of_work import UnitOfWork


def get_account_status_code(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code


def test_sign_out_revokes_only_that_device(codes, create_user):
    maya = create_user()
    second_device = codes.sign_in(maya.phone)

    maya.client.post("/auth/signout")

    assert maya.client.get("/account").status_code == 401
    assert second_device.get("/account").status_code == 200


def test_revoking_all_sessions_signs_out_only_that_user(codes, create_user, runtime):
    maya, sam = create_user("Maya"), create_user("Sam")
    clients = [maya.client, codes.sign_in(maya.phone), sam.client]

    with UnitOfWork(runtime) as unit_of_work:
        revoke_all_sessions(unit_of_work, maya.id)

    assert [client.get("/account").status_code for client in clients] == [401, 401, 200]


def test_renewed_token_outlives_the_original(client, create_user, clock):
    maya = create_user()
    clock.advance(days=59)
    renewed_token = maya.client.post("/auth/renew").json()["token"]

    clock.advance(days=2)

    assert get_account_status_code(client, maya.token) == 401
    assert get_account_status_code(client, renewed_token) == 200


def test_token_with_another_signature_is_refused(client, create_user):
    claims = jwt.decode(create_user().token, options={"verify_signature": False})
    token = jwt.encode(
        claims, jwt.Key.load("another-secret-key-of-32-characters", "HS256"), "HS256"
    )

    assert get_account_status_code(client, token) == 401


@pytest.mark.parametrize(
    ("elapsed_time", "expected_row_counts"),
    [({"minutes": 9}, [1, 1, 1]), ({"minutes": 10}, [0, 0, 1]), ({"days": 60}, [0, 0, 0])],
)
def test_cleanup_deletes_only_what_has_expired(
    codes, create_user, runtime, clock, elapsed_time, expected_row_counts
):
    maya = create_user()
    codes.request_code(maya.phone)
    with UnitOfWork(runtime) as unit_of_work:
        start_oauth_attempt(unit_of_work, maya.id, purpose="slack", return_url="whenabouts://oauth")
    clock.advance(**elapsed_time)

    delete_expired_credentials(runtime)

    with runtime.session_factory() as session:
        row_counts = [
            session.scalar(select(func.count()).select_from(model))
            for model in (VerificationCode, OAuthAttempt, AuthSession)
        ]
    assert row_counts == expected_row_counts
