"""Every provider's HTTP or SMTP fake, wired to one `ProductionServer`."""

from contextlib import ExitStack, contextmanager

from tests.support.calendar_apis.google import FakeGoogleApi
from tests.support.calendar_apis.microsoft import FakeMicrosoftApi
from tests.support.discord_proxy import build_proxy_environment, serve_discord_proxy
from tests.support.discord_service import FakeDiscordService
from tests.support.loopback import serve_on_loopback
from tests.support.production import PUBLIC_URL
from tests.support.slack_workspace import FakeSlackWorkspace
from tests.support.sms_gateway import FakeSmsGateway
from tests.support.smtp_server import SmtpServer


class ProviderFakes:
    def __init__(self, api_client, directory):
        self.sms = FakeSmsGateway(api_client, PUBLIC_URL)
        self.slack = FakeSlackWorkspace(api_client)
        self.discord = FakeDiscordService()
        self.google = FakeGoogleApi()
        self.outlook = FakeMicrosoftApi()
        self.smtp = SmtpServer(directory / "smtp-ca.pem")
        self._proxy_ca_file = directory / "proxy-ca.pem"

    @contextmanager
    def serve(self):
        """Yield the variables that point the production processes at the fakes."""
        environment = {}
        with ExitStack() as stack:
            for fake in (self.sms, self.slack, self.discord, self.google, self.outlook):
                url = stack.enter_context(serve_on_loopback(fake.app))
                environment |= fake.build_environment(url)
            proxy_url = stack.enter_context(
                serve_discord_proxy(environment["DISCORD_URL"], self._proxy_ca_file)
            )
            environment |= build_proxy_environment(proxy_url, self._proxy_ca_file)
            for name, value in stack.enter_context(self.smtp.serve()).items():
                environment[f"SMTP_{name.upper()}"] = str(value)
            yield environment
