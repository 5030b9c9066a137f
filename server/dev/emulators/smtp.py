"""The SMTP server that receives Dayfold's own mail."""

import asyncio
import email
from email import policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.emulators.state import Emulators


class SmtpHandler:
    def __init__(self, emulators: Emulators) -> None:
        self._emulators = emulators

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self._emulators.take_failure("smtp", envelope.rcpt_tos[0].lower()):
            return "451 Local error in processing"
        message = email.message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self._emulators.smtp_messages.append(message)
        return "250 OK"


async def start_smtp_server(emulators: Emulators, host: str, port: int) -> asyncio.Server:
    handler = SmtpHandler(emulators)
    loop = asyncio.get_running_loop()
    return await loop.create_server(lambda: SMTP(handler, hostname=host), host, port)
