"""Monthly ratings and their photos."""
