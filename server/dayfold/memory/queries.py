from uuid import UUID

from sqlalchemy import Select, select

from dayfold.memory.models import MemoryItem, MemoryKind


def select_items(user_id: UUID, *kinds: MemoryKind) -> Select[MemoryItem]:
    return select(MemoryItem).where(
        MemoryItem.user_id == user_id, MemoryItem.kind.in_(kinds), ~MemoryItem.is_deleted
    )


def select_open_items(user_id: UUID, *kinds: MemoryKind) -> Select[MemoryItem]:
    return select_items(user_id, *kinds).where(MemoryItem.completed_at.is_(None))
