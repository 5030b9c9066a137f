"""Delivery of Dayfold's own mail, such as sign-in codes."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

import aiosmtplib
from email_validator import validate_email
from pydantic import BaseModel, SecretStr

from dayfold.text import collapse_whitespace

SMTP_TIMEOUT_SECONDS = 10


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str


@dataclass(frozen=True)
class OutgoingMail:
    recipient: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_mail(self, mail: OutgoingMail) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: OutgoingMail) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                _build_message(mail, settings.sender),
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(
                f"SMTP delivery through {settings.host}:{settings.port} "
                f"failed with {type(error).__name__}"
            ) from error


def _build_message(mail: OutgoingMail, sender: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    recipient = validate_email(mail.recipient, check_deliverability=False)
    message = EmailMessage()
    message["From"] = sender
    # A Punycode domain also passes through servers without SMTPUTF8.
    message["To"] = recipient.ascii_email or recipient.normalized
    message["Subject"] = collapse_whitespace(mail.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text)
    message.add_alternative(mail.html, subtype="html")
    return message
