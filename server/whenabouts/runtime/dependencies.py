"""FastAPI dependencies that give a route its runtime and its unit of work."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from starlette.requests import HTTPConnection

from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]


async def open_unit_of_work(
    connection: HTTPConnection, runtime: RuntimeDependency
) -> AsyncIterator[UnitOfWork]:
    # Without the semaphore, requests that wait for a database connection can occupy every
    # thread, and those that hold a connection then have no thread on which to finish.
    async with (
        connection.app.state.transaction_semaphore,
        contextmanager_in_threadpool(UnitOfWork(runtime)) as unit_of_work,
    ):
        yield unit_of_work


# `scope="function"` commits before the response is sent.
UnitOfWorkDependency = Annotated[UnitOfWork, Depends(open_unit_of_work, scope="function")]
