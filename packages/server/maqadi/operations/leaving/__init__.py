"""Leaving a line."""
