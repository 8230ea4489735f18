"""Sign-out and session revocation."""
