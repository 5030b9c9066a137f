"""Builds teams and their memberships."""

from dayfold.teams.models import Team, TeamPolicies
from dev.user_flows import purchase_tier


async def get_user_id(client):
    return (await client.get("/me")).json()["id"]


async def get_membership(client):
    return (await client.get("/team")).json()


async def create_team(client, **policies):
    await purchase_tier(client, "worklife")
    (await client.post("/team", json={"name": "Northwind"})).raise_for_status()
    (await client.patch("/team/policies", json=policies)).raise_for_status()


async def invite_user(admin, invitee):
    """Return the invitation as `invitee` sees it."""
    email = (await invitee.get("/me")).json()["email"]
    (await admin.post("/team/invitations", json={"email": email})).raise_for_status()
    return (await get_membership(invitee))["receivedInvitations"][0]


async def accept_invitation(invitee, invitation):
    body = {"policies": invitation["policies"]}
    return await invitee.post(f"/invitations/{invitation['id']}/accept", json=body)


async def add_member(admin, invitee):
    (await accept_invitation(invitee, await invite_user(admin, invitee))).raise_for_status()


async def assign_team_policies(context, user, **policies):
    """Put `user` in a team without the subscription that creating one needs."""
    team = Team(name="Northwind", policies=TeamPolicies(**policies))
    context.session.add(team)
    await context.session.flush()
    user.team_id = team.id
    await context.commit()
