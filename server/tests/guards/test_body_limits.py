"""An oversized body is refused before the rest of it is read."""

import asyncio

import httpx
import pytest
from fastapi.routing import iter_route_contexts

CHUNK_BYTES = 16 * 1024
OVERSIZED_BYTES = 64 * 2**20
MULTIPART_START = b'--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'
JSON_HEADERS = {"Content-Type": "application/json"}
FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}


def stream_oversized_body(api, method, path, headers, *, first_chunk=b" "):
    """Return the response, and how many bytes of the body the API asked for."""
    read_bytes = 0

    async def generate_body():
        nonlocal read_bytes
        chunk = first_chunk
        while read_bytes < OVERSIZED_BYTES:
            read_bytes += len(chunk)
            yield chunk
            chunk = b"a" * CHUNK_BYTES

    async def send():
        transport = httpx.ASGITransport(api)
        async with httpx.AsyncClient(transport=transport, base_url="https://api") as client:
            return await client.request(method, path, headers=headers, content=generate_body())

    return asyncio.run(send()), read_bytes


def test_no_route_reads_a_body_that_is_declared_too_large(api, scenario):
    headers = {"Content-Length": str(OVERSIZED_BYTES), **scenario.owner.client.headers}

    read_bytes_by_route = {
        (method, route.path): stream_oversized_body(
            api, method, route.path.format_map(scenario.path_parameters), headers | JSON_HEADERS
        )[1]
        for route in iter_route_contexts(api.routes)
        for method in route.methods or ()
    }

    assert set(read_bytes_by_route.values()) == {0}


@pytest.mark.parametrize(
    ("method", "path", "headers"),
    [
        ("POST", "/auth/code", JSON_HEADERS),
        ("POST", "/r/token", FORM_HEADERS),
        ("PUT", "/account/photo", MULTIPART_HEADERS),
    ],
)
def test_declared_oversized_body_gets_413(api, method, path, headers):
    declared_length = {"Content-Length": str(OVERSIZED_BYTES)}

    response, _ = stream_oversized_body(api, method, path, headers | declared_length)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("path", "headers"), [("/auth/code", JSON_HEADERS), ("/r/token", FORM_HEADERS)]
)
def test_chunked_body_is_cut_off_at_64_kb(api, path, headers):
    response, read_bytes = stream_oversized_body(api, "POST", path, headers)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert read_bytes <= 64 * 1024 + CHUNK_BYTES


def test_chunked_photo_is_cut_off_at_15_mb(api, create_user):
    headers = {**MULTIPART_HEADERS, **create_user().client.headers}

    response, read_bytes = stream_oversized_body(
        api, "PUT", "/account/photo", headers, first_chunk=MULTIPART_START
    )

    assert (response.status_code, response.json()["message"]) == (413, "Photos can be up to 15 MB.")
    assert read_bytes < 15.1 * 2**20


@pytest.mark.parametrize(("byte_count", "expected_status"), [(65536, 200), (65537, 413)])
def test_json_body_can_be_exactly_64_kb(client, byte_count, expected_status):
    body = '{"method": "email", "destination": "ana@example.com"}'.ljust(byte_count)

    response = client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "body",
    [b"[" * 60_000, b"9" * 60_000, b"\xff\xfe", b'{"method": "email", "destination": "\\ud800"}'],
    ids=["deep nesting", "long number", "not UTF-8", "lone surrogate"],
)
def test_malformed_json_is_a_client_error(client, body):
    response = client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
