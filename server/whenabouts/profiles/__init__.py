"""Preferences for when a user is willing to meet."""
