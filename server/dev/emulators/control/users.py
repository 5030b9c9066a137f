"""Control routes that sign users in and connect their mailboxes through the real API."""

import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

import httpx2
from fastapi import APIRouter, Depends, HTTPException

from dayfold.integrations.app_stores.protocol import Tier
from dayfold.integrations.providers import Provider
from dayfold.schemas import ApiModel, EmailAddress
from dev import user_flows
from dev.emulators.control.stack_controller import Controller
from dev.emulators.errors import Json
from dev.emulators.state import EmulatorState, find_sign_in_code

IMPORT_TIMEOUT_SECONDS = 20
IMPORT_POLL_SECONDS = 0.05


async def _report_api_errors() -> AsyncIterator[None]:
    try:
        yield
    except httpx2.HTTPStatusError as error:
        detail = f"{error.request.method} {error.request.url.path}: {error.response.text}"
        raise HTTPException(error.response.status_code, detail) from error
    except httpx2.TransportError as error:
        raise HTTPException(502, f"The API did not answer: {error!r}") from error
    except TimeoutError as error:
        raise HTTPException(504, "The first import did not finish; check the workers") from error


router = APIRouter(dependencies=[Depends(_report_api_errors, scope="function")])


class SignInCodeResponse(ApiModel):
    code: str
    email: str


class SmtpMessageResponse(ApiModel):
    subject: str
    text: str


class NewUser(ApiModel):
    """A null `provider` connects no mailbox, and the tier `none` buys nothing."""

    email: EmailAddress
    provider: Provider | None = Provider.GMAIL
    tier: Tier = Tier.WORKLIFE
    timezone: str = "UTC"


class SessionResponse(ApiModel):
    token: str


class NewAccount(ApiModel):
    token: str
    address: EmailAddress
    provider: Provider


class AccountResponse(ApiModel):
    id: UUID


@router.get("/sign-in-code")
async def get_sign_in_code(emulators: EmulatorState, email: str = "") -> SignInCodeResponse:
    """Return the latest code sent to `email`, or to anybody if it is omitted."""
    for message in reversed(emulators.list_smtp_messages(email)):
        if code := find_sign_in_code(message):
            return SignInCodeResponse(code=code, email=message["To"])
    raise HTTPException(404, f"No sign-in code was sent to email={email!r}")


@router.get("/smtp-messages")
async def list_smtp_messages(email: str, emulators: EmulatorState) -> list[SmtpMessageResponse]:
    return [
        SmtpMessageResponse(subject=message["Subject"], text=body.get_content())
        for message in emulators.list_smtp_messages(email)
        if (body := message.get_body(("plain",)))
    ]


@router.post("/users")
async def create_user(
    body: NewUser, emulators: EmulatorState, controller: Controller
) -> SessionResponse:
    """Sign in, subscribe, and connect a mailbox at the user's address."""
    client = controller.create_http_client()
    response = await client.post("/auth/code", json={"email": body.email})
    response.raise_for_status()
    code = emulators.get_sign_in_code(body.email)
    credentials = {"email": body.email, "code": code, "timezone": body.timezone}
    response = await client.post("/auth/verify", json=credentials)
    token = response.raise_for_status().json()["token"]

    if body.tier is not Tier.NONE:
        await user_flows.purchase_tier(controller.create_http_client(token), body.tier)
    if body.provider:
        account = NewAccount(token=token, address=body.email, provider=body.provider)
        await connect_account(account, emulators, controller)
    return SessionResponse(token=token)


@router.post("/accounts")
async def connect_account(
    body: NewAccount, emulators: EmulatorState, controller: Controller
) -> AccountResponse:
    """Connect or reconnect a mailbox for the user of `token`. A new mailbox is empty."""
    mailbox = emulators.create_mailbox(body.provider, body.address)
    client = controller.create_http_client(body.token)
    existing_account = await find_account(client, body.address)
    account_id = await user_flows.connect_mailbox(
        client,
        controller.create_http_client(),
        body.provider,
        body.address,
        existing_account["id"] if existing_account else None,
    )
    # Waiting makes every message that the caller adds next arrive as new mail, not as backlog.
    if not mailbox.messages:
        await _wait_for_import(client, body.address)
    return AccountResponse(id=account_id)


async def find_account(client: httpx2.AsyncClient, address: str) -> Json | None:
    response = await client.get("/accounts")
    accounts: list[Json] = response.raise_for_status().json()["items"]
    return next((account for account in accounts if account["address"] == address), None)


async def _wait_for_import(client: httpx2.AsyncClient, address: str) -> None:
    async with asyncio.timeout(IMPORT_TIMEOUT_SECONDS):
        while True:
            account = await find_account(client, address)
            if account and account["importProgress"] is None:
                return
            await asyncio.sleep(IMPORT_POLL_SECONDS)
