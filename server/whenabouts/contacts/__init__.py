"""Names and handles that an organizer has used."""
