"""The OAuth flow that proves which Discord account a user owns."""

from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from whenabouts.providers.channels.discord.api import DiscordApi, DiscordSettings, DiscordUser
from whenabouts.providers.channels.protocol import ChannelPerson

USER_INSTALL = 1


class DiscordAuthorizer:
    def __init__(self, settings: DiscordSettings, public_url: str) -> None:
        self._settings = settings
        self._api = DiscordApi(settings, public_url)

    def build_authorization_url(self, *, state: str, redirect_uri: str, code_verifier: str) -> str:
        query = {
            "client_id": self._settings.client_id,
            "response_type": "code",
            # Installing the app to the account lets a user who shares no server message the bot.
            "scope": "identify applications.commands",
            "integration_type": USER_INSTALL,
            "state": state,
            "redirect_uri": redirect_uri,
            "code_challenge": create_s256_code_challenge(code_verifier),
            "code_challenge_method": "S256",
        }
        return f"{self._settings.url}/oauth2/authorize?{urlencode(query)}"

    def exchange_code(self, *, code: str, redirect_uri: str, code_verifier: str) -> ChannelPerson:
        """The access token serves only to read the user's id, and is not stored."""
        grant = self._api.request_json(
            "POST",
            "/oauth2/token",
            auth=(self._settings.client_id, self._settings.client_secret.get_secret_value()),
            data={
                "grant_type": "authorization_code",
                "code": code,
                "redirect_uri": redirect_uri,
                "code_verifier": code_verifier,
            },
        )
        headers = {"Authorization": f"Bearer {grant['access_token']}"}
        user = DiscordUser.model_validate(
            self._api.request_json("GET", "/users/@me", headers=headers)
        )
        return ChannelPerson(user.id, user.display_name)
