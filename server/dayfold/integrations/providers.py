from enum import StrEnum
from typing import Protocol

from dayfold.integrations.calendar import CalendarClient
from dayfold.integrations.mailbox import MailboxClient
from dayfold.integrations.oauth import OAuthClient, OAuthTokens, TokenSource
from dayfold.integrations.quota import QuotaCounter, Workload


class Provider(StrEnum):
    GMAIL = "gmail"
    OUTLOOK = "outlook"


class ProviderGateway(Protocol):
    @property
    def oauth(self) -> OAuthClient: ...

    def validate_scopes(self, tokens: OAuthTokens) -> list[str]:
        """Return the granted scopes, or raise `MissingScopesError`."""

    def create_mailbox_client(
        self,
        token_source: TokenSource,
        quota_counter: QuotaCounter,
        workload: Workload,
        sync_cursor: str | None = None,
    ) -> MailboxClient:
        """The account's `sync_cursor` saves the client from looking up what it already records."""

    def create_calendar_client(self, token_source: TokenSource) -> CalendarClient: ...
