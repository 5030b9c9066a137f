"""Reduces a Pydantic JSON schema to the subset that every supported AI service accepts."""

from typing import Any

from pydantic import BaseModel

JsonSchema = dict[str, Any]

# Constraints such as minimum, maxLength and format are dropped; Pydantic checks them on the answer.
COPIED_KEYWORDS = ("type", "enum", "description")


def build_portable_schema(model: type[BaseModel]) -> JsonSchema:
    schema = model.model_json_schema()
    return _convert_node(schema, schema.get("$defs", {}))


def _convert_node(node: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    if "$ref" in node:
        node = definitions[node["$ref"].removeprefix("#/$defs/")] | node
    converted = {keyword: node[keyword] for keyword in COPIED_KEYWORDS if keyword in node}
    if "const" in node:
        converted["enum"] = [node["const"]]
    if "anyOf" in node:
        converted["anyOf"] = [_convert_node(option, definitions) for option in node["anyOf"]]
    if "items" in node:
        converted["items"] = _convert_node(node["items"], definitions)
    if "properties" in node:
        converted["properties"] = {
            name: _convert_node(child, definitions) for name, child in node["properties"].items()
        }
        converted["required"] = list(node["properties"])
        converted["additionalProperties"] = False
    return converted
