"""Outbound messages, their delivery, and opt-outs."""
