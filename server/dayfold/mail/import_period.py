"""How far back an account's mail is copied."""

from datetime import datetime, timedelta
from uuid import UUID

from dayfold.context import Context
from dayfold.teams.policies import get_retention_cutoff
from dayfold.users.service import get_user

IMPORT_PERIOD = timedelta(days=30)


async def get_import_start(context: Context, user_id: UUID, imported_at: datetime) -> datetime:
    """Return the earliest time that both an import at `imported_at` and retention cover."""
    user = await get_user(context, user_id)
    return max(imported_at - IMPORT_PERIOD, await get_retention_cutoff(context, user))
