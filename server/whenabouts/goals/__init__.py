"""Monthly targets for time spent with others."""
