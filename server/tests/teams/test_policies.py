import json

import pytest
from sqlalchemy import update

from dayfold.billing.models import Subscription
from dayfold.changes import get_change_channel
from tests.support.teams import get_membership, get_user_id

DEFAULT_POLICIES = {
    "autoSendAllowed": True,
    "providers": ["gmail", "outlook"],
    "retentionDays": 365,
}


async def test_user_without_a_team_has_the_default_policies(client):
    membership = await get_membership(client)

    assert membership == {"team": None, "policies": DEFAULT_POLICIES, "receivedInvitations": []}


async def test_update_changes_only_the_given_policies(owner, member):
    await owner.patch("/team/policies", json={"autoSendAllowed": False})
    await owner.patch("/team/policies", json={"providers": ["outlook"]})

    assert (await get_membership(member))["policies"] == {
        "autoSendAllowed": False,
        "providers": ["outlook"],
        "retentionDays": 365,
    }


@pytest.mark.parametrize("body", [{"providers": []}, {"retentionDays": 6}, {"retentionDays": 3651}])
async def test_out_of_range_policy_is_refused(owner, body):
    response = await owner.patch("/team/policies", json=body)

    assert response.status_code == 422


async def test_editing_policies_needs_the_admins_own_subscription(admin):
    response = await admin.patch("/team/policies", json={"retentionDays": 90})

    assert response.json()["code"] == "tier_limit_teams"


async def test_policies_stay_in_force_after_the_owners_subscription_lapses(owner, member, context):
    await owner.patch("/team/policies", json={"retentionDays": 90})

    await context.session.execute(update(Subscription).values(access_expires_at=None))
    await context.commit()

    assert (await owner.get("/subscription")).json()["tier"] == "none"
    assert (await get_membership(member))["policies"]["retentionDays"] == 90


async def test_leaving_restores_the_default_policies(owner, member):
    await owner.patch("/team/policies", json={"retentionDays": 90})

    await member.post("/team/leave")

    assert (await get_membership(member))["policies"] == DEFAULT_POLICIES


async def test_policy_change_is_published_to_members(owner, member, redis, settings):
    channel = get_change_channel(settings.redis_key_prefix, await get_user_id(member))
    async with redis.pubsub() as subscriber:
        await subscriber.subscribe(channel)
        await subscriber.get_message(timeout=5)

        await owner.patch("/team/policies", json={"autoSendAllowed": False})

        messages = [await subscriber.get_message(timeout=5) for _ in range(6)]
    topics = {json.loads(message["data"])["topic"] for message in messages}
    assert topics == {"team", "me", "accounts", "agents", "inbox", "drafts"}
