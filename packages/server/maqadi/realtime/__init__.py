"""WebSocket authentication and message delivery."""
