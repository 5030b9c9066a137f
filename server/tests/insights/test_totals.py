from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dayfold.insights.models import ActionType
from dayfold.insights.service import record_time_saved
from dayfold.teams.models import Team
from dayfold.users.models import Role
from dayfold.users.service import create_user


async def record_action(context, user, action_type, source_id=None):
    await record_time_saved(context, user.id, action_type, [source_id or uuid4()])
    await context.commit()


async def get_insights(client):
    return (await client.get("/insights")).json()


@pytest.fixture
async def member(context, user):
    team = Team(name="Northwind")
    context.session.add(team)
    created_member = await create_user(context, "lee@example.org")
    user.team_id, user.role = team.id, Role.OWNER
    created_member.team_id, created_member.role = team.id, Role.MEMBER
    await context.commit()
    return created_member


async def test_new_user_has_eight_empty_weeks(client):
    insights = await get_insights(client)

    assert [week["minutes"] for week in insights["weeks"]] == [0, 0, 0, 0, 0, 0, 0, 0]


@pytest.mark.parametrize(
    ("action_type", "expected_minutes"),
    [("triage", 0.5), ("draft", 4), ("schedule", 6), ("brief", 5)],
)
async def test_action_earns_its_fixed_minutes(context, user, client, action_type, expected_minutes):
    await record_action(context, user, ActionType(action_type))

    assert (await get_insights(client))["currentWeekMinutes"] == expected_minutes


async def test_repeated_action_earns_minutes_once(context, user, client):
    draft_id = uuid4()

    await record_action(context, user, ActionType.DRAFT, draft_id)
    await record_action(context, user, ActionType.DRAFT, draft_id)

    assert (await get_insights(client))["currentWeekMinutes"] == 4


async def test_breakdown_counts_each_action_type(context, user, client):
    for action_type in (ActionType.TRIAGE, ActionType.TRIAGE, ActionType.BRIEF):
        await record_action(context, user, action_type)

    breakdown = (await get_insights(client))["weeks"][-1]["breakdown"]

    counts = {total["actionType"]: total["actionCount"] for total in breakdown}
    assert counts == {"triage": 2, "draft": 0, "schedule": 0, "brief": 1}


@pytest.mark.parametrize(
    ("timezone", "last_minute_of_sunday"),
    [
        ("Pacific/Kiritimati", datetime(2027, 1, 17, 9, 59, tzinfo=UTC)),
        ("Pacific/Pago_Pago", datetime(2027, 1, 18, 10, 59, tzinfo=UTC)),
    ],
)
async def test_week_ends_at_local_midnight_on_sunday(
    context, user, client, clock, timezone, last_minute_of_sunday
):
    user.timezone = timezone
    clock.set_now(last_minute_of_sunday)
    await record_action(context, user, ActionType.DRAFT)
    clock.advance(minutes=1)
    await record_action(context, user, ActionType.BRIEF)

    weeks = (await get_insights(client))["weeks"][-2:]

    minutes_by_week = {week["weekStart"]: week["minutes"] for week in weeks}
    assert minutes_by_week == {"2027-01-11": 4, "2027-01-18": 5}


async def test_team_total_adds_only_members_minutes(context, user, member, client):
    outsider = await create_user(context, "kim@example.org")
    await record_action(context, user, ActionType.DRAFT)
    await record_action(context, member, ActionType.SCHEDULE)
    await record_action(context, outsider, ActionType.BRIEF)

    response = await client.get("/team/time-saved")

    assert response.json() == {"currentWeekMinutes": 10}


async def test_member_cannot_read_the_team_total(member, sign_in):
    member_client = await sign_in(member.email)

    response = await member_client.get("/team/time-saved")

    assert response.status_code == 403
