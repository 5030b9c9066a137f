"""Access checks that are driven by the route table, so that they cover every new route."""

from collections import defaultdict
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from dayfold.mail.models import Attachment
from dayfold.routers import ROUTERS
from tests.support.generated_rows import insert_row_in_every_table
from tests.support.social_sign_in import RETURN_URL
from tests.support.teams import add_member, create_team, get_user_id

ROUTES = sorted(
    f"{method} {route.path_format}"
    for router in ROUTERS
    for route in iter_route_contexts(router.routes)
    for method in route.methods or []
    if method != "HEAD"
)
PUBLIC_ROUTES = [
    "GET /attachments",
    "GET /auth/providers",
    "GET /exports/download",
    "GET /health",
    "GET /oauth/callback",
    "GET /privacy",
    "POST /auth/code",
    "POST /auth/social/authorizations",
    "POST /auth/social/verify",
    "POST /auth/verify",
    "POST /oauth/callback",
    "POST /subscription/notifications/{store}",
]
ROUTES_WITH_AN_ID = [route for route in ROUTES if "_id}" in route]

ATTACHMENT = Attachment(
    index=0, filename="a.pdf", content_type="application/pdf", size_bytes=1, is_inline=False
)
DRAFT_BODY = {"body": "Yes", "to": [{"name": "", "address": "lee@example.org"}], "cc": []}
POLICIES = {"autoSendAllowed": True, "providers": ["gmail", "outlook"], "retentionDays": 365}
REQUEST_BODIES = {
    "PATCH /accounts/{account_id}": {"label": "Work"},
    "PATCH /team/members/{member_id}": {"role": "admin"},
    "POST /drafts/{draft_id}/approve": DRAFT_BODY,
    "POST /invitations/{invitation_id}/accept": {"policies": POLICIES},
    "PUT /drafts/{draft_id}": DRAFT_BODY,
    "PUT /threads/{thread_id}/snooze": {"until": "2027-01-13T08:00:00Z"},
}


async def call_route(client, route, path_parameters):
    method, path = route.split()
    body = REQUEST_BODIES.get(route, {})
    return await client.request(method, path.format_map(path_parameters), json=body)


@pytest.fixture
async def path_parameters(client, user, context, sign_in, clock):
    """The IDs of records that belong to `client`, by path parameter name."""
    row_ids = await insert_row_in_every_table(
        context,
        user,
        clock.get_now() + timedelta(days=1),
        drafts={"status": "edited"},
        memory_items={"kind": "commitment", "direction": "owed_by_user"},
        messages={"attachments": [ATTACHMENT]},
    )
    member = await sign_in("jonas@example.com")
    await create_team(client)
    await add_member(client, member)
    return {
        "account_id": row_ids["mail_accounts"],
        "brief_id": row_ids["briefs"],
        "commitment_id": row_ids["memory_items"],
        "draft_id": row_ids["drafts"],
        "event_id": row_ids["calendar_events"],
        "index": 0,
        "invitation_id": row_ids["team_invitations"],
        "item_id": row_ids["memory_items"],
        "member_id": await get_user_id(member),
        "message_id": row_ids["messages"],
        "proposal_id": row_ids["proposals"],
        "rule_id": row_ids["sender_rules"],
        "sample_id": row_ids["style_samples"],
        "thread_id": row_ids["threads"],
    }


@pytest.fixture
async def other_client(sign_in):
    """The owner of another team, so that no tier or role check refuses a request first."""
    client = await sign_in("lee@example.org")
    await create_team(client)
    return client


async def test_every_non_public_route_needs_a_session(anonymous_client):
    responses = {
        route: await call_route(anonymous_client, route, defaultdict(uuid4)) for route in ROUTES
    }

    assert [route for route in ROUTES if responses[route].status_code != 401] == PUBLIC_ROUTES


async def test_every_route_with_an_id_refuses_another_users(other_client, path_parameters):
    status_codes = {
        route: (await call_route(other_client, route, path_parameters)).status_code
        for route in ROUTES_WITH_AN_ID
    }

    assert status_codes == dict.fromkeys(ROUTES_WITH_AN_ID, 404)


async def test_another_users_id_in_a_request_body_is_refused(other_client, path_parameters):
    ids = {name: str(value) for name, value in path_parameters.items()}
    messages = {"messageIds": [ids["message_id"]], "isRead": True}
    account = {"accountId": ids["account_id"]}
    forward_origin = {"kind": "forward", "sourceMessageId": ids["message_id"]}
    proposal = {"date": "2027-01-13", "durationMinutes": 60}
    requests = [
        ("POST /messages/archive", messages),
        ("POST /messages/unarchive", messages),
        ("POST /messages/read-state", messages),
        (
            "POST /accounts/authorizations",
            {**account, "provider": "gmail", "returnUrl": RETURN_URL},
        ),
        ("POST /proposals", {**proposal, **account, "type": "protect"}),
        ("POST /proposals", {**proposal, "eventId": ids["event_id"], "type": "move"}),
        (f"PUT /drafts/{uuid4()}", {**DRAFT_BODY, "origin": {**account, "kind": "new"}}),
        (f"PUT /drafts/{uuid4()}", {**DRAFT_BODY, "origin": forward_origin}),
    ]

    responses = [await other_client.request(*route.split(), json=body) for route, body in requests]

    assert [response.status_code for response in responses] == [404] * len(requests)
