"""Development entry point, stand-ins for providers, demo data and test logins."""
