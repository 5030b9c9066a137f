from datetime import timedelta

import pytest

from tests.support.generated_rows import insert_row_in_every_table
from tests.support.teams import add_member, create_team, invite_user


@pytest.fixture
async def owner(sign_in):
    owner_client = await sign_in("kim@example.com")
    await create_team(owner_client)
    return owner_client


@pytest.fixture(autouse=True)
async def forty_day_old_rows(context, user, clock):
    await insert_row_in_every_table(
        context,
        user,
        clock.get_now() - timedelta(days=40),
        mail_accounts={"provider": "gmail"},
        agent_settings={"agent_key": "drafting", "config": {"auto_send": True}},
    )


async def test_invitee_sees_what_the_policies_would_do(owner, client):
    policies = {"retentionDays": 30, "providers": ["outlook"], "autoSendAllowed": False}
    await owner.patch("/team/policies", json=policies)
    invitation = await invite_user(owner, client)

    response = await client.get(f"/invitations/{invitation['id']}/effect")

    assert response.json() == {
        "purge": {
            "cutoff": "2026-12-13T08:00:00Z",
            "messageCount": 1,
            "draftCount": 1,
            "eventCount": 1,
            "briefCount": 1,
            "memoryItemCount": 1,
            "styleSampleCount": 1,
        },
        "pausedAccountAddresses": ["mia@example.com"],
        "disablesAutoSend": True,
    }


async def test_default_policies_have_no_effect(owner, client):
    invitation = await invite_user(owner, client)

    effect = (await client.get(f"/invitations/{invitation['id']}/effect")).json()

    assert effect["purge"]["messageCount"] == 0
    assert (effect["pausedAccountAddresses"], effect["disablesAutoSend"]) == ([], False)


@pytest.mark.parametrize(("retention_days", "expected_message_count"), [(30, 1), (90, 0)])
async def test_retention_preview_counts_the_records_older_than_the_period(
    client, retention_days, expected_message_count
):
    response = await client.get(f"/privacy/retention-preview?retentionDays={retention_days}")

    assert response.json()["messageCount"] == expected_message_count


async def test_retention_preview_does_not_count_a_members_records(owner, client):
    await add_member(owner, client)

    response = await owner.get("/privacy/retention-preview?retentionDays=30")

    assert response.json()["messageCount"] == 0
