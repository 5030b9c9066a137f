"""Failures of Google and Microsoft calls. Messages hold no mail content and no tokens."""


class ProviderError(Exception):
    """The provider refused a request. Unless a subclass says otherwise, a retry fails again."""


class TransientProviderError(ProviderError):
    """A timeout, network failure, throttling or server error. The call can be retried."""

    def __init__(self, message: str, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ProviderResponseError(TransientProviderError):
    """A timeout, 5xx or unreadable response: the provider may have performed the request."""


class ProviderConfigurationError(TransientProviderError):
    """The provider rejected this server's OAuth client. It lasts until the operator fixes it."""


class TokenRejectedError(TransientProviderError):
    """The API refused a token that was just refreshed, so the grant itself is still valid."""


class PreconditionFailedError(TransientProviderError):
    """An etag is stale. Both providers also report this sporadically for requests without one."""


class AccessDeniedError(ProviderError):
    """Graph returns 403 for some purged items too, so it does not prove a missing scope."""


class ProviderAuthorizationError(ProviderError):
    """The grant is permanently unusable, so the user must connect the account again."""


class MissingScopesError(ProviderAuthorizationError):
    """The grant lacks a required scope."""


class MailboxUnavailableError(ProviderAuthorizationError):
    """The provider account has no mailbox that the API can reach."""


class CalendarUnavailableError(ProviderError):
    """The provider account has mail but no calendar service."""


class ConsentDeniedError(ProviderError):
    """The user declined on the consent screen."""


class AdminApprovalRequiredError(ProviderError):
    """The user's organization requires an administrator to approve the OAuth client."""


class ProviderNotFoundError(ProviderError):
    """The message, thread, draft or event no longer exists."""


class SyncCursorExpiredError(ProviderError):
    """The provider no longer has the changes since the sync cursor."""


class AmbiguousSendError(ProviderError):
    """The message may have been sent. Call `MailboxClient.inspect_send` before anything else."""


class MessageTooLargeError(ProviderError):
    """A message or one of its attachments exceeds a size limit."""


class DuplicateEventError(ProviderError):
    """An event with the same idempotency key exists."""

    def __init__(self, message: str, existing_event_id: str | None = None) -> None:
        super().__init__(message)
        self.existing_event_id = existing_event_id


class NotOrganizerError(ProviderError):
    """Only the organizer can move the event."""
