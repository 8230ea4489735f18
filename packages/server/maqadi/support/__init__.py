"""Support threads and messages."""
