from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Base


class SlackInstallation(Base):
    """The bot's access to one workspace, shared by all of its members."""

    __tablename__ = "slack_installations"

    team_id: Mapped[str] = mapped_column(primary_key=True)
    encrypted_bot_token: Mapped[bytes]
    installed_at: Mapped[datetime]
