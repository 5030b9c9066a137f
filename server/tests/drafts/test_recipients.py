import pytest

from dayfold.drafts.recipients import parse_recipients
from dayfold.drafts.reply_defaults import build_reply_subject
from dayfold.integrations.providers import Provider
from dev.emulators.mailbox import Folder
from tests.support.drafts import (
    QUESTION,
    approve_draft,
    for_each_provider,
    generate_reply,
    get_thread_draft,
    list_addresses,
    list_deliveries,
)
from tests.support.messages import build_message


@pytest.fixture
async def group_draft(account, client):
    message = await account.receive_message(
        build_message(text=QUESTION, to="MIA@example.com, kim@example.org", cc="jan@example.org")
    )
    return await get_thread_draft(client, message.thread_id)


async def test_reply_goes_to_the_sender_by_default(group_draft):
    assert list_addresses(group_draft["to"] + group_draft["cc"]) == ["lee@example.org"]


@for_each_provider
async def test_reply_all_reaches_everyone_but_the_user(account, client, group_draft, jobs):
    await approve_draft(client, group_draft, **group_draft["replyOptions"]["replyAll"])

    await jobs.run_for(seconds=5)

    [delivery] = list_deliveries(account)
    assert [address.addr_spec for address in delivery["Cc"].addresses] == [
        "kim@example.org",
        "jan@example.org",
    ]


async def test_reply_all_omits_the_users_address_with_a_tag(account, client):
    raw = build_message(text=QUESTION, to="mia+shop@example.com, kim@example.org")

    message = await account.receive_message(raw)

    draft = await get_thread_draft(client, message.thread_id)
    assert list_addresses(draft["replyOptions"]["replyAll"]["cc"]) == ["kim@example.org"]


@pytest.mark.parametrize("address", ["miaberg@gmail.com", "m.ia.berg+shop@googlemail.com"])
async def test_reply_all_omits_another_spelling_of_the_users_gmail_address(
    client, connect_mailbox, address
):
    account = await connect_mailbox(Provider.GMAIL, "mia.berg@gmail.com")
    raw = build_message(text=QUESTION, to=f"{address}, kim@example.org")

    message = await account.receive_message(raw)

    draft = (await generate_reply(client, message.thread_id)).json()
    assert list_addresses(draft["replyOptions"]["replyAll"]["cc"]) == ["kim@example.org"]


async def test_reply_goes_to_the_sender_if_reply_to_names_the_user(account, client):
    raw = build_message(text=QUESTION, headers={"Reply-To": "mia@example.com"})

    message = await account.receive_message(raw)

    draft = (await generate_reply(client, message.thread_id)).json()
    assert list_addresses(draft["to"]) == ["lee@example.org"]


async def test_reply_to_replaces_the_sender_and_needs_a_preview(account, client):
    raw = build_message(
        sender="noreply@shop.example", text=QUESTION, headers={"Reply-To": "help@shop.example"}
    )

    message = await account.receive_message(raw)

    draft = await get_thread_draft(client, message.thread_id)
    assert (list_addresses(draft["to"]), draft["approvalMode"]) == (
        ["help@shop.example"],
        "preview",
    )


@pytest.mark.parametrize("to", ["sales@example.com", "sales+eu@example.com"])
async def test_reply_is_shown_and_sent_from_the_threads_alias(
    client, connect_mailbox, emulators, jobs, to
):
    emulators.create_mailbox(Provider.GMAIL, "mia@example.com").aliases.append("sales@example.com")
    account = await connect_mailbox(Provider.GMAIL, "mia@example.com")
    message = await account.receive_message(build_message(to=to, text=QUESTION))
    draft = (await generate_reply(client, message.thread_id)).json()

    await approve_draft(client, draft)
    await jobs.run_for(seconds=5)

    assert draft["fromAddress"] == "sales@example.com"
    assert list_deliveries(account)[0]["From"] == "Mia Berg <sales@example.com>"


async def test_follow_up_to_the_users_own_message_keeps_its_recipients(account, client):
    raw = build_message(
        sender="mia@example.com", to="lee@example.org", cc="kim@example.org, mia@example.com"
    )
    message = await account.receive_message(raw, folder=Folder.SENT)

    draft = (await generate_reply(client, message.thread_id, kind="follow_up")).json()

    assert list_addresses(draft["to"]) == ["lee@example.org"]
    assert list_addresses(draft["cc"]) == ["kim@example.org"]


async def test_sender_with_a_nonstandard_address_can_be_answered(account, client):
    raw = build_message(sender="k..allen@example.org", text=QUESTION)
    message = await account.receive_message(raw)

    response = await approve_draft(client, await get_thread_draft(client, message.thread_id))

    assert response.json()["status"] == "approved"


@for_each_provider
async def test_sender_with_an_internationalized_local_part_can_be_answered(account, client, jobs):
    message = await account.receive_message(f"From: jörg@example.org\r\n\r\n{QUESTION}".encode())
    await approve_draft(client, await get_thread_draft(client, message.thread_id))

    await jobs.run_for(seconds=5)

    [delivery] = account.mailbox.deliveries
    assert "jörg@example.org".encode() in delivery


@for_each_provider
async def test_internationalized_domain_is_sent_as_punycode(account, client, draft, jobs):
    await approve_draft(client, draft, to=["jan@Bücher.example"])

    await jobs.run_for(seconds=5)

    assert list_deliveries(account)[0]["To"] == "jan@xn--bcher-kva.example"


@pytest.mark.parametrize(
    ("subject", "expected"), [("Demo", "Re: Demo"), ("RE: Demo", "RE: Demo"), ("", "Re:")]
)
def test_reply_subject_has_one_prefix(subject, expected):
    assert build_reply_subject(subject) == expected


async def test_pasted_list_is_split_into_recipients_and_invalid_entries(client):
    text = '"Größer, Jan" <jan@example.org>; KIM@example.org\nlee@'

    response = await client.post("/recipients/parse", json={"text": text})

    assert response.json() == {
        "recipients": [
            {"name": "Größer, Jan", "address": "jan@example.org"},
            {"name": "", "address": "kim@example.org"},
        ],
        "invalidEntries": ["lee@"],
    }


def test_named_addresses_separated_by_spaces_are_all_recipients():
    parsed = parse_recipients("Jan Roth <jan@example.org> Kim Ito <kim@example.org>")

    assert [recipient.name for recipient in parsed.recipients] == ["Jan Roth", "Kim Ito"]


def test_addresses_separated_by_spaces_are_all_recipients():
    parsed = parse_recipients("jan@example.org kim@example.org\tlee@example.org")

    assert [recipient.address for recipient in parsed.recipients] == [
        "jan@example.org",
        "kim@example.org",
        "lee@example.org",
    ]


@pytest.mark.parametrize(
    "text",
    [
        "jan@example.org Kim Ito <kim@example.org>",
        "jan@example.org (Jan) kim@example.org (Kim)",
        "Jan <jan@example.org>Kim <kim@example.org>",
        "jan@example.org <jan@example.org> 'kim@example.org' <kim@example.org>",
        'Jan (jan@old.example) <jan@example.org> "Kim <kim@old.example>" <kim@example.org>',
    ],
)
def test_unseparated_entries_of_mixed_forms_are_all_recipients(text):
    parsed = parse_recipients(text)

    addresses = [recipient.address for recipient in parsed.recipients]
    assert (addresses, parsed.invalid_entries) == (["jan@example.org", "kim@example.org"], [])


async def test_invisible_marks_around_a_pasted_address_are_ignored(client):
    response = await client.post("/recipients/parse", json={"text": "\u202ajan@example.org\u202c"})

    assert list_addresses(response.json()["recipients"]) == ["jan@example.org"]
