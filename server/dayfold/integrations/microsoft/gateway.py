from urllib.parse import unquote

import httpx2

from dayfold.integrations.calendar import CalendarClient
from dayfold.integrations.mailbox import MailboxClient
from dayfold.integrations.microsoft.calendar import GraphCalendarClient
from dayfold.integrations.microsoft.delta import read_folder_locations
from dayfold.integrations.microsoft.drafts import DraftWriter
from dayfold.integrations.microsoft.errors import create_graph_error
from dayfold.integrations.microsoft.mailbox import GraphMailboxClient
from dayfold.integrations.microsoft.messages import MessageReader
from dayfold.integrations.microsoft.odata import build_prefer_header
from dayfold.integrations.microsoft.settings import MicrosoftSettings
from dayfold.integrations.oauth import OAuthClient, OAuthConfig, OAuthTokens, TokenSource
from dayfold.integrations.provider_api import ApiEndpoint, ProviderApi, create_http_client
from dayfold.integrations.provider_errors import MissingScopesError
from dayfold.integrations.quota import QuotaCounter, Workload

REQUIRED_SCOPES = ("User.Read", "Mail.ReadWrite", "Mail.Send", "Calendars.ReadWrite")
# Graph allows four concurrent requests per mailbox, across all workers. An import and a sync
# never overlap, so two remain for the calendar and a send.
MAX_CONCURRENCY_BY_WORKLOAD = {Workload.IMPORT: 2, Workload.SYNC: 2, Workload.INTERACTIVE: 1}


class MicrosoftGateway:
    """Implements `ProviderGateway`. The caller owns and closes `transport`."""

    def __init__(self, settings: MicrosoftSettings, transport: httpx2.AsyncBaseTransport) -> None:
        self._graph_url = settings.graph_url
        self._http_client = create_http_client(transport)
        config = OAuthConfig(
            client_id=settings.client_id,
            client_secret=settings.client_secret.get_secret_value(),
            authorization_url=settings.authorization_url,
            token_url=settings.token_url,
            scopes=("openid", "email", "profile", "offline_access", *REQUIRED_SCOPES),
            prompts=["select_account"],
        )
        self.oauth = OAuthClient(config, transport)

    def validate_scopes(self, tokens: OAuthTokens) -> list[str]:
        # An absent `scope` means that the requested scopes were granted (RFC 6749, section 5.1).
        if tokens.scope is None:
            return list(REQUIRED_SCOPES)
        granted_scopes = [scope.rpartition("/")[2] for scope in unquote(tokens.scope).split()]
        granted_keys = {scope.lower() for scope in granted_scopes}
        missing_scopes = [scope for scope in REQUIRED_SCOPES if scope.lower() not in granted_keys]
        if missing_scopes:
            raise MissingScopesError(f"The grant lacks {missing_scopes}")
        return granted_scopes

    def create_mailbox_client(
        self,
        token_source: TokenSource,
        quota_counter: QuotaCounter,
        workload: Workload,
        sync_cursor: str | None = None,
    ) -> MailboxClient:
        max_concurrency = MAX_CONCURRENCY_BY_WORKLOAD[workload]
        api = ProviderApi(self._create_endpoint(), token_source, max_concurrency)
        reader = MessageReader(api, read_folder_locations(sync_cursor) if sync_cursor else None)
        return GraphMailboxClient(api, reader, DraftWriter(api, self._http_client))

    def create_calendar_client(self, token_source: TokenSource) -> CalendarClient:
        endpoint = self._create_endpoint('outlook.timezone="UTC"')
        return GraphCalendarClient(ProviderApi(endpoint, token_source))

    def _create_endpoint(self, *preferences: str) -> ApiEndpoint:
        headers = build_prefer_header(*preferences)
        return ApiEndpoint(self._http_client, self._graph_url, create_graph_error, headers)
