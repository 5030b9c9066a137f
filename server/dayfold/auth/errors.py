from dayfold.errors import InvalidRequestError, NotFoundError, UnavailableError


class IncorrectCodeError(InvalidRequestError):
    code = "incorrect_code"


class ExpiredCodeError(InvalidRequestError):
    """The code expired, was used or has no attempts left, so the user must request another."""

    code = "expired_code"


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


class InvalidReturnUrlError(InvalidRequestError):
    code = "invalid_return_url"


class AuthorizationExpiredError(InvalidRequestError):
    code = "authorization_expired"


class IdentityProviderNotConfiguredError(NotFoundError):
    code = "identity_provider_not_configured"


class IdentityProviderUnavailableError(UnavailableError):
    code = "identity_provider_unavailable"


class SignInDeniedError(InvalidRequestError):
    code = "sign_in_denied"


class SignInFailedError(InvalidRequestError):
    code = "sign_in_failed"
