"""Live updates: requests publish with NOTIFY, and each web process relays to its own sockets."""
