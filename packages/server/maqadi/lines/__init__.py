"""Lines, seats, closures, drivers and vehicles."""
