"""An HTTPS proxy that ends every tunnel at the fake Discord.

discord.py has no setting for Discord's addresses, but it has one for a proxy.
"""

import asyncio
from contextlib import contextmanager, suppress
from functools import partial
from urllib.parse import urlsplit

from tests.support.certificates import create_server_context
from tests.support.loopback import run_tcp_server

HOST_NAMES = ("discord.com", "gateway.discord.gg")


async def copy_stream(reader, writer):
    with suppress(OSError):
        while chunk := await reader.read(2**16):
            writer.write(chunk)
    writer.close()


@contextmanager
def serve_discord_proxy(service_url, ca_file):
    """Yield the proxy's URL. Its clients must trust the authority that is written to `ca_file`."""
    tls_context = create_server_context(ca_file, *HOST_NAMES)
    service = urlsplit(service_url)

    async def serve_tunnel(reader, writer):
        await reader.readuntil(b"\r\n\r\n")
        writer.write(b"HTTP/1.1 200 OK\r\n\r\n")
        await writer.start_tls(tls_context)
        service_reader, service_writer = await asyncio.open_connection(
            service.hostname, service.port
        )
        await asyncio.gather(
            copy_stream(reader, service_writer), copy_stream(service_reader, writer)
        )

    with run_tcp_server(partial(asyncio.start_server, serve_tunnel)) as port:
        yield f"http://127.0.0.1:{port}"


def build_proxy_environment(proxy_url, ca_file):
    return {"HTTPS_PROXY": proxy_url, "NO_PROXY": "127.0.0.1", "SSL_CERT_FILE": str(ca_file)}
