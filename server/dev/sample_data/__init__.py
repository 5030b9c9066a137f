"""Sample mail, calendars and history. content/README.md describes the data files."""
