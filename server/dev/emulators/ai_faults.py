"""Injects latency and failures in front of the AI emulator's router."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request

from dev.emulators.errors import ResponseDroppedError, WireError
from dev.emulators.faults import Failure
from dev.emulators.state import Emulators, EmulatorState


async def inject_ai_faults(request: Request, emulators: EmulatorState) -> AsyncIterator[None]:
    # The router runs first, so that a failed request is validated, recorded and counted too.
    yield
    body = await request.json()
    prompt = body["messages"][-1]["content"]
    operation = f"ai.{body['response_format']['json_schema']['name']}"
    address = _find_fault_scope(emulators, prompt)
    await asyncio.sleep(emulators.get_faults(address).ai_latency_ms / 1000)
    if failure := emulators.take_failure(operation, address, prompt):
        raise _create_ai_error(failure)


def _find_fault_scope(emulators: Emulators, prompt: str) -> str | None:
    """An AI request has no mailbox, so match one by its address or by a failure's `prompt_text`."""
    for address, faults in emulators.faults.items():
        texts = [address, *(failure.prompt_text for failure in faults.failures)]
        if address and any(text in prompt for text in texts if text):
            return address
    return None


def _create_ai_error(failure: Failure) -> Exception:
    match failure.kind:
        case "timeout" | "timeout_after_commit":
            return ResponseDroppedError()
        case "truncated":
            return _create_completion_error('{"score": 4', finish_reason="length")
        case "invalid_answer":
            return _create_completion_error('{"unexpected": true}', finish_reason="stop")
        case "rate_limit":
            return WireError(429, {"error": {"code": failure.kind}}, failure.retry_after_seconds)
        case "server_error":
            return WireError(503, {"error": {"code": failure.kind}})
        case _:
            return WireError(400, {"error": {"code": failure.kind}})


def _create_completion_error(content: str, finish_reason: str) -> WireError:
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return WireError(200, {"object": "chat.completion", "choices": [choice]})
