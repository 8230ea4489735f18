"""Users, roles and sign-in by one-time code."""
