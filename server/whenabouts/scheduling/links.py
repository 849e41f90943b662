from whenabouts.core.settings import Settings
from whenabouts.scheduling.models import Participant


def build_personal_url(settings: Settings, participant: Participant) -> str:
    return f"{settings.public_url}/r/{participant.token}"


def build_calendar_file_url(settings: Settings, participant: Participant) -> str:
    return f"{build_personal_url(settings, participant)}/event.ics"
