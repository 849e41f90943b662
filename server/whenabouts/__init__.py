"""The Whenabouts server."""
