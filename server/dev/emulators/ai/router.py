"""The chat completions endpoint. Its answers are prepared or rule-based; it is not a model."""

from typing import Annotated, Any, Literal
from uuid import uuid4

from fastapi import APIRouter, Depends
from fastapi.security import HTTPBearer
from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from dev.emulators.ai.emulator import RecordedRequest
from dev.emulators.ai.registry import RESPONDERS_BY_TASK_NAME
from dev.emulators.ai.schema_validation import JsonSchema, validate_portable_schema
from dev.emulators.state import EmulatorState

router = APIRouter(prefix="/ai/v1", dependencies=[Depends(HTTPBearer())])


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


@router.post("/chat/completions")
async def create_completion(body: CompletionRequest, emulators: EmulatorState) -> dict[str, Any]:
    task_name = body.response_format.json_schema.name
    system_prompt, user_content = (message.content for message in body.messages)
    emulators.ai.record_request(RecordedRequest(task_name, system_prompt, user_content))
    responder = RESPONDERS_BY_TASK_NAME[task_name]
    content = responder.build_content(user_content, emulators.ai.prepared_answers)
    message = {"role": "assistant", "content": content}
    return {
        "id": uuid4().hex,
        "object": "chat.completion",
        "model": body.model,
        "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
    }
