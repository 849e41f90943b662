"""Protocols and adapters for everything outside this service."""
