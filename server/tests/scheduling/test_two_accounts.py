from tests.support.home import list_items
from tests.support.meeting_requests import MOVE_REQUEST, add_design_review
from tests.support.messages import build_message
from tests.support.scheduling import LEE

RECIPIENTS = "mia@example.com, mia@northwind.example"


async def receive_copies(accounts, text, **fields):
    raw = build_message(to=RECIPIENTS, text=text, **fields)
    for account in accounts:
        await account.receive_message(raw)


async def list_row_values(client, field):
    return [row[field] for row in await list_items(client) if row[field]]


async def test_request_to_both_accounts_gives_one_proposal(client, gmail, outlook):
    await receive_copies([gmail, outlook], "Can we meet tomorrow at 14:00?")

    assert len(await list_row_values(client, "proposal")) == 1


async def test_organizers_request_to_both_accounts_gives_one_reply(client, gmail, outlook):
    add_design_review(gmail, organizer=LEE, attendees=[])

    await receive_copies([gmail, outlook], MOVE_REQUEST)

    assert len(await list_row_values(client, "draft")) == 1


async def test_changed_request_replaces_the_other_accounts_proposal(client, clock, gmail, outlook):
    await receive_copies([gmail, outlook], "Can we meet tomorrow at 14:00?", message_id="<1@a.org>")
    clock.advance(minutes=1)

    await receive_copies(
        [outlook, gmail], "Can we meet tomorrow at 15:00?", in_reply_to="<1@a.org>"
    )

    proposals = await list_row_values(client, "proposal")
    assert [proposal["newStart"] for proposal in proposals] == ["2027-01-13T15:00:00Z"]
