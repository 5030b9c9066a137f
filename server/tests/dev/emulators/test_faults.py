from dev.emulators.faults import Failure


async def test_failure_starts_after_skip_count_and_ends_after_count(gmail_client, emulators):
    emulators.add_failure(Failure(operation="mail", kind="server_error", skip_count=1, count=2))

    status_codes = [(await gmail_client.get("/profile")).status_code for _ in range(4)]

    assert status_codes == [200, 503, 503, 200]


async def test_failure_of_one_mailbox_does_not_affect_another(
    gmail_client, graph_client, emulators
):
    emulators.add_failure(Failure(operation="mail", kind="rate_limit"), address="mia@example.com")

    gmail_response = await gmail_client.get("/profile")
    graph_response = await graph_client.get("/mailFolders/inbox")

    assert (gmail_response.status_code, graph_response.status_code) == (429, 200)
