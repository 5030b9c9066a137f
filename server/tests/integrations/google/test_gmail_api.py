from unittest.mock import AsyncMock

import httpx2
import pytest

from dayfold.accounts.token_exchange import InitialTokenSource
from dayfold.integrations.google import gmail_api
from dayfold.integrations.google.gateway import GoogleGateway
from dayfold.integrations.google.settings import GoogleSettings
from dayfold.integrations.mailbox import MailAddress, OutgoingMessage
from dayfold.integrations.oauth import OAuthTokens
from dayfold.integrations.provider_errors import MessageTooLargeError, TransientProviderError
from dayfold.integrations.quota import Workload

MIA = MailAddress("Mia", "mia@example.com")
FORWARD = OutgoingMessage(sender=MIA, to=[MIA], cc=[], subject="Fwd: Plan", body="See below.")


def create_mailbox_client(handle_request):
    settings = GoogleSettings(client_id="dayfold", client_secret="secret")
    gateway = GoogleGateway(settings, httpx2.MockTransport(handle_request))
    token_source = InitialTokenSource(OAuthTokens(access_token="token", expires_in=3600))
    return gateway.create_mailbox_client(token_source, AsyncMock(), Workload.INTERACTIVE)


@pytest.fixture
def request_urls():
    return []


@pytest.fixture
def mailbox(request_urls):
    def handle_request(request):
        request_urls.append(str(request.url))
        return httpx2.Response(200, json={"id": "r-1", "message": {"id": "1", "threadId": "1"}})

    return create_mailbox_client(handle_request)


async def test_forward_goes_through_the_upload_endpoint(mailbox, request_urls):
    await mailbox.create_draft(FORWARD)

    assert request_urls == [
        "https://gmail.googleapis.com/upload/gmail/v1/users/me/drafts?uploadType=media"
    ]


async def test_message_above_the_upload_limit_is_refused(mailbox, monkeypatch):
    monkeypatch.setattr(gmail_api, "MAX_UPLOAD_BYTES", 10)

    with pytest.raises(MessageTooLargeError):
        await mailbox.create_draft(FORWARD)


async def test_retry_time_in_a_rate_limit_message_becomes_the_delay():
    error = {"message": "User-rate limit exceeded.  Retry after 2027-01-12T08:15:00.000Z"}
    headers = {"Date": "Tue, 12 Jan 2027 08:00:00 GMT"}
    mailbox = create_mailbox_client(
        lambda request: httpx2.Response(429, json={"error": error}, headers=headers)
    )

    with pytest.raises(TransientProviderError) as raised:
        await mailbox.fetch_message("1")

    assert raised.value.retry_after_seconds == 900
