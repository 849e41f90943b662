"""Fakes of the Google and Microsoft HTTP APIs, as ASGI apps."""
