"""Arranges and reads the rows of Home."""

from datetime import timedelta

from dayfold.mail.threads import refresh_threads
from dayfold.triage.bands import get_priority
from tests.support.messages import build_message

# The AI emulator ranks it high, so it gets a draft on every tier.
URGENT_QUESTION = "Urgent: could you please confirm the order today?"


async def receive_ranked_message(connected_mailbox, subject, *, score=50, age_hours=0):
    context = connected_mailbox.context
    received_at = context.get_now() - timedelta(hours=age_hours)
    message = await connected_mailbox.receive_message(
        build_message(subject=subject), received_at=received_at
    )
    message.priority_score, message.priority = score, get_priority(score)
    await refresh_threads(context, [message.thread_id])
    await context.commit()
    return message


async def list_items(client, path="/messages", **parameters):
    response = await client.get(path, params=parameters)
    response.raise_for_status()
    return response.json()["items"]


async def list_subjects(client, path="/messages", **parameters):
    return [item["subject"] for item in await list_items(client, path, **parameters)]


async def approve_row(client, row):
    draft = row["draft"]
    approval = {
        "body": "Confirmed.",
        "to": draft["to"],
        "cc": draft["cc"],
        "lastSeenMessageId": row["latestMessageId"],
    }
    response = await client.post(f"/drafts/{draft['id']}/approve", json=approval)
    response.raise_for_status()
