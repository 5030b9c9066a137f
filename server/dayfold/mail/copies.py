"""A message to two of a user's accounts is stored twice, and needs only one answer."""

from uuid import UUID

from sqlalchemy import select

from dayfold.context import Context
from dayfold.mail.models import Message


async def find_copy_id(context: Context, message: Message) -> UUID | None:
    """Return the ID of the copy of `message` in the user's other account."""
    return await context.session.scalar(
        select(Message.id).where(
            Message.user_id == message.user_id,
            Message.account_id != message.account_id,
            Message.sender_address == message.sender_address,
            Message.internet_message_id.is_not(None),
            Message.internet_message_id == message.internet_message_id,
        )
    )
