"""Use cases that span several apps, one package per subject."""
