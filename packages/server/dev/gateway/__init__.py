"""A fake payment gateway with a hosted page and a signed webhook."""
