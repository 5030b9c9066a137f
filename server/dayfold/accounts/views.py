from uuid import UUID

from dayfold.accounts.access import PauseReason, get_account, get_pause_reasons, list_accounts
from dayfold.accounts.models import AccountStatus, MailAccount
from dayfold.accounts.schemas import AccountResponse, ImportProgress
from dayfold.context import Context
from dayfold.users.models import User


async def list_account_responses(context: Context, user: User) -> list[AccountResponse]:
    accounts = await list_accounts(context, user.id)
    pause_reasons = await get_pause_reasons(context, user, accounts)
    return [_build_response(account, pause_reasons.get(account.id)) for account in accounts]


async def get_account_response(context: Context, user: User, account_id: UUID) -> AccountResponse:
    accounts = await list_accounts(context, user.id)
    pause_reasons = await get_pause_reasons(context, user, accounts)
    account = await get_account(context, user.id, account_id)
    return _build_response(account, pause_reasons.get(account_id))


def _build_response(account: MailAccount, pause_reason: PauseReason | None) -> AccountResponse:
    import_progress = ImportProgress(
        imported_count=account.imported_count,
        total_count=max(account.import_total_count, account.imported_count),
    )
    return AccountResponse(
        id=account.id,
        provider=account.provider,
        address=account.address,
        aliases=account.aliases,
        label=account.label,
        color_index=account.color_index,
        status=account.status,
        pause_reason=pause_reason,
        is_writable=account.status is AccountStatus.CONNECTED and pause_reason is None,
        last_sync_at=account.last_sync_at,
        import_progress=import_progress if account.import_completed_at is None else None,
    )
