"""Derives defects from submitted reports, without the database. The app has the same rules."""
