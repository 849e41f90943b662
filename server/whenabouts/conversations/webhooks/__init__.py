"""The routes on which the SMS gateway and Slack deliver messages and events."""
