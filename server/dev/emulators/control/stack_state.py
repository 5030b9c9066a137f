"""Control routes for the clock, faults, usage and recorded requests."""

from fastapi import APIRouter
from pydantic import AwareDatetime

from dayfold.schemas import ApiModel, EmailAddress
from dev.emulators.control.stack_controller import Controller
from dev.emulators.faults import Faults
from dev.emulators.state import EmulatorState, Usage

router = APIRouter()


class ClockState(ApiModel):
    now: AwareDatetime | None


class AiRequestResponse(ApiModel):
    task_name: str
    system_prompt: str
    user_content: str


@router.get("/clock")
async def get_clock(controller: Controller) -> ClockState:
    return ClockState(now=controller.clock.get_now())


@router.put("/clock")
async def set_clock(body: ClockState, controller: Controller) -> ClockState:
    """Move the running clock of every process and run the periodic tasks. Null resets it."""
    await controller.set_clock(body.now)
    return ClockState(now=controller.clock.get_now())


@router.get("/faults")
async def get_faults(emulators: EmulatorState, mailbox: EmailAddress | None = None) -> Faults:
    return emulators.get_faults(mailbox)


@router.put("/faults")
async def set_faults(
    faults: Faults,
    emulators: EmulatorState,
    controller: Controller,
    mailbox: EmailAddress | None = None,
) -> Faults:
    """Replace the faults of one mailbox, or those of all the others. `{}` clears them."""
    emulators.set_faults(faults, mailbox)
    if mailbox is None:
        await controller.api_latency_ms.set_value(faults.api_latency_ms)
    return faults


@router.get("/usage")
async def get_usage(emulators: EmulatorState) -> Usage:
    return emulators.usage


@router.get("/ai-requests")
async def list_ai_requests(emulators: EmulatorState, contains: str = "") -> list[AiRequestResponse]:
    """List the recent AI requests whose user content contains the given text, oldest first."""
    return [
        AiRequestResponse.model_validate(request)
        for request in emulators.ai.requests
        if contains in request.user_content
    ]
