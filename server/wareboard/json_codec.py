from typing import Any

from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json

from wareboard.errors import ApiError
from wareboard.schemas.errors import ErrorCode


class PydanticJsonProvider(JSONProvider):
    """Unlike `json`, pydantic's parser rejects deep nesting and unpaired surrogates cleanly."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return to_json(obj, indent=kwargs.get("indent")).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return from_json(s, allow_inf_nan=False)
        except ValueError as error:
            raise ApiError(
                ErrorCode.MALFORMED_REQUEST, f"the body is not valid JSON: {error}"
            ) from error
