"""SIGTERM lets the production processes finish what they have started."""

import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.codes import build_code_body
from tests.support.loopback import serve_on_loopback
from tests.support.production import (
    PUBLIC_URL,
    WAIT_TIMEOUT_SECONDS,
    ProductionServer,
    build_environment,
    load_documented_commands,
    wait_until,
)
from tests.support.sms_gateway import FakeSmsGateway
from whenabouts.outbox.models import OutboundMessage
from whenabouts.outbox.service import queue_message
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.channels.transport import REQUEST_TIMEOUT_SECONDS
from whenabouts.runtime.task_queue import CeleryTaskQueue, create_celery
from whenabouts.runtime.unit_of_work import UnitOfWork

PHONE = "+12125550161"
SERVICE_RESTART_CLOSE_CODE = 1012
DOCUMENTED_STOP_SECONDS = 30


class BlockingGateway(FakeSmsGateway):
    def __init__(self):
        super().__init__(None, PUBLIC_URL)
        self.has_request = threading.Event()
        self.may_respond = threading.Event()

    async def _create_message(self, request):
        self.has_request.set()
        await asyncio.to_thread(self.may_respond.wait, WAIT_TIMEOUT_SECONDS)
        return await super()._create_message(request)


@pytest.fixture
def gateway():
    gateway = BlockingGateway()
    with serve_on_loopback(gateway.app) as gateway.url:
        yield gateway


@pytest.fixture
def server(runtime, settings, gateway, tmp_path):
    environment = build_environment(settings)
    return ProductionServer(tmp_path, environment | gateway.build_environment(gateway.url))


def test_api_completes_a_request_in_flight(server, gateway):
    with server.run("api"), ThreadPoolExecutor() as executor:
        client = server.create_client()
        response = executor.submit(client.post, "/auth/code", json=build_code_body(PHONE))
        assert gateway.has_request.wait(WAIT_TIMEOUT_SECONDS)

        server.processes["api"].terminate()
        wait_until(lambda: not server.is_accepting_connections())
        gateway.may_respond.set()

        assert response.result().status_code == 200


def test_api_waits_longer_than_a_provider_call_can_take():
    command = load_documented_commands()["api"]

    timeout_seconds = int(command[command.index("--timeout-graceful-shutdown") + 1])

    assert REQUEST_TIMEOUT_SECONDS < timeout_seconds < DOCUMENTED_STOP_SECONDS


def test_api_tells_sockets_to_reconnect(server):
    server.environment["SOCKET_HANDSHAKE_TIMEOUT_SECONDS"] = str(WAIT_TIMEOUT_SECONDS)
    with server.run("api"), connect(server.url.replace("http", "ws") + "/events") as websocket:
        server.processes["api"].terminate()

        with pytest.raises(ConnectionClosed) as closure:
            websocket.recv(WAIT_TIMEOUT_SECONDS)

    assert closure.value.rcvd.code == SERVICE_RESTART_CLOSE_CODE


def test_worker_completes_a_delivery_in_flight(server, gateway, runtime, clock, task_queue):
    # The worker reads the system clock, by which the message must be due.
    clock.now = clock.now.replace(year=2020)
    with UnitOfWork(runtime) as unit_of_work:
        message = queue_message(unit_of_work, ChannelType.SMS, PHONE, "Hello")
    [(_, name, arguments)] = task_queue.pending_tasks
    CeleryTaskQueue(create_celery(runtime.settings)).enqueue(name, arguments, 0)

    with server.run("worker"):
        assert gateway.has_request.wait(WAIT_TIMEOUT_SECONDS)
        server.processes["worker"].terminate()
        wait_until(lambda: "Warm shutdown" in server.read_log())
        gateway.may_respond.set()

    with runtime.session_factory() as session:
        assert session.get_one(OutboundMessage, message.id).status == "sent"
