import asyncio

import pytest

from dayfold.accounts.connections import open_mailbox
from dayfold.integrations.provider_errors import TransientProviderError
from dayfold.integrations.providers import Provider
from dayfold.integrations.quota import Workload
from dev.emulators.faults import Failure, Faults
from tests.support.messages import build_message


@pytest.fixture
def message_id(mailbox):
    return mailbox.add_message(build_message()).id


@pytest.mark.parametrize(
    "kind", ["rate_limit", "quota_exceeded", "server_error", "precondition_failed", "timeout"]
)
async def test_temporary_failure_is_transient(mail_client, emulators, message_id, kind):
    emulators.add_failure(Failure(operation="mail", kind=kind))

    with pytest.raises(TransientProviderError):
        await mail_client.fetch_message(message_id)


async def test_queued_requests_inherit_retry_after_without_being_sent(
    mail_client, emulators, message_id
):
    emulators.add_failure(Failure(operation="mail", kind="rate_limit", retry_after_seconds=30))
    emulators.provider_requests.clear()

    errors = await asyncio.gather(
        *(mail_client.fetch_message(message_id) for _ in range(3)), return_exceptions=True
    )

    assert [error.retry_after_seconds for error in errors] == [30, 30, 30]
    assert len(emulators.provider_requests) == 1


@pytest.mark.parametrize("workload", [Workload.IMPORT, Workload.SYNC])
@pytest.mark.parametrize(("provider", "limit"), [(Provider.GMAIL, 5), (Provider.OUTLOOK, 4)])
async def test_background_workload_leaves_two_concurrent_requests_unused(
    context, connection, emulators, message_id, limit, workload
):
    emulators.set_faults(Faults(provider_latency_ms=10))

    async with open_mailbox(context, connection.account, workload) as client:
        await asyncio.gather(*(client.fetch_message(message_id) for _ in range(12)))

    assert emulators.quota_meters["mia@example.com"].peak_request_count <= limit - 2
