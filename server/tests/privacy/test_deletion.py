from dayfold.integrations.providers import Provider
from dayfold.users.service import create_user
from dev.emulators.faults import Failure
from tests.support.generated_rows import insert_row_in_every_table, read_all_rows
from tests.support.social_sign_in import sign_in_with_provider
from tests.support.teams import add_member, create_team, get_membership

ERASURE_SWEEP_NAME = "enqueue_pending_erasures"


def list_revoked_addresses(emulators):
    requests = emulators.provider_requests
    return [request.address for request in requests if request.operation == "revoke"]


async def list_nonempty_tables(context):
    return [name for name, rows in (await read_all_rows(context)).items() if rows]


async def test_no_row_of_a_deleted_user_remains(client, user, context, jobs):
    await insert_row_in_every_table(context, user)

    await client.delete("/account")
    await jobs.run_due()

    # The team only invited the user.
    assert await list_nonempty_tables(context) == ["teams"]


async def test_deletion_keeps_every_row_of_another_user(context, jobs, sign_in):
    await insert_row_in_every_table(context, await create_user(context, "lee@example.org"))
    expected_rows = await read_all_rows(context)
    client = await sign_in("mia@example.com")

    await client.delete("/account")
    await jobs.run_due()

    assert await read_all_rows(context) == expected_rows


async def test_every_session_ends_before_the_erasure_runs(client, sign_in, user):
    other_device = await sign_in(user.email)

    await client.delete("/account")

    assert (await client.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 401


async def test_signing_in_before_the_erasure_gives_a_lasting_empty_account(
    client, connect_mailbox, anonymous_client, emulators, jobs
):
    await connect_mailbox(Provider.GMAIL, "mia@example.com")
    await client.delete("/account")

    await anonymous_client.post("/auth/code", json={"email": "mia@example.com"})
    body = {"email": "mia@example.com", "code": emulators.get_sign_in_code("mia@example.com")}
    session = (await anonymous_client.post("/auth/verify", json=body)).json()
    await jobs.run_due()

    headers = {"Authorization": f"Bearer {session['token']}"}
    assert session["isNewUser"] is True
    assert (await anonymous_client.get("/accounts", headers=headers)).json()["items"] == []


async def test_deleted_member_leaves_the_team_at_once(client, sign_in):
    owner = await sign_in("kim@example.com")
    await create_team(owner)
    await add_member(owner, client)

    await client.delete("/account")

    assert (await get_membership(owner))["team"]["memberCount"] == 1


async def test_erasure_revokes_the_gmail_grant(client, connect_mailbox, emulators, jobs):
    await connect_mailbox(Provider.GMAIL, "mia@example.com")

    await client.delete("/account")
    await jobs.run_due()

    assert list_revoked_addresses(emulators) == ["mia@example.com"]


async def test_erasure_revokes_the_apple_token(client, grant_consent, emulators, jobs):
    await sign_in_with_provider(client, grant_consent, "apple", "mia@example.com")

    await client.delete("/account")
    await jobs.run_due()

    assert list_revoked_addresses(emulators) == ["mia@example.com"]


async def test_erasure_keeps_a_grant_that_the_new_account_uses(
    client, connect_mailbox, sign_in, emulators, jobs
):
    await connect_mailbox(Provider.GMAIL, "mia@example.com")
    await client.delete("/account")
    await connect_mailbox(Provider.GMAIL, "mia@example.com", await sign_in("mia@example.com"))

    await jobs.run_due()

    assert list_revoked_addresses(emulators) == []


async def test_failed_revocation_delays_only_the_erasure_of_tokens(
    client, user, connect_mailbox, emulators, jobs, context
):
    await connect_mailbox(Provider.GMAIL, "mia@example.com")
    await insert_row_in_every_table(context, user)
    emulators.add_failure(Failure(operation="revoke", kind="server_error"))

    await client.delete("/account")
    await jobs.run_due()

    rows = await read_all_rows(context)
    assert (len(rows["messages"]), len(rows["drafts"]), len(rows["oauth_grants"])) == (0, 0, 2)


async def test_erasure_stops_waiting_for_revocation_after_a_day(
    client, connect_mailbox, emulators, jobs, context, clock
):
    await connect_mailbox(Provider.GMAIL, "mia@example.com")
    emulators.add_failure(Failure(operation="revoke", kind="server_error"))
    await client.delete("/account")
    await jobs.run_due()
    clock.advance(days=1)

    await jobs.run_periodic(ERASURE_SWEEP_NAME)

    assert await list_nonempty_tables(context) == []


async def test_sweep_recovers_a_lost_erasure_job(client, jobs, context):
    await client.delete("/account")
    jobs.clear()

    await jobs.run_periodic(ERASURE_SWEEP_NAME)

    assert await list_nonempty_tables(context) == []
