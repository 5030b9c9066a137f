"""Plays a user through the real API routes, for the control API, seeding and tests."""

from dataclasses import dataclass
from uuid import UUID

import httpx2
import lxml.html

from dayfold.integrations.app_stores.protocol import Tier
from dayfold.integrations.providers import Provider
from dev.emulators.oauth.consent import Decision
from dev.settings import APP_RETURN_URL


@dataclass(frozen=True)
class ConsentResult:
    """The request that the browser makes after the consent page."""

    method: str
    redirect_uri: str
    parameters: dict[str, str]


async def grant_consent(
    emulator_client: httpx2.AsyncClient,
    authorization_url: str,
    address: str,
    decision: Decision = "allow",
) -> ConsentResult:
    form_data = {"address": address, "decision": decision}
    response = await emulator_client.post(authorization_url, data=form_data)
    if response.is_redirect:
        url = httpx2.URL(response.headers["Location"])
        return ConsentResult("GET", str(url.copy_with(query=None)), dict(url.params))
    (form,) = lxml.html.fromstring(response.raise_for_status().text).iter("form")
    parameters = {field.get("name", ""): field.get("value", "") for field in form.iter("input")}
    return ConsentResult("POST", form.get("action", ""), parameters)


async def connect_mailbox(
    api_client: httpx2.AsyncClient,
    emulator_client: httpx2.AsyncClient,
    provider: Provider,
    address: str,
    account_id: str | None = None,
) -> UUID:
    """Connect the mailbox at `address`, or reconnect `account_id`, and return the account's ID."""
    body = {"provider": provider, "returnUrl": APP_RETURN_URL, "accountId": account_id}
    response = await api_client.post("/accounts/authorizations", json=body)
    authorization_url = response.raise_for_status().json()["authorizationUrl"]

    consent = await grant_consent(emulator_client, authorization_url, address)
    redirect = await api_client.get(consent.redirect_uri, params=consent.parameters)
    code = httpx2.URL(redirect.headers["Location"]).params["code"]

    response = await api_client.post("/accounts", json={"code": code})
    return UUID(response.raise_for_status().json()["id"])


async def purchase_tier(api_client: httpx2.AsyncClient, tier: Tier) -> None:
    response = await api_client.get("/subscription")
    account_token = response.raise_for_status().json()["accountToken"]
    body = {"store": "fake", "receipt": f"fake:{tier}:year:{account_token}"}
    response = await api_client.post("/subscription/receipts", json=body)
    response.raise_for_status()
