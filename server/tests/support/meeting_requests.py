from tests.support.messages import build_message
from tests.support.scheduling import LEE, accept_proposal, add_event
from tests.support.slot_queries import TUESDAY

MOVE_REQUEST = "Can we move the design review? Any time tomorrow morning works for me."


async def receive_thread(account, text, subject="Renewal", **headers):
    message = await account.receive_message(build_message(subject=subject, text=text, **headers))
    return await get_thread(account.client, message.thread_id)


async def get_thread(client, thread_id):
    return (await client.get(f"/threads/{thread_id}")).json()


def build_approval(draft):
    return {"body": draft["body"], "to": draft["to"], "cc": draft["cc"]}


async def accept_with_reply(client, thread):
    reply = {"draftId": thread["draft"]["id"], **build_approval(thread["draft"])}
    (await accept_proposal(client, thread["proposal"], reply=reply)).raise_for_status()


def add_design_review(account, **fields):
    fields = {"title": "Design review", "attendees": [LEE]} | fields
    return add_event(account, "14:00", "15:00", TUESDAY, **fields)
