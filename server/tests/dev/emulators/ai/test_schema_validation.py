import pytest

from dev.emulators.ai.registry import RESPONDERS
from dev.emulators.ai.schema_validation import validate_portable_schema


def build_object(**properties):
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


@pytest.mark.parametrize("responder", RESPONDERS, ids=lambda responder: responder.task.name)
def test_every_task_has_a_portable_schema(responder):
    assert validate_portable_schema(responder.task.answer_schema)["type"] == "object"


@pytest.mark.parametrize(
    ("schema", "expected_message"),
    [
        ({"type": "array"}, "root"),
        (build_object(score={"type": "integer", "maximum": 100}), "maximum"),
        (build_object(day={"anyOf": [{"type": "string", "format": "date"}]}), "format"),
        (build_object(score={"type": "integer"}) | {"required": []}, "required"),
        (build_object(details={"type": "object"}), "additionalProperties"),
    ],
)
async def test_endpoint_rejects_a_schema_outside_the_portable_subset(
    emulator_http_client, settings, schema, expected_message
):
    body = {
        "model": "small",
        "max_tokens": 10,
        "messages": [{"role": "system", "content": ""}, {"role": "user", "content": "{}"}],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "analysis", "schema": schema, "strict": True},
        },
    }

    response = await emulator_http_client.post(
        f"{settings.ai.base_url}/chat/completions",
        json=body,
        headers={"Authorization": "Bearer key"},
    )

    assert response.status_code == 422
    assert expected_message in response.json()["detail"][0]["msg"]
