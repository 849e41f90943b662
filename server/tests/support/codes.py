"""Signing in and verifying a destination through the API, as a user does."""

import re

from fastapi.testclient import TestClient


def read_code(text):
    return re.search(r"\d{6}", text)[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def build_code_body(destination, **fields):
    method = "email" if "@" in destination else "phone"
    return {"method": method, "destination": destination, **fields}


class CodeFlows:
    def __init__(self, api, sms, mailer):
        self._api = api
        self._client = TestClient(api)
        self._sms = sms
        self._mailer = mailer

    def request_code(self, destination, *, client=None):
        """Request a sign-in code or, with a signed-in `client`, a code for its account."""
        path = "/account/code" if client else "/auth/code"
        response = (client or self._client).post(path, json=build_code_body(destination))
        address = response.raise_for_status().json()["destination"]
        inboxes = self._mailer.texts_by_address if "@" in address else self._sms.texts_by_handle
        return read_code(inboxes[address][-1])

    def submit_code(self, destination, code, *, client=None, **fields):
        path = "/account/verify" if client else "/auth/verify"
        body = build_code_body(destination, code=code, **fields)
        return (client or self._client).post(path, json=body)

    def verify_destination(self, destination, *, client=None):
        code = self.request_code(destination, client=client)
        return self.submit_code(destination, code, client=client)

    def sign_in(self, destination):
        """Return a client with the new session's token."""
        token = self.verify_destination(destination).raise_for_status().json()["token"]
        return TestClient(self._api, headers={"Authorization": f"Bearer {token}"})
