"""Control routes that change and inspect mailboxes, as another mail client would."""

from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Query, Request
from pydantic import AwareDatetime, Field

from dayfold.integrations.providers import Provider
from dayfold.schemas import ApiModel, EmailAddress
from dev.emulators.mailbox import Folder, Mailbox, StoredMessage
from dev.emulators.state import EmulatorState

router = APIRouter(prefix="/mailboxes")


class MailboxDefinition(ApiModel):
    address: EmailAddress
    provider: Provider
    aliases: list[EmailAddress] = Field(default_factory=list)
    is_personal_account: bool = False
    has_mail_service: bool = True


class MessageResponse(ApiModel):
    id: str
    thread_id: str
    label: Folder = Field(validation_alias="folder")
    is_read: bool
    received_at: datetime


class MessageChanges(ApiModel):
    label: Folder | None = None
    is_read: bool | None = None


async def _require_mailbox(address: str, emulators: EmulatorState) -> Mailbox:
    if address.lower() not in emulators.mailboxes:
        raise HTTPException(404, f"No emulated mailbox has address={address}; connect it first")
    return emulators.get_mailbox(address)


AddressedMailbox = Annotated[Mailbox, Depends(_require_mailbox)]


def _require_message(mailbox: Mailbox, message_id: str) -> StoredMessage:
    if message_id not in mailbox.messages:
        raise HTTPException(404, f"{mailbox.address} has no message with id={message_id}")
    return mailbox.messages[message_id]


@router.get("")
async def list_mailboxes(emulators: EmulatorState) -> list[MailboxDefinition]:
    return [MailboxDefinition.model_validate(mailbox) for mailbox in emulators.mailboxes.values()]


@router.post("")
async def define_mailbox(body: MailboxDefinition, emulators: EmulatorState) -> MailboxDefinition:
    """Create an empty, unconnected mailbox, or change the properties of an existing one."""
    mailbox = emulators.create_mailbox(body.provider, body.address)
    mailbox.aliases = body.aliases
    mailbox.is_personal_account = body.is_personal_account
    mailbox.has_mail_service = body.has_mail_service
    return body


@router.get("/{address}/messages")
async def list_messages(mailbox: AddressedMailbox) -> list[MessageResponse]:
    return [MessageResponse.model_validate(message) for message in mailbox.iterate_messages()]


@router.post("/{address}/messages")
async def add_message(
    request: Request,
    mailbox: AddressedMailbox,
    label: Folder = Folder.INBOX,
    received_at: Annotated[AwareDatetime | None, Query(alias="receivedAt")] = None,
    is_read: Annotated[bool, Query(alias="isRead")] = False,
) -> MessageResponse:
    """Add the raw RFC 5322 message in the body."""
    message = mailbox.add_message(await request.body(), label, received_at, is_read)
    return MessageResponse.model_validate(message)


@router.patch("/{address}/messages/{message_id}")
async def update_message(
    message_id: str, changes: MessageChanges, mailbox: AddressedMailbox
) -> MessageResponse:
    message = _require_message(mailbox, message_id)
    if changes.label is not None:
        mailbox.move_message(message.id, changes.label)
    if changes.is_read is not None:
        mailbox.mark_read(message.id, changes.is_read)
    return MessageResponse.model_validate(message)


@router.delete("/{address}/messages/{message_id}", status_code=204)
async def delete_message(message_id: str, mailbox: AddressedMailbox) -> None:
    mailbox.delete_message(_require_message(mailbox, message_id).id)


@router.get("/{address}/deliveries")
async def list_deliveries(mailbox: AddressedMailbox) -> list[str]:
    """List the raw text of each message sent from the mailbox, oldest first."""
    return [raw.decode(errors="replace") for raw in mailbox.deliveries]


@router.post("/{address}/revoke", status_code=204)
async def revoke_tokens(mailbox: AddressedMailbox) -> None:
    mailbox.revoke_tokens()


@router.post("/{address}/expire-cursors", status_code=204)
async def expire_cursors(mailbox: AddressedMailbox) -> None:
    mailbox.expire_cursors()
