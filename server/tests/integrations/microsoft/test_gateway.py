from datetime import UTC, datetime

import httpx2
import pytest

from dayfold.accounts.token_exchange import InitialTokenSource
from dayfold.integrations.calendar import TimeRange
from dayfold.integrations.microsoft.gateway import MicrosoftGateway
from dayfold.integrations.microsoft.settings import MicrosoftSettings
from dayfold.integrations.oauth import OAuthTokens
from dayfold.integrations.provider_errors import ProviderError, TransientProviderError

TOKENS = OAuthTokens(access_token="token", expires_in=3600)
WINDOW = TimeRange(datetime(2027, 7, 1, tzinfo=UTC), datetime(2027, 8, 1, tzinfo=UTC))


def create_gateway(handle_request):
    settings = MicrosoftSettings(client_id="dayfold", client_secret="secret")
    return MicrosoftGateway(settings, httpx2.MockTransport(handle_request))


async def list_events(gateway):
    return await gateway.create_calendar_client(InitialTokenSource(TOKENS)).list_events(WINDOW)


def test_scopes_match_despite_case_encoding_and_resource_prefix():
    scope = "user.read%20https%3A%2F%2Fgraph.microsoft.com%2FMail.ReadWrite Mail.Send"
    tokens = TOKENS.model_copy(update={"scope": f"{scope} Calendars.ReadWrite"})

    scopes = create_gateway(None).validate_scopes(tokens)

    assert scopes == ["user.read", "Mail.ReadWrite", "Mail.Send", "Calendars.ReadWrite"]


async def test_next_link_to_another_host_is_not_followed():
    page = {"value": [], "@odata.nextLink": "https://other.example/v1.0/me/calendars"}
    gateway = create_gateway(lambda request: httpx2.Response(200, json=page))

    with pytest.raises(ProviderError, match="outside base_url"):
        await list_events(gateway)


async def test_malformed_response_is_transient_and_not_quoted():
    gateway = create_gateway(lambda request: httpx2.Response(200, json={"value": "CANARY"}))

    with pytest.raises(TransientProviderError) as error:
        await list_events(gateway)

    assert str(error.value) == "The response is not a valid Page[Calendar]"


async def test_cookies_do_not_pass_between_accounts():
    cookies = []

    def handle_request(request):
        cookies.append(request.headers.get("Cookie"))
        return httpx2.Response(200, json={"value": []}, headers={"Set-Cookie": "session=1"})

    gateway = create_gateway(handle_request)

    await list_events(gateway)
    await list_events(gateway)

    assert cookies == [None, None]
