"""Deleting a rider's account."""
