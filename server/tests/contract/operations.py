"""The operations of openapi.json, each named "<method> <path>"."""

import json

from devtools.server_process import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text("utf-8"))

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def list_parameter_names(route, location):
    parameters = OPERATIONS[route].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


def list_property_names(content_owner):
    """Return the top-level fields of the JSON in an OpenAPI request body or response."""
    schema = content_owner.get("content", {}).get("application/json", {}).get("schema", {})
    schema_name = schema.get("$ref", "").rpartition("/")[2]
    return list(DOCUMENT["components"]["schemas"].get(schema_name, {}).get("properties", {}))


READ_ROUTES = [route for route in OPERATIONS if route.startswith("GET ")]
WRITE_ROUTES = [route for route in OPERATIONS if route not in READ_ROUTES]
PAGED_ROUTES = [route for route in OPERATIONS if "cursor" in list_parameter_names(route, "query")]
LIST_ROUTES = [
    route
    for route in READ_ROUTES
    if "items" in list_property_names(OPERATIONS[route]["responses"].get("200", {}))
]
