"""Runs a server on a loopback port for the duration of a `with` block."""

import socket
import threading
from contextlib import contextmanager

import uvicorn
from anyio.from_thread import start_blocking_portal


@contextmanager
def serve_on_loopback(app, port=0):
    """Yield the base URL. The socket listens at once, so a request need not wait for start-up."""
    with socket.create_server(("127.0.0.1", port)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server = uvicorn.Server(
            uvicorn.Config(app, log_config=None, access_log=False, lifespan="off")
        )
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def run_tcp_server(start_server):
    """Yield the port of the `asyncio.Server` that `start_server(host, port)` returns."""
    with start_blocking_portal() as portal:
        server = portal.call(start_server, "127.0.0.1", 0)
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            portal.call(server.close)
