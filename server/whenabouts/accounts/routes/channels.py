"""Every route answers with the state of all channels, so that the app can replace its list."""

from fastapi import APIRouter

from whenabouts.accounts import channel_links
from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.accounts.handles import load_channel_links
from whenabouts.accounts.oauth_schemas import OAuthAuthorization, OAuthCompletion, OAuthStart
from whenabouts.accounts.schemas import ChannelState
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/channels", tags=["channels"])


@router.get("")
def list_channels(user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> list[ChannelState]:
    links = load_channel_links(unit_of_work, user.id)
    return [
        ChannelState(
            type=channel,
            is_available=channel_links.is_channel_available(unit_of_work.providers, channel),
            is_connected=channel in links,
            label=links[channel].label if channel in links else None,
            connected_at=links[channel].connected_at if channel in links else None,
        )
        for channel in ChannelType
    ]


@router.post("/sms")
def connect_sms_channel(
    user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> list[ChannelState]:
    """Connect the account's number. Another number is first verified at `/account/verify`."""
    channel_links.link_phone(unit_of_work, user)
    return list_channels(user, unit_of_work)


@router.post("/{channel}/authorization")
def start_channel_authorization(
    channel: ChannelType, body: OAuthStart, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> OAuthAuthorization:
    url = channel_links.start_authorization(unit_of_work, user, channel, return_url=body.return_url)
    return OAuthAuthorization(authorization_url=url)


@router.post("/{channel}/link")
def complete_channel_authorization(
    channel: ChannelType,
    body: OAuthCompletion,
    user: CurrentUser,
    unit_of_work: UnitOfWorkDependency,
) -> list[ChannelState]:
    channel_links.complete_authorization(
        unit_of_work, user, channel, code=body.code, state=body.state
    )
    return list_channels(user, unit_of_work)


@router.delete("/{channel}/link")
def disconnect_channel(
    channel: ChannelType, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> list[ChannelState]:
    channel_links.remove_link(unit_of_work, user, channel)
    return list_channels(user, unit_of_work)
