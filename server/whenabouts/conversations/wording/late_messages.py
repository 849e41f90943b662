"""The reply to messages that arrived too late to act on."""

MESSAGES_MISSED = (
    "Sorry, we were offline and missed what you sent earlier, so we haven’t acted on it. "
    "Send it again if it still applies, or STATUS to see your plans."
)
