"""Discord direct messages."""
