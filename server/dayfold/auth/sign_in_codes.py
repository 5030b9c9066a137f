"""One-time codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from dayfold.auth.errors import ExpiredCodeError, IncorrectCodeError
from dayfold.auth.models import SignInCode
from dayfold.auth.templating import send_templated_mail
from dayfold.context import Context
from dayfold.rate_limits import RateLimit, enforce_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW_SECONDS = 3600


async def enforce_hourly_limit(context: Context, name: str, max_count: int, key: str) -> None:
    await enforce_rate_limit(context, RateLimit(name, max_count, RATE_LIMIT_WINDOW_SECONDS), key)


async def send_code(context: Context, email: str) -> None:
    """Send a new code to `email`, which invalidates the previous one."""
    max_count = context.settings.sign_in_limits.requests_per_address
    await enforce_hourly_limit(context, "sign_in_requests_per_address", max_count, email)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": _hash_code(context, email, code),
        "attempt_count": 0,
        "expires_at": context.get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await context.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await context.commit()

    await send_templated_mail(
        context,
        "sign_in_code",
        recipient=email,
        subject=f"{code} is your Dayfold sign-in code",
        code=code,
        lifetime_minutes=str(CODE_LIFETIME_MINUTES),
    )


async def consume_code(context: Context, email: str, code: str) -> None:
    """Delete the code of `email` if it equals `code`; otherwise count the attempt and raise."""
    max_count = context.settings.sign_in_limits.attempts_per_address
    await enforce_hourly_limit(context, "sign_in_attempts_per_address", max_count, email)

    # The row lock of this update serializes concurrent attempts.
    expected_hash = await context.session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > context.get_now(),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    if expected_hash is None:
        raise ExpiredCodeError("email has no unexpired, unused code with attempts left")
    if not hmac.compare_digest(expected_hash, _hash_code(context, email, code)):
        # Raising rolls the transaction back, which would discard the attempt.
        await context.commit()
        raise IncorrectCodeError("code does not match the latest code sent to email")
    await context.session.execute(delete(SignInCode).where(SignInCode.email == email))


async def delete_expired_codes(context: Context) -> None:
    await context.session.execute(
        delete(SignInCode).where(SignInCode.expires_at <= context.get_now())
    )


def _hash_code(context: Context, email: str, code: str) -> str:
    # An unkeyed hash of six digits could be reversed by anyone who reads the table.
    key = context.settings.signing_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()
