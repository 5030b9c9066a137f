"""Wire-level emulators of the outside services, for development and tests."""
