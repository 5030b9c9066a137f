import pytest

from dayfold.users.service import create_user
from tests.support.generated_rows import insert_row_in_every_table
from tests.support.teams import create_team

FERNET_TOKEN_PREFIX = "gAAAAA"


@pytest.fixture
async def export_url(client):
    return (await client.post("/exports")).json()["url"]


async def test_link_downloads_a_json_attachment_without_a_session(anonymous_client, export_url):
    response = await anonymous_client.get(export_url)

    expected_disposition = 'attachment; filename="dayfold-2027-01-12.json"'
    assert response.headers["Content-Disposition"] == expected_disposition
    assert [row["email"] for row in response.json()["users"]] == ["mia@example.com"]


async def test_export_has_rows_from_every_table(client, user, context, export_url):
    await insert_row_in_every_table(context, user)
    await create_team(client)

    export = (await client.get(export_url)).json()

    assert [name for name, rows in export.items() if not rows] == []


async def test_export_keeps_text_unchanged(client, user, context, export_url):
    content = {"text": 'Grüße, "Mia"\n日本語 \\ ]}', "html": "<p>Hi</p>"}
    await insert_row_in_every_table(context, user, messages=content)

    (message,) = (await client.get(export_url)).json()["messages"]

    assert {"text": message["text"], "html": message["html"]} == content


async def test_export_joins_several_row_batches(client, sign_in, user, export_url, monkeypatch):
    monkeypatch.setattr("dayfold.privacy.export.ROW_BATCH_SIZE", 2)
    for _ in range(4):
        await sign_in(user.email)

    export = (await client.get(export_url)).json()

    assert len(export["userSessions"]) == 5


async def test_export_holds_no_secrets(client, user, context, export_url):
    await insert_row_in_every_table(
        context,
        user,
        mail_accounts={"sync_cursor": "stored-secret"},
        sign_in_codes={"code_hash": "stored-secret"},
        subscriptions={"purchase_id": "stored-secret"},
    )

    response = await client.get(export_url)

    assert "stored-secret" not in response.text
    assert FERNET_TOKEN_PREFIX not in response.text


async def test_export_holds_no_rows_of_another_user(client, context, export_url):
    await insert_row_in_every_table(context, await create_user(context, "lee@example.org"))

    export = (await client.get(export_url)).json()

    nonempty_keys = {name for name, rows in export.items() if rows}
    assert nonempty_keys == {"exportedAt", "users", "userSessions"}


async def test_link_expires_after_five_minutes(anonymous_client, export_url, clock):
    clock.advance(minutes=5)

    response = await anonymous_client.get(export_url)

    assert response.status_code == 401


async def test_link_stops_working_at_sign_out(client, anonymous_client, export_url):
    await client.post("/auth/sign-out")

    response = await anonymous_client.get(export_url)

    assert response.status_code == 401
