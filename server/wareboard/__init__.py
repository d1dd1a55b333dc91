"""The Wareboard community server."""
