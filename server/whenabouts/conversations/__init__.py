"""Inbound messages and the replies to them."""
