"""The OAuth endpoints and failure injection that both fake APIs share."""

import asyncio
import base64
import hashlib
import threading
from contextlib import contextmanager
from secrets import token_urlsafe
from urllib.parse import urlencode

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse, RedirectResponse

CLIENT_ID = "client-id"
CLIENT_SECRET = "client-secret"


class RefusedRequestError(Exception):
    def __init__(self, status_code, body, headers=None):
        self.response = JSONResponse(body, status_code, headers)


def build_oauth_error(error, status_code=400):
    return RefusedRequestError(status_code, {"error": error, "error_description": "Refused."})


class FakeOAuthApi:
    """One account, whose owner consents at once to every scope except `withheld_scopes`."""

    def __init__(self):
        self.withheld_scopes = set()
        self.scopes_by_access_token = {}
        self.scopes_by_refresh_token = {}
        self.authorizations = []
        self.requests = []
        self._authorizations_by_code = {}
        self._errors_by_path_suffix = {}
        self._may_respond = threading.Event()
        self._may_respond.set()

        self.app = FastAPI(openapi_url=None)
        self.app.add_exception_handler(RefusedRequestError, lambda _, error: error.response)
        self.app.middleware("http")(self._intercept_request)
        self.app.get("/authorize")(self._authorize)
        self.app.post("/token")(self._issue_tokens)

    def fail_requests(self, path_suffix, error, count=100):
        """Answer the next `count` requests whose path ends in `path_suffix` with `error`."""
        self._errors_by_path_suffix[path_suffix] = [error] * count

    @contextmanager
    def withhold_responses(self):
        self._may_respond.clear()
        try:
            yield
        finally:
            self._may_respond.set()

    def count_requests(self, path_suffix):
        return sum(request.url.path.endswith(path_suffix) for request in self.requests)

    def revoke(self):
        self.scopes_by_access_token.clear()
        self.scopes_by_refresh_token.clear()

    def build_environment(self, base_url):
        """Return the variables that point the production adapter at this fake."""
        return {
            f"{self.environment_prefix}{name.upper()}": value
            for name, value in self.build_settings(base_url).items()
        }

    def build_settings(self, base_url):
        return {
            "client_id": CLIENT_ID,
            "client_secret": CLIENT_SECRET,
            "authorization_url": f"{base_url}/authorize",
            "token_url": f"{base_url}/token",
            "api_url": f"{base_url}/api",
            "retry_delay_seconds": "0",
        }

    def get_granted_scopes(self, request):
        """Return None if the request's access token is invalid."""
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        return self.scopes_by_access_token.get(token)

    async def _intercept_request(self, request: Request, call_next):
        self.requests.append(request)
        await asyncio.to_thread(self._may_respond.wait)
        for path_suffix, errors in self._errors_by_path_suffix.items():
            if errors and request.url.path.endswith(path_suffix):
                return errors.pop().response
        return await call_next(request)

    async def _authorize(self, request: Request):
        query = dict(request.query_params)
        if query["client_id"] != CLIENT_ID or query["response_type"] != "code":
            raise build_oauth_error("invalid_request")
        code = token_urlsafe()
        self.authorizations.append(query)
        self._authorizations_by_code[code] = query
        callback_query = urlencode({"code": code, "state": query["state"]})
        return RedirectResponse(f"{query['redirect_uri']}?{callback_query}", 302)

    async def _issue_tokens(self, request: Request):
        form = await request.form()
        if (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, CLIENT_SECRET):
            raise build_oauth_error("invalid_client", 401)

        if form["grant_type"] == "authorization_code":
            authorization = self._redeem_code(form)
            scopes = set(authorization["scope"].split()) - self.withheld_scopes
            has_refresh_token = self.grants_refresh_token(authorization, scopes)
        elif form["refresh_token"] in self.scopes_by_refresh_token:
            scopes = self.scopes_by_refresh_token[form["refresh_token"]]
            has_refresh_token = self.rotates_refresh_tokens
        else:
            raise build_oauth_error("invalid_grant")

        body = {
            "token_type": "Bearer",
            "access_token": token_urlsafe(),
            "expires_in": 3599,
            "scope": self.format_scopes(scopes),
        }
        self.scopes_by_access_token[body["access_token"]] = scopes
        if has_refresh_token:
            body["refresh_token"] = token_urlsafe()
            self.scopes_by_refresh_token[body["refresh_token"]] = scopes
        return body

    def _redeem_code(self, form):
        authorization = self._authorizations_by_code.pop(form["code"], None)
        digest = hashlib.sha256(form.get("code_verifier", "").encode()).digest()
        expected_fields = {
            "redirect_uri": form.get("redirect_uri"),
            "code_challenge": base64.urlsafe_b64encode(digest).decode().rstrip("="),
            "code_challenge_method": "S256",
        }
        if authorization is None or not expected_fields.items() <= authorization.items():
            raise build_oauth_error("invalid_grant")
        return authorization
