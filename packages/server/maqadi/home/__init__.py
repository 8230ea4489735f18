"""The rider's Home in one request."""
