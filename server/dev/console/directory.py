"""The people in the fake Slack workspace and Discord server, and the handles that always fail."""

from whenabouts.providers.channels.protocol import ChannelPerson, ChannelType

LANDLINE_PHONE_NUMBER = "+12125550199"
CLOSED_DISCORD_HANDLE = "100000000000000005"
UNREACHABLE_HANDLES = {LANDLINE_PHONE_NUMBER, CLOSED_DISCORD_HANDLE}

PEOPLE_BY_CHANNEL: dict[ChannelType, list[ChannelPerson]] = {
    ChannelType.SMS: [],
    ChannelType.SLACK: [
        ChannelPerson("T0DEMO:U0MAYA001", "Maya Chen", "America/New_York"),
        ChannelPerson("T0DEMO:U0SAM0002", "Sam Rivera", "America/New_York"),
        ChannelPerson("T0DEMO:U0PRIYA03", "Priya Shah", "Europe/London"),
        ChannelPerson("T0DEMO:U0ALEX004", "Alex Kim", "America/Los_Angeles"),
        ChannelPerson("T0DEMO:U0ALEX005", "Alex Novak", "America/Chicago"),
    ],
    ChannelType.DISCORD: [
        ChannelPerson("100000000000000001", "Maya"),
        ChannelPerson("100000000000000002", "Lee"),
        ChannelPerson("100000000000000003", "Jo"),
        ChannelPerson("100000000000000004", "Theo"),
        ChannelPerson(CLOSED_DISCORD_HANDLE, "Quinn"),
    ],
}
