"""Liveness and readiness probes."""

from fastapi import APIRouter
from sqlalchemy import select

from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeed whenever the process answers."""


@router.get("/ready", status_code=204)
def check_readiness(unit_of_work: UnitOfWorkDependency) -> None:
    """Succeed when PostgreSQL and Redis answer, and return 503 otherwise."""
    unit_of_work.session.execute(select(1))
    unit_of_work.runtime.redis.ping()
