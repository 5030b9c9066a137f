from tests.support.home import URGENT_QUESTION, list_items
from tests.support.messages import build_message


async def test_alias_added_after_connecting_becomes_the_from_address(client, gmail, jobs):
    gmail.mailbox.aliases.append("sales@example.com")

    await jobs.run_periodic("enqueue_alias_refreshes")
    await gmail.receive_message(build_message(to="sales@example.com", text=URGENT_QUESTION))

    [row] = await list_items(client)
    assert row["draft"]["fromAddress"] == "sales@example.com"
