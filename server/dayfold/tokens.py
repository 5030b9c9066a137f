"""Signed, expiring tokens for sessions and download links."""

from datetime import timedelta

import jwt

from dayfold.context import Context
from dayfold.errors import UnauthorizedError

SIGNING_ALGORITHM = "HS256"


def _load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.signing_key.get_secret_value(), SIGNING_ALGORITHM)


def sign_token(context: Context, purpose: str, subject: str, lifetime: timedelta) -> str:
    claims = {"aud": purpose, "sub": subject, "exp": context.get_now() + lifetime}
    return jwt.encode(claims, _load_signing_key(context), SIGNING_ALGORITHM)


def verify_token(context: Context, purpose: str, token: str) -> str:
    """Return the subject of `token`, or raise `UnauthorizedError`."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(context),
            algorithms=[SIGNING_ALGORITHM],
            audience=purpose,
            # PyJWT would compare `exp` with the system time instead of the injected clock.
            options={"verify_exp": False, "require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {purpose} token is invalid") from error
    if claims["exp"] <= context.get_now().timestamp():
        raise UnauthorizedError(f"The {purpose} token has expired")
    return str(claims["sub"])
