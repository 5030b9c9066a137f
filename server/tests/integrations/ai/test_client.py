import json
import traceback

import httpx2
import pytest
from pydantic import BaseModel, Field

from dayfold.integrations.ai.client import AiClient
from dayfold.integrations.ai.errors import (
    AiContentFilterError,
    AiError,
    AiInvalidAnswerError,
    AiRateLimitError,
    AiUnavailableError,
)
from dayfold.integrations.ai.settings import AiSettings
from dayfold.integrations.ai.task import AiTask


class Email(BaseModel):
    text: str


class Rating(BaseModel):
    score: int = Field(ge=0, le=100)


TASK = AiTask(name="rating", version=1, instructions="Rate it.", answer_type=Rating)
EMAIL = Email(text="Hello")


def build_completion(content='{"score": 80}', finish_reason="stop"):
    choice = {"message": {"content": content}, "finish_reason": finish_reason}
    return httpx2.Response(200, json={"choices": [choice]})


@pytest.fixture
def requests():
    return []


@pytest.fixture
def create_client(redis, settings, requests):
    def create_client_with_response(response, **setting_values):
        def handle_request(request):
            requests.append(request)
            if isinstance(response, Exception):
                raise response
            return response

        ai_settings = AiSettings(
            base_url="https://ai.example/v1",
            api_key="key",
            model="small",
            service_name="Example",
            **setting_values,
        )
        http_client = httpx2.AsyncClient(
            transport=httpx2.MockTransport(handle_request), follow_redirects=True
        )
        return AiClient(ai_settings, http_client, redis, settings.redis_key_prefix)

    return create_client_with_response


@pytest.mark.parametrize(
    "content",
    ['{"score": 80}', [{"type": "thinking"}, {"type": "text", "text": '{"score": 80}'}]],
)
async def test_complete_answer_is_parsed(create_client, content):
    client = create_client(build_completion(content))

    assert await client.complete(TASK, EMAIL) == Rating(score=80)


async def test_schema_is_sent_without_constraints(create_client, requests):
    await create_client(build_completion()).complete(TASK, EMAIL)

    assert json.loads(requests[0].content)["response_format"]["json_schema"]["schema"] == {
        "type": "object",
        "properties": {"score": {"type": "integer"}},
        "required": ["score"],
        "additionalProperties": False,
    }


async def test_token_parameter_is_configurable(create_client, requests):
    client = create_client(build_completion(), max_tokens_parameter="max_completion_tokens")

    await client.complete(TASK, EMAIL)

    body = json.loads(requests[0].content)
    assert list(body) == ["model", "messages", "response_format", "max_completion_tokens"]


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (build_completion(finish_reason="length"), AiInvalidAnswerError),
        (build_completion(finish_reason="model_length"), AiInvalidAnswerError),
        (build_completion('{"score": 101}'), AiInvalidAnswerError),
        (build_completion(None), AiInvalidAnswerError),
        (httpx2.Response(200, text="<html>"), AiInvalidAnswerError),
        (build_completion(None, finish_reason="content_filter"), AiContentFilterError),
        (httpx2.Response(400, json={"error": {"code": "content_filter"}}), AiContentFilterError),
        (httpx2.Response(503), AiUnavailableError),
        (httpx2.ConnectError("refused"), AiUnavailableError),
    ],
)
async def test_failure_raises_its_typed_error(create_client, response, expected_error):
    with pytest.raises(expected_error):
        await create_client(response).complete(TASK, EMAIL)


@pytest.mark.parametrize(
    "response", [httpx2.Response(422, text="CANARY"), build_completion('{"score": "CANARY"}')]
)
async def test_traceback_has_no_response_content(create_client, response):
    with pytest.raises(AiError) as raised:
        await create_client(response).complete(TASK, EMAIL)

    assert "CANARY" not in "".join(traceback.format_exception(raised.value))


async def test_redirect_is_not_followed(create_client, requests):
    redirect = httpx2.Response(307, headers={"Location": "https://other.example/v1"})

    with pytest.raises(AiUnavailableError):
        await create_client(redirect).complete(TASK, EMAIL)

    assert [request.url.host for request in requests] == ["ai.example"]


@pytest.mark.parametrize(
    ("headers", "expected_seconds"), [({"Retry-After": "7"}, 7), ({"retry-after-ms": "250"}, 0.25)]
)
async def test_429_reports_the_requested_delay(create_client, headers, expected_seconds):
    with pytest.raises(AiRateLimitError) as raised:
        await create_client(httpx2.Response(429, headers=headers)).complete(TASK, EMAIL)

    assert raised.value.retry_after_seconds == expected_seconds


async def count_accepted_calls(client, is_background):
    accepted_count = 0
    for _ in range(12):
        try:
            await client.complete(TASK, EMAIL, is_background)
        except AiRateLimitError:
            continue
        accepted_count += 1
    return accepted_count


async def test_background_work_leaves_30_percent_of_the_shared_limit(create_client):
    worker_client = create_client(build_completion(), requests_per_minute=10)
    api_client = create_client(build_completion(), requests_per_minute=10)

    background_count = await count_accepted_calls(worker_client, is_background=True)
    foreground_count = await count_accepted_calls(api_client, is_background=False)

    assert (background_count, foreground_count) == (7, 3)
