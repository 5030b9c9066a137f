"""Builds teams through the API."""

from dev.user_flows import purchase_tier


async def fetch_user_id(client):
    return (await client.get("/me")).json()["id"]


async def fetch_membership(client):
    return (await client.get("/team")).json()


async def create_team(client, **policies):
    await purchase_tier(client, "worklife")
    (await client.post("/team", json={"name": "Northwind"})).raise_for_status()
    (await client.patch("/team/policies", json=policies)).raise_for_status()


async def invite_user(admin, invitee):
    """Return the invitation as `invitee` sees it."""
    email = (await invitee.get("/me")).json()["email"]
    (await admin.post("/team/invitations", json={"email": email})).raise_for_status()
    return (await fetch_membership(invitee))["receivedInvitations"][0]


async def accept_invitation(invitee, invitation):
    body = {"policies": invitation["policies"]}
    return await invitee.post(f"/invitations/{invitation['id']}/accept", json=body)


async def add_member(admin, invitee):
    (await accept_invitation(invitee, await invite_user(admin, invitee))).raise_for_status()
