"""Serves an ASGI app on a loopback port for the duration of a `with` block."""

import socket
import threading
from contextlib import contextmanager

import uvicorn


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
