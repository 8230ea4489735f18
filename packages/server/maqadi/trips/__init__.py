"""Daily trips, pickups, live positions and ETAs."""
