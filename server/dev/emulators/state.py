"""The state of all emulated services."""

import random
import re
from collections import defaultdict, deque
from collections.abc import Callable
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Annotated

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from fastapi import Depends, HTTPException, Request

from dayfold.clock import Clock
from dayfold.integrations.providers import Provider
from dayfold.schemas import ApiModel
from dev.emulators.ai.emulator import AiEmulator
from dev.emulators.errors import Json
from dev.emulators.faults import Failure, Faults
from dev.emulators.mailbox import Mailbox
from dev.emulators.quotas import QuotaMeter

MAX_RECORDED_REQUEST_COUNT = 10_000
MAX_SMTP_MESSAGE_COUNT = 1000
SIGN_IN_CODE_PATTERN = re.compile(r"\d{6}\b")


@dataclass(frozen=True, slots=True)
class ProviderRequest:
    operation: str
    address: str


class Usage(ApiModel):
    ai_call_count: int
    ai_prompt_character_count: int
    provider_request_count: int


class Emulators:
    def __init__(
        self,
        clock: Clock,
        signing_key: RSAPrivateKey,
        populate_mailbox: Callable[[Mailbox], None] | None = None,
    ) -> None:
        """`populate_mailbox` receives each mailbox that a consent page creates."""
        self.clock = clock
        self.signing_key = signing_key
        self.populate_mailbox = populate_mailbox
        self.ai = AiEmulator()
        self.mailboxes: dict[str, Mailbox] = {}
        self.smtp_messages: deque[EmailMessage] = deque(maxlen=MAX_SMTP_MESSAGE_COUNT)
        self.provider_requests: deque[ProviderRequest] = deque(maxlen=MAX_RECORDED_REQUEST_COUNT)
        self.provider_request_count = 0
        self.quota_meters: defaultdict[str, QuotaMeter] = defaultdict(QuotaMeter)
        self.redeemed_codes: set[str] = set()
        self.apple_addresses: set[str] = set()
        self.partial_uploads: dict[str, bytes] = {}
        # Overrides of ID token claims by address. A value of None removes the claim.
        self.id_token_claims: dict[str, Json] = {}
        # The key None holds the faults of every mailbox that has none of its own.
        self.faults: dict[str | None, Faults] = {None: Faults()}
        self._random = random.Random(0)

    @property
    def usage(self) -> Usage:
        return Usage(
            ai_call_count=self.ai.call_count,
            ai_prompt_character_count=self.ai.prompt_character_count,
            provider_request_count=self.provider_request_count,
        )

    def create_mailbox(self, provider: Provider, address: str) -> Mailbox:
        """Return the mailbox at `address`, which is created empty if it does not exist."""
        address = address.lower()
        mailbox = self.mailboxes.setdefault(address, Mailbox(provider, address, self.clock))
        if mailbox.provider != provider:
            raise HTTPException(409, f"{address} already exists with provider={mailbox.provider}")
        return mailbox

    def get_mailbox(self, address: str) -> Mailbox:
        return self.mailboxes[address.lower()]

    def get_sign_in_code(self, email: str) -> str | None:
        codes = map(find_sign_in_code, reversed(self.list_smtp_messages(email)))
        return next(filter(None, codes), None)

    def list_smtp_messages(self, recipient: str) -> list[EmailMessage]:
        """List the mail to `recipient`, oldest first. An empty `recipient` matches all mail."""
        address = recipient.strip().lower()
        return [message for message in self.smtp_messages if address in ("", message["To"].lower())]

    def get_faults(self, address: str | None = None) -> Faults:
        return self.faults.get(address, self.faults[None])

    def set_faults(self, faults: Faults, address: str | None = None) -> None:
        if address is not None and faults == Faults():
            self.faults.pop(address, None)
        else:
            self.faults[address] = faults

    def add_failure(self, failure: Failure, address: str | None = None) -> None:
        # A copy is stored because counting mutates it, and test parameters are shared.
        self.faults.setdefault(address, Faults()).failures.append(failure.model_copy())

    def take_failure(self, operation: str, address: str | None, prompt: str = "") -> Failure | None:
        return self.get_faults(address).take_failure(operation, self._random, prompt)

    def record_provider_request(self, operation: str, address: str) -> None:
        self.provider_requests.append(ProviderRequest(operation, address))
        self.provider_request_count += 1


def find_sign_in_code(message: EmailMessage) -> str | None:
    match = SIGN_IN_CODE_PATTERN.match(message["Subject"])
    return match[0] if match else None


async def _get_emulators(request: Request) -> Emulators:
    emulators: Emulators = request.app.state.emulators
    return emulators


EmulatorState = Annotated[Emulators, Depends(_get_emulators)]
