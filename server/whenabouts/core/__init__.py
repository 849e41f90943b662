"""Settings, database, errors and other parts that every feature uses."""
