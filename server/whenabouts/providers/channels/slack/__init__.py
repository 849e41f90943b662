"""Slack direct messages."""
