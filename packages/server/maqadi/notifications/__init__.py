"""Stored notifications and their push delivery."""
