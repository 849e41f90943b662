"""Stores each workspace's bot token, encrypted."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from whenabouts.core.encryption import Cipher
from whenabouts.providers.channels.protocol import DeliveryFailure, PermanentChannelError
from whenabouts.providers.channels.slack.models import SlackInstallation
from whenabouts.providers.clock import Clock


class InstallationStore:
    def __init__(
        self, session_factory: sessionmaker[Session], cipher: Cipher, clock: Clock
    ) -> None:
        self._session_factory = session_factory
        self._cipher = cipher
        self._clock = clock

    def save_bot_token(self, team_id: str, bot_token: str) -> None:
        values = {
            "encrypted_bot_token": self._cipher.encrypt(bot_token),
            "installed_at": self._clock.get_current_time(),
        }
        with self._session_factory.begin() as session:
            session.execute(
                insert(SlackInstallation)
                .values(team_id=team_id, **values)
                .on_conflict_do_update(index_elements=["team_id"], set_=values)
            )

    def load_bot_token(self, team_id: str) -> str:
        with self._session_factory() as session:
            installation = session.get(SlackInstallation, team_id)
        if installation is None:
            raise PermanentChannelError(
                "the workspace has no installation", failure=DeliveryFailure.UNREACHABLE
            )
        return self._cipher.decrypt(installation.encrypted_bot_token)
