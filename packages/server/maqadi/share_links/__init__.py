"""Trip tracking links and the family page."""
