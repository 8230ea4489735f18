"""Development tooling: fakes, demo data and dev endpoints. A release runs without it."""
