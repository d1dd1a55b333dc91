"""The development entry point of the server. Run with PYTHONPATH=server from the repository."""
