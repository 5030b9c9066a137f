"""Checks a response schema against the subset that Azure, the strictest service, accepts."""

from collections.abc import Iterator
from typing import Any

JsonSchema = dict[str, Any]

SUPPORTED_KEYWORDS = {
    "additionalProperties",
    "anyOf",
    "description",
    "enum",
    "items",
    "properties",
    "required",
    "type",
}
MAX_PROPERTY_COUNT = 100
MAX_DEPTH = 5


def validate_portable_schema(schema: JsonSchema) -> JsonSchema:
    if schema.get("type") != "object":
        raise ValueError("The schema root must have type object")
    nodes = list(_iterate_nodes(schema, depth=0))
    for node, depth in nodes:
        _validate_node(node, depth)
    if sum(len(node.get("properties", {})) for node, _ in nodes) > MAX_PROPERTY_COUNT:
        raise ValueError(f"The schema has more than {MAX_PROPERTY_COUNT} properties")
    return schema


def _validate_node(node: JsonSchema, depth: int) -> None:
    if unsupported_keywords := set(node) - SUPPORTED_KEYWORDS:
        raise ValueError(f"Unsupported schema keywords: {sorted(unsupported_keywords)}")
    if depth > MAX_DEPTH:
        raise ValueError(f"The schema is nested deeper than {MAX_DEPTH} levels")
    if node.get("type") != "object":
        return
    if node.get("additionalProperties") is not False:
        raise ValueError("additionalProperties must be false in every object")
    if set(node.get("required", [])) != set(node.get("properties", {})):
        raise ValueError("required must list every property")


def _iterate_nodes(node: JsonSchema, depth: int) -> Iterator[tuple[JsonSchema, int]]:
    yield node, depth
    for option in node.get("anyOf", []):
        yield from _iterate_nodes(option, depth)
    for child in node.get("properties", {}).values():
        yield from _iterate_nodes(child, depth + 1)
    if "items" in node:
        yield from _iterate_nodes(node["items"], depth + 1)
