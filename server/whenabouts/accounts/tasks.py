from datetime import timedelta

from sqlalchemy import delete

from whenabouts.accounts.models import AuthSession, OAuthAttempt, VerificationCode
from whenabouts.runtime.runtime import Runtime, TaskDefinition
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


def delete_expired_credentials(runtime: Runtime) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        for model in (VerificationCode, AuthSession, OAuthAttempt):
            unit_of_work.session.execute(delete(model).where(model.expires_at <= unit_of_work.now))


TASKS = [
    TaskDefinition(
        TaskName.DELETE_EXPIRED_CREDENTIALS, delete_expired_credentials, timedelta(minutes=15)
    ),
]
