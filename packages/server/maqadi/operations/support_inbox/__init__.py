"""The staff inbox, which shows each support thread beside its rider's line."""
