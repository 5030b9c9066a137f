import pytest

from dev.user_flows import purchase_tier
from tests.support.api import get_error
from tests.support.teams import assign_team_policies

AUTO_SEND_UPDATE = {"drafting": {"config": {"autoSend": True}}}


async def get_agent(client, key):
    return (await client.get("/agents")).json()[key]


async def test_auto_send_is_off_by_default(client):
    assert (await get_agent(client, "drafting"))["config"]["autoSend"] is False


async def test_user_without_a_team_can_enable_auto_send(client):
    await client.patch("/agents", json=AUTO_SEND_UPDATE)

    assert (await get_agent(client, "drafting"))["config"]["autoSend"] is True


async def test_team_policy_refuses_enabling_auto_send(context, user, client):
    await assign_team_policies(context, user, auto_send_allowed=False)

    response = await client.patch("/agents", json=AUTO_SEND_UPDATE)

    assert response.json()["code"] == "auto_send_forbidden"


async def test_team_policy_overrides_auto_send_enabled_earlier(context, user, client):
    await client.patch("/agents", json=AUTO_SEND_UPDATE)

    await assign_team_policies(context, user, auto_send_allowed=False)

    assert (await get_agent(client, "drafting"))["config"]["autoSend"] is False


async def test_disabling_an_agent_keeps_its_config(client):
    await client.patch("/agents", json={"triage": {"config": {"priorities": "Invoices"}}})

    await client.patch("/agents", json={"triage": {"enabled": False}})

    assert (await get_agent(client, "triage"))["config"] == {"priorities": "Invoices"}


async def test_config_update_keeps_the_omitted_fields(client):
    await client.patch("/agents", json={"drafting": {"config": {"signature": "Mia"}}})

    await client.patch("/agents", json=AUTO_SEND_UPDATE)

    assert (await get_agent(client, "drafting"))["config"]["signature"] == "Mia"


async def test_focus_end_before_the_stored_start_is_refused(client):
    await purchase_tier(client, "worklife")
    afternoon = {"focusStart": "14:00", "focusEnd": "17:00"}
    await client.patch("/agents", json={"focusProtector": {"config": afternoon}})

    update = {"focusProtector": {"config": {"focusEnd": "12:00"}}}
    response = await client.patch("/agents", json=update)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("key", ["scheduler", "focusProtector"])
async def test_scheduling_agent_is_disabled_on_the_free_tier(client, key):
    assert (await get_agent(client, key))["enabled"] is False


@pytest.mark.parametrize("key", ["scheduler", "focusProtector"])
async def test_enabling_a_scheduling_agent_on_the_free_tier_hits_the_tier_limit(client, key):
    response = await client.patch("/agents", json={key: {"enabled": True}})

    assert response.json()["code"] == "tier_limit_scheduling"


@pytest.mark.parametrize("config", [{"blockMinutes": 29}, {"blockMinutes": 241}])
async def test_invalid_focus_config_is_refused(client, config):
    response = await client.patch("/agents", json={"focusProtector": {"config": config}})

    assert response.status_code == 422
