"""The text of every reply to an inbound message."""
