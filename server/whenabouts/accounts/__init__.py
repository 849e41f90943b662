"""Users, sign-in, channel links and blocks."""
