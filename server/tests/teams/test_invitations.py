import pytest

from tests.support.teams import accept_invitation, create_team, get_membership, invite_user


async def test_invitation_is_mailed_to_the_normalized_address(owner, emulators):
    await owner.post("/team/invitations", json={"email": " Lee@Example.org "})

    mail = emulators.smtp_messages[-1]
    assert mail["To"] == "lee@example.org"
    assert mail["Subject"] == "You’re invited to join Northwind on Dayfold"


async def test_team_name_is_escaped_in_the_html_mail(owner, emulators):
    await owner.patch("/team", json={"name": "<b>R&D</b> $code"})

    await owner.post("/team/invitations", json={"email": "lee@example.org"})

    html = emulators.smtp_messages[-1].get_body(["html"]).get_content()
    assert "Join &lt;b&gt;R&amp;D&lt;/b&gt; $code" in html


async def test_invitee_sees_the_policies_without_being_bound_by_them(owner, invitee):
    await owner.patch("/team/policies", json={"retentionDays": 90})

    invitation = await invite_user(owner, invitee)

    assert invitation["policies"]["retentionDays"] == 90
    assert (await get_membership(invitee))["policies"]["retentionDays"] == 365


async def test_accepting_replaces_the_invitation_with_a_membership(owner, invitee):
    await accept_invitation(invitee, await invite_user(owner, invitee))

    membership = await get_membership(invitee)
    assert (membership["team"]["role"], membership["receivedInvitations"]) == ("member", [])


async def test_accepting_is_refused_when_the_policies_changed(owner, invitee):
    invitation = await invite_user(owner, invitee)
    await owner.patch("/team/policies", json={"retentionDays": 7})

    response = await accept_invitation(invitee, invitation)

    assert response.json()["code"] == "team_policies_changed"


async def test_member_of_another_team_cannot_accept(owner, invitee):
    await create_team(invitee)

    response = await accept_invitation(invitee, await invite_user(owner, invitee))

    assert response.json()["code"] == "already_in_team"


async def test_declining_removes_the_invitation(owner, invitee):
    invitation = await invite_user(owner, invitee)

    await invitee.post(f"/invitations/{invitation['id']}/decline")

    team = (await get_membership(owner))["team"]
    assert (team["memberCount"], team["invitations"]) == (1, [])


async def test_revoked_invitation_cannot_be_accepted(owner, invitee):
    invitation = await invite_user(owner, invitee)
    await owner.delete(f"/team/invitations/{invitation['id']}")

    response = await accept_invitation(invitee, invitation)

    assert response.status_code == 404


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(13, 204), (14, 404)])
async def test_invitation_expires_after_14_days(
    owner, invitee, clock, elapsed_days, expected_status
):
    invitation = await invite_user(owner, invitee)
    clock.advance(days=elapsed_days)

    response = await accept_invitation(invitee, invitation)

    assert response.status_code == expected_status


async def test_inviting_again_renews_the_invitation(owner, invitee, clock):
    await invite_user(owner, invitee)
    clock.advance(days=1)

    await invite_user(owner, invitee)

    invitations = (await get_membership(owner))["team"]["invitations"]
    assert [invitation["expiresAt"] for invitation in invitations] == ["2027-01-27T08:00:00Z"]


async def test_member_cannot_be_invited(owner, member):
    response = await owner.post("/team/invitations", json={"email": "Jonas@example.com"})

    assert response.json()["code"] == "already_team_member"


async def test_pending_invitations_count_towards_the_team_size(owner, invitee, monkeypatch):
    monkeypatch.setattr("dayfold.teams.invitations.MAX_TEAM_SIZE", 2)
    await invite_user(owner, invitee)

    response = await owner.post("/team/invitations", json={"email": "kim@example.com"})

    assert response.json()["code"] == "team_full"
