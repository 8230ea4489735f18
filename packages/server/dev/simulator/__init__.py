"""Drives the demo lines' vehicles without a phone."""
