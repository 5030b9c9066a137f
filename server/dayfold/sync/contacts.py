"""The people whom search and recipient suggestions offer."""

from collections.abc import Sequence

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert

from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.mail.addresses import Participant, is_own_address
from dayfold.mail.classification import is_no_reply_address
from dayfold.mail.models import Contact, Message, MessageCategory
from dayfold.mail.search_terms import build_search_vector

MAX_CONTACT_COUNT_PER_MESSAGE = 25


async def record_contacts(
    context: Context, account: MailAccount, messages: Sequence[Message]
) -> None:
    rows = [
        {
            "user_id": account.user_id,
            "account_id": account.id,
            "address": person.address,
            "name": person.name,
            "search_vector": build_search_vector(f"{person.name} {person.address}"),
            "sent_count": int(message.is_outgoing),
            "latest_message_id": message.id,
            "latest_message_at": message.received_at,
        }
        for message in messages
        for person in _list_correspondents(account, message)
    ]
    if not rows:
        return
    statement = insert(Contact)
    new = statement.excluded
    is_latest = new.latest_message_at >= Contact.latest_message_at
    has_better_name = (new.name != "") & (is_latest | (Contact.name == ""))
    changes = {
        "name": case((has_better_name, new.name), else_=Contact.name),
        "search_vector": case((has_better_name, new.search_vector), else_=Contact.search_vector),
        "sent_count": Contact.sent_count + new.sent_count,
        "latest_message_id": case(
            (is_latest, new.latest_message_id), else_=Contact.latest_message_id
        ),
        "latest_message_at": func.greatest(new.latest_message_at, Contact.latest_message_at),
    }
    await context.session.execute(
        statement.on_conflict_do_update(index_elements=["account_id", "address"], set_=changes),
        rows,
    )


def _list_correspondents(account: MailAccount, message: Message) -> list[Participant]:
    if message.category is not MessageCategory.PERSONAL:
        return []
    return [
        person
        for person in [message.sender, *message.to, *message.cc][:MAX_CONTACT_COUNT_PER_MESSAGE]
        if person.address
        and not is_own_address(person.address, account.receiving_addresses)
        and not is_no_reply_address(person.address)
    ]
