"""A schematic Baghdad: approximate locations, a street grid, and map tiles that draw them."""
