"""SMS, Slack and Discord."""
