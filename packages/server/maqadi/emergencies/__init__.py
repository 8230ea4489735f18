"""Emergency reports and their escalation."""
