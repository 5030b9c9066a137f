"""The chat completions endpoint. Its answers are prepared or rule-based; it is not a model."""

import asyncio
from typing import Annotated, Literal
from uuid import uuid4

from fastapi import APIRouter, Depends
from fastapi.responses import JSONResponse
from fastapi.security import HTTPBearer
from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from dev.emulators.ai.emulator import AiEmulator, AiFailure, RecordedRequest
from dev.emulators.ai.registry import RESPONDERS_BY_TASK_NAME
from dev.emulators.ai.schema_validation import JsonSchema, validate_portable_schema

RETRY_AFTER_SECONDS = 20


class StrictModel(BaseModel):
    # Mistral answers unknown fields with 422.
    model_config = ConfigDict(extra="forbid")


class ChatMessage(StrictModel):
    role: Literal["system", "user"]
    content: str


class NamedSchema(StrictModel):
    name: str = Field(pattern=r"^[\w-]{1,64}$")
    definition: Annotated[JsonSchema, AfterValidator(validate_portable_schema)] = Field(
        alias="schema"
    )
    strict: Literal[True]


class ResponseFormat(StrictModel):
    type: Literal["json_schema"]
    json_schema: NamedSchema


class CompletionRequest(StrictModel):
    model: str
    messages: tuple[ChatMessage, ChatMessage]
    response_format: ResponseFormat
    max_tokens: int = Field(gt=0)
    temperature: float | None = None


def create_ai_router(emulator: AiEmulator) -> APIRouter:
    router = APIRouter(prefix="/ai/v1", dependencies=[Depends(HTTPBearer())])

    @router.post("/chat/completions")
    async def create_completion(body: CompletionRequest) -> JSONResponse:
        task_name = body.response_format.json_schema.name
        system_prompt, user_content = (message.content for message in body.messages)
        emulator.record_request(RecordedRequest(task_name, system_prompt, user_content))
        await asyncio.sleep(emulator.faults.latency_ms / 1000)

        if failure := emulator.faults.get_failure(task_name):
            return _build_failure(body.model, failure)
        content = RESPONDERS_BY_TASK_NAME[task_name].build_content(user_content)
        return _build_completion(body.model, content, finish_reason="stop")

    return router


def _build_failure(model: str, failure: AiFailure) -> JSONResponse:
    match failure:
        case "unavailable":
            return JSONResponse({"error": {"code": "service_unavailable"}}, 503)
        case "rate_limited":
            headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
            return JSONResponse({"error": {"code": "rate_limit_exceeded"}}, 429, headers)
        case "content_filter":
            return JSONResponse({"error": {"code": "content_filter"}}, 400)
        case "truncated":
            return _build_completion(model, '{"score": 4', finish_reason="length")
        case "invalid":
            return _build_completion(model, '{"unexpected": true}', finish_reason="stop")


def _build_completion(model: str, content: str, finish_reason: str) -> JSONResponse:
    choice = {
        "index": 0,
        "message": {"role": "assistant", "content": content},
        "finish_reason": finish_reason,
    }
    return JSONResponse(
        {"id": uuid4().hex, "object": "chat.completion", "model": model, "choices": [choice]}
    )
