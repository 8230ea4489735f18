"""The Maqadi server."""
