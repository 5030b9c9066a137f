"""Recognizes replays of the app's queued actions."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Header
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from dayfold.context import Context
from dayfold.outbox.models import IdempotencyRecord

KEY_LIFETIME = timedelta(days=30)

IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")]


async def claim_idempotency_key(context: Context, user_id: UUID, key: str | None) -> bool:
    """Return False if a committed request already used `key`. A rollback releases the claim."""
    if key is None:
        return True
    claimed_key = await context.session.scalar(
        insert(IdempotencyRecord)
        .values(user_id=user_id, key=key, created_at=context.get_now())
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord.key)
    )
    return claimed_key is not None


async def delete_expired_idempotency_keys(context: Context) -> None:
    cutoff = context.get_now() - KEY_LIFETIME
    await context.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff)
    )
