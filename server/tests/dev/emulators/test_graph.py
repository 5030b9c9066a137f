import asyncio

from dev.emulators.faults import Faults
from dev.emulators.mailbox import Folder
from tests.support.messages import build_message

IMMUTABLE_ID_HEADERS = {"Prefer": 'IdType="ImmutableId"'}


async def test_move_invalidates_an_id_that_is_not_immutable(graph_client, outlook_mailbox):
    message = outlook_mailbox.add_message(build_message())
    (listed,) = (await graph_client.get("/mailFolders/inbox/messages")).json()["value"]
    outlook_mailbox.move_message(message.id, Folder.ARCHIVE)

    response = await graph_client.get(f"/messages/{listed['id']}")

    assert response.status_code == 404


async def test_delta_reports_a_moved_message_as_deleted(graph_client, outlook_mailbox):
    message = outlook_mailbox.add_message(build_message())
    baseline = (await graph_client.get("/mailFolders/inbox/messages/delta")).json()
    outlook_mailbox.move_message(message.id, Folder.ARCHIVE)

    response = await graph_client.get(baseline["@odata.deltaLink"], headers=IMMUTABLE_ID_HEADERS)

    assert response.json()["value"] == [{"id": message.id, "@removed": {"reason": "deleted"}}]


async def test_quota_throttles_the_fifth_concurrent_request(graph_client, emulators):
    emulators.set_faults(Faults(enforce_quotas=True, provider_latency_ms=20))

    responses = await asyncio.gather(*(graph_client.get("/mailFolders/inbox") for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 429]
