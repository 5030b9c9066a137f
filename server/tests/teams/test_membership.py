import asyncio

import pytest

from dev.user_flows import purchase_tier
from tests.support.api import get_error
from tests.support.teams import get_membership, get_user_id

UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"


async def list_roles(client):
    members = (await get_membership(client))["team"]["members"]
    return [(member["email"], member["role"]) for member in members]


async def test_creating_a_team_needs_work_life_balance(client):
    await purchase_tier(client, "starter")

    response = await client.post("/team", json={"name": "Northwind"})

    assert get_error(response) == (403, "tier_limit_teams")


async def test_concurrent_requests_create_one_team(client):
    await purchase_tier(client, "worklife")

    responses = await asyncio.gather(*(client.post("/team", json={"name": "A"}) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 409, 409]


async def test_blank_name_is_refused(owner):
    response = await owner.patch("/team", json={"name": " \n "})

    assert response.status_code == 422


async def test_rename_collapses_whitespace(owner):
    await owner.patch("/team", json={"name": " Northwind\r\n Sales "})

    assert (await get_membership(owner))["team"]["name"] == "Northwind Sales"


async def test_admin_sees_the_members_by_role(admin, member):
    assert await list_roles(admin) == [
        ("mia@example.com", "owner"),
        ("kim@example.com", "admin"),
        ("jonas@example.com", "member"),
    ]


async def test_member_sees_only_the_member_count(owner, member):
    await owner.post("/team/invitations", json={"email": "lee@example.org"})

    team = (await get_membership(member))["team"]

    assert (team["memberCount"], team["members"], team["invitations"]) == (2, [], [])


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/team", {"name": "Renamed"}),
        ("PATCH", "/team/policies", {"retentionDays": 7}),
        ("POST", "/team/invitations", {"email": "lee@example.org"}),
        ("DELETE", f"/team/invitations/{UNKNOWN_ID}", None),
        ("DELETE", f"/team/members/{UNKNOWN_ID}", None),
    ],
)
async def test_member_cannot_administer_the_team(member, method, path, body):
    response = await member.request(method, path, json=body)

    assert response.json()["code"] == "team_role_required"


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("DELETE", "/team", None),
        ("DELETE", "/team/members/{owner_id}", None),
        ("PATCH", "/team/members/{owner_id}", {"role": "member"}),
        ("POST", "/team/members/{admin_id}/ownership", None),
    ],
)
async def test_admin_cannot_act_as_the_owner(owner, admin, method, path, body):
    url = path.format(owner_id=await get_user_id(owner), admin_id=await get_user_id(admin))

    response = await admin.request(method, url, json=body)

    assert response.json()["code"] == "team_role_required"


async def test_removed_member_becomes_an_individual(admin, member):
    await admin.delete(f"/team/members/{await get_user_id(member)}")

    profile = (await member.get("/me")).json()
    assert (profile["teamId"], profile["role"]) == (None, "individual")


async def test_member_can_leave(owner, member):
    await member.post("/team/leave")

    assert await list_roles(owner) == [("mia@example.com", "owner")]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/team/leave", None),
        ("DELETE", "/team/members/{owner_id}", None),
        ("PATCH", "/team/members/{owner_id}", {"role": "member"}),
        ("DELETE", "/account", None),
    ],
)
async def test_team_is_never_left_without_an_owner(owner, user, method, path, body):
    response = await owner.request(method, path.format(owner_id=user.id), json=body)

    assert response.json()["code"] == "ownership_transfer_required"


async def test_transfer_makes_the_previous_owner_an_admin(owner, member):
    await owner.post(f"/team/members/{await get_user_id(member)}/ownership")

    assert await list_roles(owner) == [
        ("jonas@example.com", "owner"),
        ("mia@example.com", "admin"),
    ]


async def test_concurrent_transfers_leave_one_owner(owner, admin, member):
    member_ids = [await get_user_id(admin), await get_user_id(member)]

    await asyncio.gather(
        *(owner.post(f"/team/members/{member_id}/ownership") for member_id in member_ids)
    )

    assert [role for _, role in await list_roles(owner)].count("owner") == 1


async def test_dissolving_makes_every_member_an_individual(owner, member):
    await owner.delete("/team")

    roles = [(await client.get("/me")).json()["role"] for client in (owner, member)]
    assert roles == ["individual", "individual"]
