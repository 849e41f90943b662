"""Google Calendar and Outlook."""
