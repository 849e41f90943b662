"""Stand-ins for SMS, Slack, Discord and mail, and the page that shows their messages."""
