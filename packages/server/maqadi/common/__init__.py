"""Errors, city time, geometry and input fields; no models."""
