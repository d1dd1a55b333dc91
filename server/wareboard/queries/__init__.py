"""Database queries that several blueprints share."""
