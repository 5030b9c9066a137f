"""Sets up the test user through the API. An interrupted run can be repeated."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

import httpx2

from dayfold.context import Runtime
from dayfold.integrations.app_stores.protocol import Tier
from dayfold.integrations.providers import Provider
from dev import user_flows
from dev.emulators.control.users import find_account
from dev.sample_data.definitions import Person, load_people
from dev.sample_data.history import has_history, write_history
from dev.sample_data.mailboxes import TEST_USER
from dev.sample_data.timeline import HOLIDAY_REGION, ZONE

PERSONAL_ADDRESS = "alex.morgan@postbox.example"
TEAM_NAME = "Northwind"
FOCUS_GOAL_HOURS = 3


@dataclass(frozen=True)
class Seeder:
    runtime: Runtime
    emulator_client: httpx2.AsyncClient
    # Returns an API client with a session for the given address.
    sign_in: Callable[[str], Awaitable[httpx2.AsyncClient]]
    wait_for_jobs: Callable[[], Awaitable[None]]

    async def seed_test_user(self) -> None:
        """Do nothing if the history exists: it is written last, so it marks a complete run."""
        async with self.runtime.open_context() as context:
            if await has_history(context, TEST_USER.address):
                return
        client = await self._create_user(TEST_USER)
        await user_flows.purchase_tier(client, Tier.WORKLIFE)
        await _set_preferences(client)
        await self._connect_account(client, Provider.GMAIL, TEST_USER.address, "Work")
        await self._connect_account(client, Provider.OUTLOOK, PERSONAL_ADDRESS, "Personal")
        await self._create_team(client)
        await self.wait_for_jobs()
        await _switch_drafts_to_reply_all(client)
        await call_api(client, "POST", "/brief")
        async with self.runtime.open_context() as context:
            await write_history(context)

    async def _create_user(self, person: Person) -> httpx2.AsyncClient:
        client = await self.sign_in(person.address)
        profile = {"name": person.name, "timezone": ZONE.key, "holidayRegion": HOLIDAY_REGION}
        await call_api(client, "PATCH", "/me", profile)
        return client

    async def _connect_account(
        self, client: httpx2.AsyncClient, provider: Provider, address: str, label: str
    ) -> None:
        """The emulators' consent page fills the new mailbox with the sample data."""
        account = await find_account(client, address)
        account_id = await user_flows.connect_mailbox(
            client, self.emulator_client, provider, address, account["id"] if account else None
        )
        await call_api(client, "PATCH", f"/accounts/{account_id}", {"label": label})

    async def _create_team(self, owner_client: httpx2.AsyncClient) -> None:
        if (await call_api(owner_client, "GET", "/team")).json()["team"]:
            return
        member, invitee = load_people()["jonas"], load_people()["lee"]
        await call_api(owner_client, "POST", "/team", {"name": TEAM_NAME})
        for person in (member, invitee):
            await call_api(owner_client, "POST", "/team/invitations", {"email": person.address})
        await _accept_invitation(await self._create_user(member))


async def _set_preferences(client: httpx2.AsyncClient) -> None:
    sender_rule = {"pattern": load_people()["priya"].address, "kind": "high"}
    await call_api(client, "POST", "/sender-rules", sender_rule)
    agents = {"focusProtector": {"config": {"weeklyGoalHours": FOCUS_GOAL_HOURS}}}
    await call_api(client, "PATCH", "/agents", agents)


async def _switch_drafts_to_reply_all(client: httpx2.AsyncClient) -> None:
    """A generated draft addresses only the sender, so none has Cc until the user switches it."""
    for row in (await call_api(client, "GET", "/messages")).json()["items"]:
        draft = row["draft"]
        if draft and (recipients := draft["replyOptions"]["replyAll"]):
            body = {"body": draft["body"], **recipients}
            await call_api(client, "PUT", f"/drafts/{draft['id']}", body)


async def _accept_invitation(client: httpx2.AsyncClient) -> None:
    invitation = (await call_api(client, "GET", "/team")).json()["receivedInvitations"][0]
    body = {"policies": invitation["policies"]}
    await call_api(client, "POST", f"/invitations/{invitation['id']}/accept", body)


async def call_api(
    client: httpx2.AsyncClient, method: str, path: str, body: dict[str, Any] | None = None
) -> httpx2.Response:
    response = await client.request(method, path, json=body)
    return response.raise_for_status()
