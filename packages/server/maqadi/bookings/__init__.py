"""Seat requests, subscriptions and payments."""
