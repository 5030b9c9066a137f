"""Runs Schemathesis on openapi.json. SCHEMATHESIS_OPTIONS replaces the options of the short run."""

import asyncio
import os
import sys
from pathlib import Path

import pytest

from dayfold.integrations.app_stores.protocol import Tier
from dev.stack import SERVER_DIRECTORY
from dev.user_flows import purchase_tier
from tests.support.conversations import Conversation, list_commitments
from tests.support.home import URGENT_QUESTION, list_items
from tests.support.scheduling import LEE, add_event, get_day

SHORT_RUN_OPTIONS = "--seed=1 --phases=fuzzing --max-examples=10"


@pytest.fixture
async def config_variables(client, gmail):
    await purchase_tier(client, Tier.WORKLIFE)
    add_event(gmail, "14:00", "15:00", attendees=[LEE])
    conversation = Conversation(gmail)
    await conversation.send_message("I'll send you the price list by Friday.")
    await conversation.receive_message(URGENT_QUESTION, attachments={"order.pdf": b"%PDF"})
    [row] = await list_items(client)
    day = await get_day(client)
    return {
        "AUTHORIZATION": client.headers["Authorization"],
        "ACCOUNT_ID": row["accountId"],
        "COMMITMENT_ID": (await list_commitments(client))[0]["id"],
        "DRAFT_ID": row["draft"]["id"],
        "EVENT_ID": day["events"][0]["id"],
        "MESSAGE_ID": row["id"],
        "PROPOSAL_ID": day["proposals"][0]["id"],
        "THREAD_ID": row["threadId"],
    }


async def test_no_generated_request_causes_a_server_error(api_address, config_variables, tmp_path):
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "schemathesis.cli",
        f"--config-file={Path(__file__).with_name('schemathesis.toml')}",
        "run",
        SERVER_DIRECTORY / "openapi.json",
        f"--url=http://{api_address}",
        *os.environ.get("SCHEMATHESIS_OPTIONS", SHORT_RUN_OPTIONS).split(),
        cwd=tmp_path,
        env=os.environ | config_variables,
    )

    assert await process.wait() == 0
