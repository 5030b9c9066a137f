class AiError(Exception):
    """A completion failed. The message never contains request or response content."""


class AiUnavailableError(AiError):
    """The service is unreachable or refused the request."""


class AiRateLimitError(AiError):
    """The shared request limit or the service's own limit is exhausted."""

    def __init__(self, retry_after_seconds: float) -> None:
        super().__init__(f"AI rate limit exceeded, retry_after_seconds={retry_after_seconds:.1f}")
        self.retry_after_seconds = retry_after_seconds


class AiInvalidAnswerError(AiError):
    """The answer is truncated or does not match the task's schema."""


class AiContentFilterError(AiError):
    """The service's content filter blocked the prompt or the answer; a retry fails too."""


class AiResidencyError(ValueError):
    """The configured endpoint is not known to be EU-resident."""
