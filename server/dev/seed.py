"""Seeds the running development stack once and prints the test login: `python -m dev.seed`."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from functools import partial

import httpx2
from sqlalchemy import exists, select

from dayfold.accounts.models import MailAccount
from dayfold.context import Runtime
from dayfold.drafts.models import Draft, DraftStatus
from dayfold.integrations.app_stores.protocol import Tier
from dayfold.mail.models import AnalysisStatus, Message
from dayfold.users.models import User
from dev.emulators.control.stack_controller import StackController
from dev.runtime import build_dev_runtime
from dev.sample_data.mailboxes import TEST_USER
from dev.sample_data.seeder import Seeder, call_api
from dev.settings import list_configured_fields, load_dev_settings
from dev.stack import Stack, load_stack

TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.25
EMULATED_SETTINGS_FIELDS = {"ai", "google", "microsoft", "smtp"}


async def _wait_until(condition: Callable[[], Awaitable[bool]], description: str) -> None:
    for _ in range(round(TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        if await condition():
            return
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"Waited {TIMEOUT_SECONDS} seconds for {description}")


async def _is_stack_running(stack: Stack, client: httpx2.AsyncClient) -> bool:
    try:
        await client.get(f"{stack.api_origin}/health")
        await client.get(f"{stack.emulator_origin}/control/clock")
    except httpx2.TransportError:
        return False
    return True


async def _is_sample_mail_processed(runtime: Runtime) -> bool:
    has_pending_analysis = exists().where(
        Message.account_id == MailAccount.id, Message.analysis_status == AnalysisStatus.PENDING
    )
    has_pending_draft = exists().where(
        Draft.account_id == MailAccount.id, Draft.status == DraftStatus.GENERATING
    )
    unfinished_account_ids = (
        select(MailAccount.id)
        .join(User, User.id == MailAccount.user_id)
        .where(
            User.email == TEST_USER.address,
            MailAccount.import_completed_at.is_(None)
            | MailAccount.calendar_synced_at.is_(None)
            | has_pending_analysis
            | has_pending_draft,
        )
    )
    async with runtime.open_context() as context:
        return await context.session.scalar(unfinished_account_ids) is None


async def _sign_in(stack: Stack, controller: StackController, email: str) -> httpx2.AsyncClient:
    url = f"{stack.emulator_origin}/control/users"
    body = {"email": email, "provider": None, "tier": Tier.NONE}
    response = await call_api(controller.create_http_client(), "POST", url, body)
    return controller.create_http_client(response.json()["token"])


async def seed_stack(stack: Stack) -> None:
    controller = StackController(stack)
    client = controller.create_http_client()
    await _wait_until(partial(_is_stack_running, stack, client), "the API and the emulators")
    runtime = build_dev_runtime(stack, load_dev_settings(stack))
    is_processed = partial(_is_sample_mail_processed, runtime)
    seeder = Seeder(
        runtime,
        emulator_client=client,
        sign_in=partial(_sign_in, stack, controller),
        wait_for_jobs=partial(_wait_until, is_processed, "the workers to process the sample mail"),
    )
    await seeder.seed_test_user()


def main() -> None:
    stack = load_stack()
    preview_line = f"\nDayfold is running at {stack.preview_origins[0]}"
    if real_services := sorted(list_configured_fields() & EMULATED_SETTINGS_FIELDS):
        print(preview_line)
        print(f"Seeding is skipped, because real services are set: {', '.join(real_services)}.\n")
        return
    try:
        asyncio.run(seed_stack(stack))
    except httpx2.HTTPStatusError as error:
        sys.exit(f"Seeding failed: {error.request.url.path} answered {error.response.text}")
    except TimeoutError as error:
        sys.exit(f"Seeding failed: {error}")
    print(preview_line)
    print(f"Sign in as {TEST_USER.address}. The code appears in the panel beside the phone,")
    print(f"and at {stack.emulator_origin}/control/sign-in-code\n")


if __name__ == "__main__":
    main()
