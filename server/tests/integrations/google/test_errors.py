from unittest.mock import AsyncMock

import httpx2
import pytest

from dayfold.accounts.token_exchange import InitialTokenSource
from dayfold.integrations.google.gateway import GoogleGateway
from dayfold.integrations.google.settings import GoogleSettings
from dayfold.integrations.oauth import OAuthTokens
from dayfold.integrations.provider_errors import TransientProviderError
from dayfold.integrations.quota import Workload


def create_mailbox_client(response):
    settings = GoogleSettings(client_id="dayfold", client_secret="secret")
    gateway = GoogleGateway(settings, httpx2.MockTransport(lambda request: response))
    token_source = InitialTokenSource(OAuthTokens(access_token="token", expires_in=3600))
    return gateway.create_mailbox_client(token_source, AsyncMock(), Workload.SYNC)


async def test_retry_time_in_a_rate_limit_message_becomes_the_delay():
    error = {"message": "User-rate limit exceeded.  Retry after 2027-01-12T08:15:00.000Z"}
    headers = {"Date": "Tue, 12 Jan 2027 08:00:00 GMT"}
    mailbox = create_mailbox_client(httpx2.Response(429, json={"error": error}, headers=headers))

    with pytest.raises(TransientProviderError) as raised:
        await mailbox.fetch_message("1")

    assert raised.value.retry_after_seconds == 900
