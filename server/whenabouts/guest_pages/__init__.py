"""The web page behind a participant's personal link."""
