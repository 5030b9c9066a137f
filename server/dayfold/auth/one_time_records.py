"""Short-lived, encrypted records in Redis that a random token retrieves once."""

import secrets
from datetime import timedelta
from hashlib import sha256
from typing import TypeVar

from pydantic import BaseModel

from dayfold.auth.errors import AuthorizationExpiredError
from dayfold.context import Context
from dayfold.encryption import decrypt_text, encrypt_text

OneTimeRecord = TypeVar("OneTimeRecord", bound=BaseModel)


def generate_token() -> str:
    return secrets.token_urlsafe(32)


async def store_record(
    context: Context, token: str, record: BaseModel, lifetime: timedelta
) -> None:
    ciphertext = encrypt_text(context.settings, record.model_dump_json())
    await context.redis.set(_build_key(context, type(record), token), ciphertext, ex=lifetime)


async def pop_record(
    context: Context, token: str, record_type: type[OneTimeRecord]
) -> OneTimeRecord:
    ciphertext = await context.redis.getdel(_build_key(context, record_type, token))
    if ciphertext is None:
        raise AuthorizationExpiredError(f"The {record_type.__name__} is unknown, used or expired")
    return record_type.model_validate_json(decrypt_text(context.settings, str(ciphertext)))


def _build_key(context: Context, record_type: type[BaseModel], token: str) -> str:
    token_digest = sha256(token.encode()).hexdigest()
    return f"{context.settings.redis_key_prefix}once:{record_type.__name__}:{token_digest}"
