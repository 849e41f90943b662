"""The connections of one process, and the unit of work that routes and tasks run in."""
