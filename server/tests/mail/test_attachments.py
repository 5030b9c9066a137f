import pytest

from tests.support.messages import build_message


@pytest.fixture
async def message(gmail):
    files = {"Größe.pdf": b"%PDF-1.7", "page.html": b"<script>alert(1)</script>"}
    return await gmail.receive_message(build_message(attachments=files))


async def create_link(client, message, index):
    response = await client.post(f"/messages/{message.id}/attachments/{index}/link")
    return response.json()["url"]


async def test_link_opens_the_file_without_a_session(client, anonymous_client, message):
    response = await anonymous_client.get(await create_link(client, message, 0))

    assert response.content == b"%PDF-1.7"
    assert response.headers["content-disposition"] == "inline; filename*=UTF-8''Gr%C3%B6%C3%9Fe.pdf"


async def test_html_file_is_not_served_as_a_page(client, anonymous_client, message):
    response = await anonymous_client.get(await create_link(client, message, 1))

    assert response.headers["content-type"] == "application/octet-stream"


async def test_link_expires_after_five_minutes(client, anonymous_client, message, clock):
    url = await create_link(client, message, 0)

    clock.advance(minutes=5)

    assert (await anonymous_client.get(url)).status_code == 401


async def test_file_deleted_at_the_provider_is_not_found(client, gmail, message):
    url = await create_link(client, message, 0)

    gmail.mailbox.delete_message(message.provider_message_id)

    assert (await client.get(url)).json()["code"] == "attachment_not_found"
