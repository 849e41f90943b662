"""The WebSocket that forwards events to the app."""
