"""The life cycle of a scheduling request."""
