"""Test logins and the demo data behind them."""
