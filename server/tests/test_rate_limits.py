from uuid import UUID

import pytest

from dayfold.accounts.jobs import SYNC_RATE_LIMIT
from dayfold.accounts.router import AUTHORIZATION_RATE_LIMIT
from dayfold.drafts.style.router import STYLE_CHANGE_RATE_LIMIT
from dayfold.outbox.service import PROVIDER_WRITE_RATE_LIMIT
from dayfold.rate_limits import enforce_rate_limit
from dayfold.scheduling.search import SEARCH_RATE_LIMIT
from tests.support.api import get_error

RECORD_ID = UUID(int=1)


async def exhaust_limit(context, user, limit):
    for _ in range(limit.max_count):
        await enforce_rate_limit(context, limit, str(user.id))


@pytest.mark.parametrize(
    ("limit", "path"),
    [
        (AUTHORIZATION_RATE_LIMIT, "/accounts/authorizations"),
        (PROVIDER_WRITE_RATE_LIMIT, "/messages/archive"),
        (PROVIDER_WRITE_RATE_LIMIT, f"/drafts/{RECORD_ID}/approve"),
        (PROVIDER_WRITE_RATE_LIMIT, f"/proposals/{RECORD_ID}/accept"),
        (SEARCH_RATE_LIMIT, f"/events/{RECORD_ID}/reschedule-request"),
        (STYLE_CHANGE_RATE_LIMIT, "/style/samples"),
        (SYNC_RATE_LIMIT, "/sync"),
        (SYNC_RATE_LIMIT, f"/accounts/{RECORD_ID}/activate"),
    ],
)
async def test_route_that_spends_a_budget_is_limited(client, context, user, limit, path):
    await exhaust_limit(context, user, limit)

    response = await client.post(path, json={})

    assert get_error(response) == (429, "rate_limited")


async def test_refusal_names_the_rest_of_the_window(client, clock, context, user):
    await exhaust_limit(context, user, SYNC_RATE_LIMIT)
    clock.advance(seconds=20)

    response = await client.post("/sync")

    assert response.headers["Retry-After"] == "40"


async def test_limit_of_one_user_does_not_affect_another(context, sign_in, user):
    await exhaust_limit(context, user, SYNC_RATE_LIMIT)
    other_client = await sign_in("lee@example.org")

    response = await other_client.post("/sync")

    assert response.status_code == 204
