"""The pydantic models that validate requests, serialize responses and generate openapi.json."""
