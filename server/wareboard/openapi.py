"""Adjusts APIFlask's OpenAPI document so that generated client types match the API."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel

from wareboard.schemas.errors import ErrorBody
from wareboard.schemas.events import PostEvent, PostEventName, SocketAuth

JsonObject = dict[str, Any]

SCHEMA_PREFIX = "#/components/schemas/"
TYPES_WITHOUT_ROUTE = (ErrorBody, PostEvent, PostEventName, SocketAuth)
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorBody"}}},
}


def configure_openapi(app: APIFlask) -> None:
    """Call after registering the blueprints: each view's name becomes its operationId."""
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    for endpoint, view in app.view_functions.items():
        app.view_functions[endpoint] = app.doc(operation_id=to_camel(view.__name__))(view)
    app.spec_processor(process_document)


def process_document(document: Any) -> JsonObject:
    schemas = document["components"]["schemas"]
    for schema_type in TYPES_WITHOUT_ROUTE:
        schema = TypeAdapter(schema_type).json_schema(ref_template=SCHEMA_PREFIX + "{model}")
        schemas.update(schema.pop("$defs", {}))
        schemas[schema_type.__name__] = schema
    for schema in schemas.values():
        for property_schema in schema.get("properties", {}).values():
            # Type generators treat a property that has a default as required.
            property_schema.pop("default", None)

    for operations in document["paths"].values():
        for operation in operations.values():
            complete_operation(operation)
    document["paths"] = {
        re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path): operations
        for path, operations in sorted(document["paths"].items())
    }
    return merge_nested_schemas(document)


def complete_operation(operation: JsonObject) -> None:
    operation["responses"]["default"] = ERROR_RESPONSE
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    for parameter in operation["parameters"]:
        if parameter["in"] == "path":
            parameter["name"] = to_camel(parameter["name"])
            parameter["schema"] = {"type": "string", "format": "uuid"}


def get_component_name(qualified_name: str) -> str:
    """Maps `PostPage.PostSchema` to `Post`. The suffix only separates a schema from its model."""
    return qualified_name.rpartition(".")[2].removesuffix("Schema")


def merge_nested_schemas(document: JsonObject) -> JsonObject:
    """APIFlask copies a nested model once per parent, as `Parent.Child`. Keeps one `Child`."""
    schemas = document["components"]["schemas"]
    document["components"]["schemas"] = {
        get_component_name(name): schemas[name] for name in sorted(schemas, key=get_component_name)
    }
    merged_document: JsonObject = json.loads(
        re.sub(
            rf"(?<={SCHEMA_PREFIX})[\w.]+",
            lambda match: get_component_name(match[0]),
            json.dumps(document),
        )
    )
    return merged_document
