import pytest

from dayfold.integrations.providers import Provider
from dev.emulators.mailbox import Folder
from tests.support.messages import build_message, parse_message

QUESTION = "Could you review the contract?"

for_each_provider = pytest.mark.parametrize("provider", list(Provider))


async def get_thread_draft(client, thread_id):
    return (await client.get(f"/threads/{thread_id}")).json()["draft"]


async def reload_draft(client, draft):
    return (await client.get(f"/drafts/{draft['id']}")).json()


async def generate_reply(client, thread_id, **fields):
    return await client.post(f"/threads/{thread_id}/draft", json=fields)


async def regenerate_draft(client, draft, **fields):
    return await client.post(f"/drafts/{draft['id']}/regenerate", json=fields)


async def save_draft(client, draft, **fields):
    content = {"body": draft["body"], "to": draft["to"], "cc": draft["cc"]}
    return await client.put(f"/drafts/{draft['id']}", json=content | fields)


async def approve_draft(client, draft, key=None, **fields):
    approval = {
        "body": draft["body"],
        "to": draft["to"],
        "cc": draft["cc"],
        "lastSeenMessageId": draft.get("sourceMessageId"),
    }
    headers = {"Idempotency-Key": key} if key else {}
    return await client.post(
        f"/drafts/{draft['id']}/approve", json=approval | fields, headers=headers
    )


async def get_used_draft_count(client):
    return (await client.get("/drafts/usage")).json()["usedCount"]


async def count_home_rows(client):
    return len((await client.get("/messages")).json()["items"])


async def add_sent_messages(account, texts, to="lee@example.org"):
    for index, text in enumerate(texts):
        raw = build_message(sender="mia@example.com", to=to, subject=f"Note {index}", text=text)
        account.mailbox.add_message(raw, folder=Folder.SENT)
    await account.sync()


def build_thread_message(text, sender="Lee Park <lee@example.org>", **fields):
    """Build a later message in the thread of the `draft` fixture."""
    return build_message(
        sender=sender,
        subject="Re: Contract",
        text=text,
        in_reply_to="<question@example.org>",
        **fields,
    )


def list_deliveries(account):
    return [parse_message(raw) for raw in account.mailbox.deliveries]


def list_delivered_texts(account):
    return [
        delivery.get_body(("plain",)).get_content().replace("\r\n", "\n").strip()
        for delivery in list_deliveries(account)
    ]


def list_addresses(participants):
    return [participant["address"] for participant in participants]
