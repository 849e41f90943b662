"""Factories that assemble the features into the API and the Celery app."""
