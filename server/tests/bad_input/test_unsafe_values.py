import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from dayfold.integrations.providers import Provider
from tests.support.drafts import list_deliveries
from tests.support.teams import create_team

HEADER_INJECTION = "Lee\r\nBcc: x@example.net"
MARKUP = "<img src=x onerror=alert(1)>"
EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]


@pytest.fixture(params=list(Provider))
async def account(request, connect_mailbox):
    return await connect_mailbox(request.param, "mia@example.com")


async def approve_new_message(account, **fields):
    origin = {"kind": "new", "accountId": str(account.account.id)}
    approval = {"body": "Hello", "to": ["lee@example.org"], "cc": [], "origin": origin}
    return await account.client.post(f"/drafts/{uuid4()}/approve", json=approval | fields)


async def test_nul_in_a_path_or_query_causes_no_server_error(client):
    expected = {
        "/attachments?token=a%00": 401,
        "/drafts/a%00": 422,
        "/exports/download?token=a%00": 401,
        "/messages?cursor=a%00": 422,
        "/oauth/callback?state=a%00&code=a%00": 410,
        "/people/a%00@example.org": 200,
        "/people/a%00@example.org/threads": 200,
        "/recipients/suggestions?q=a%00": 200,
        "/search?q=a%00": 200,
    }

    actual = {url: (await client.get(url)).status_code for url in expected}

    assert actual == expected


async def test_nul_in_a_body_is_removed(gmail):
    response = await approve_new_message(gmail, subject="Pl\x00an", body="Hel\x00lo")

    assert (response.json()["subject"], response.json()["body"]) == ("Plan", "Hello")


async def test_line_breaks_in_names_and_the_subject_add_no_header(account, client, jobs):
    await client.patch("/me", json={"name": HEADER_INJECTION})
    recipient = {"name": HEADER_INJECTION, "address": "lee@example.org"}

    await approve_new_message(account, subject=HEADER_INJECTION, to=[recipient])
    await jobs.run_for(seconds=5)

    [delivery] = list_deliveries(account)
    assert (delivery["Subject"], delivery["Bcc"]) == ("Lee Bcc: x@example.net", None)
    assert [address.addr_spec for address in delivery["To"].addresses] == ["lee@example.org"]


async def test_line_break_in_an_address_is_refused(gmail):
    response = await approve_new_message(gmail, to=["lee@example.org\r\nBcc: x@example.net"])

    assert response.json()["code"] == "invalid_recipient"


async def test_markup_in_a_subject_is_delivered_as_text(account, jobs):
    await approve_new_message(account, subject=MARKUP)

    await jobs.run_for(seconds=5)

    [delivery] = list_deliveries(account)
    assert (delivery["Subject"], delivery.get_content_type()) == (MARKUP, "text/plain")


async def test_markup_in_a_team_name_is_escaped_in_an_invitation(client, emulators):
    await create_team(client)
    await client.patch("/team", json={"name": MARKUP})

    await client.post("/team/invitations", json={"email": "kim@example.org", "role": "member"})

    html = emulators.smtp_messages[-1].get_body(("html",)).get_content()
    assert MARKUP not in html
    assert "&lt;img src=x" in html


@pytest.mark.parametrize("depth", [600, 100_000])
async def test_deeply_nested_json_is_refused(client, depth):
    content = f'{{"name": {"[" * depth}{"]" * depth}}}'

    response = await client.patch(
        "/me", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.is_client_error


@pytest.mark.parametrize("time", EXTREME_TIMES)
async def test_time_outside_the_storable_range_is_refused(client, gmail, time):
    cursor = urlsafe_b64encode(json.dumps({"time": time, "id": str(uuid4())}).encode()).decode()

    responses = [
        await approve_new_message(gmail, approvedAt=time),
        await client.post("/messages/archive-low-priority", json={"receivedUntil": time}),
        await client.get("/search", params={"q": "plan", "cursor": cursor}),
    ]

    assert [response.status_code for response in responses] == [422, 422, 422]
