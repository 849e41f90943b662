"""Stand-ins for Google Calendar and Outlook."""
