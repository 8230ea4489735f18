"""Riders' weekly schedules, shifts and skipped dates."""
