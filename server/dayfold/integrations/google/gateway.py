import httpx2

from dayfold.integrations.calendar import CalendarClient
from dayfold.integrations.google.calendar import GoogleCalendarClient
from dayfold.integrations.google.errors import create_google_error, raise_for_retry_time
from dayfold.integrations.google.gmail_api import GmailApi
from dayfold.integrations.google.mailbox import GmailClient
from dayfold.integrations.google.settings import GoogleSettings
from dayfold.integrations.mailbox import MailboxClient
from dayfold.integrations.oauth import OAuthClient, OAuthConfig, OAuthTokens, TokenSource
from dayfold.integrations.provider_api import ApiEndpoint, ProviderApi, create_http_client
from dayfold.integrations.provider_errors import MissingScopesError
from dayfold.integrations.quota import QuotaCounter, Workload

REQUIRED_SCOPES = (
    "https://www.googleapis.com/auth/gmail.modify",
    "https://www.googleapis.com/auth/calendar.events",
    "https://www.googleapis.com/auth/calendar.calendarlist.readonly",
    "https://www.googleapis.com/auth/calendar.events.freebusy",
)
# A workload stops when all workloads together have spent its share, which reserves units to send.
QUOTA_PERCENT_BY_WORKLOAD = {Workload.IMPORT: 70, Workload.SYNC: 85, Workload.INTERACTIVE: 100}
MAX_CONCURRENCY_BY_WORKLOAD = {Workload.IMPORT: 3, Workload.SYNC: 3, Workload.INTERACTIVE: 1}


class GoogleGateway:
    """Implements `ProviderGateway`. The caller owns and closes `transport`."""

    def __init__(self, settings: GoogleSettings, transport: httpx2.AsyncBaseTransport) -> None:
        self._settings = settings
        self._http_client = create_http_client(transport, raise_for_retry_time)
        config = OAuthConfig(
            client_id=settings.client_id,
            client_secret=settings.client_secret.get_secret_value(),
            authorization_url=settings.authorization_url,
            token_url=settings.token_url,
            revocation_url=settings.revocation_url,
            scopes=("openid", "email", "profile", *REQUIRED_SCOPES),
            prompts=["consent", "select_account"],
            authorization_parameters={"access_type": "offline"},
        )
        self.oauth = OAuthClient(config, transport)

    def validate_scopes(self, tokens: OAuthTokens) -> list[str]:
        granted_scopes = (tokens.scope or "").split()
        if missing_scopes := [scope for scope in REQUIRED_SCOPES if scope not in granted_scopes]:
            raise MissingScopesError(f"The grant lacks {missing_scopes}")
        return granted_scopes

    def create_mailbox_client(
        self,
        token_source: TokenSource,
        quota_counter: QuotaCounter,
        workload: Workload,
        sync_cursor: str | None = None,
    ) -> MailboxClient:
        settings = self._settings
        api = ProviderApi(
            self._create_endpoint(f"{settings.gmail_url}/users/me"),
            token_source,
            MAX_CONCURRENCY_BY_WORKLOAD[workload],
        )
        upload_api = ProviderApi(
            self._create_endpoint(f"{settings.gmail_upload_url}/users/me"), token_source
        )
        quota_percent = QUOTA_PERCENT_BY_WORKLOAD[workload]
        max_units_per_minute = settings.gmail_quota_units_per_minute * quota_percent // 100
        return GmailClient(
            GmailApi(api, upload_api, quota_counter, max_units_per_minute),
            ProviderApi(self._create_endpoint(settings.userinfo_url), token_source),
        )

    def create_calendar_client(self, token_source: TokenSource) -> CalendarClient:
        endpoint = self._create_endpoint(self._settings.calendar_url)
        return GoogleCalendarClient(ProviderApi(endpoint, token_source))

    def _create_endpoint(self, base_url: str) -> ApiEndpoint:
        return ApiEndpoint(self._http_client, base_url, create_google_error)
