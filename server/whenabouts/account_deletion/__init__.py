"""Deletion requests and erasure."""
