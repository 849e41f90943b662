"""One OAuth flow installs the bot in a workspace and proves which member the user is."""

from slack_sdk.oauth import AuthorizeUrlGenerator

from whenabouts.providers.channels.protocol import ChannelPerson
from whenabouts.providers.channels.slack.api import SlackApi, SlackSettings
from whenabouts.providers.channels.slack.installations import InstallationStore

BOT_SCOPES = ["chat:write", "im:history", "im:write", "users:read"]


class SlackAuthorizer:
    """Slack authenticates a server with its client secret, so `code_verifier` is unused."""

    def __init__(self, settings: SlackSettings, installations: InstallationStore) -> None:
        self._settings = settings
        self._api = SlackApi(settings)
        self._installations = installations

    def build_authorization_url(self, *, state: str, redirect_uri: str, code_verifier: str) -> str:
        return AuthorizeUrlGenerator(
            client_id=self._settings.client_id,
            redirect_uri=redirect_uri,
            scopes=BOT_SCOPES,
            authorization_url=f"{self._settings.url}/oauth/v2/authorize",
        ).generate(state)

    def exchange_code(self, *, code: str, redirect_uri: str, code_verifier: str) -> ChannelPerson:
        grant = self._api.call_method(
            "oauth.v2.access",
            client_id=self._settings.client_id,
            client_secret=self._settings.client_secret.get_secret_value(),
            code=code,
            redirect_uri=redirect_uri,
        )
        team_id, bot_token = grant["team"]["id"], grant["access_token"]
        self._installations.save_bot_token(team_id, bot_token)
        return self._api.fetch_member(bot_token, grant["authed_user"]["id"]).build_person(team_id)
