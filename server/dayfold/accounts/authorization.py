"""Connecting and reconnecting an account through OAuth."""

from uuid import UUID

from dayfold.accounts.access import get_account, list_accounts, lock_account
from dayfold.accounts.connections import publish_account_change
from dayfold.accounts.errors import ProviderPolicyError
from dayfold.accounts.grants import replace_grant
from dayfold.accounts.jobs import START_SYNC
from dayfold.accounts.labels import choose_color_index, choose_label
from dayfold.accounts.models import AccountStatus, MailAccount
from dayfold.accounts.token_exchange import exchange_authorization_code
from dayfold.auth.oauth_flows import begin_flow, get_redirect_uri, redeem_flow
from dayfold.billing.errors import AccountLimitError
from dayfold.billing.limits import get_limits
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.integrations.mailbox import MailboxProfile
from dayfold.integrations.providers import Provider
from dayfold.teams.policies import get_policies
from dayfold.users.models import User
from dayfold.users.service import lock_user


async def begin_authorization(
    context: Context, user: User, provider: Provider, return_url: str, account_id: UUID | None
) -> str:
    """Return the URL of the provider's consent page. `account_id` names an account to reconnect."""
    await _require_allowed_provider(context, user, provider)
    login_hint = None
    if account_id is None:
        await _require_account_capacity(context, user)
    else:
        login_hint = (await get_account(context, user.id, account_id)).address

    flow = await begin_flow(context, provider=provider, return_url=return_url, owner=str(user.id))
    return context.integrations.providers[provider].oauth.create_authorization_url(
        redirect_uri=get_redirect_uri(context.settings),
        state=flow.state,
        code_verifier=flow.code_verifier,
        login_hint=login_hint,
    )


async def connect_account(context: Context, user_id: UUID, one_time_code: str) -> MailAccount:
    result = await redeem_flow(context, code=one_time_code, owner=str(user_id))
    await context.commit()
    consent = await exchange_authorization_code(context, user_id, result)

    user = await lock_user(context, user_id)
    await _require_allowed_provider(context, user, consent.provider)
    account = await _find_existing_account(context, user, consent.provider, consent.profile)
    if account is None:
        account = await _create_account(context, user, consent.provider, consent.profile)
    _record_connection(context, account, consent.profile)
    await context.session.flush()
    await replace_grant(context, account.id, consent.tokens, consent.scopes)

    if not user.name:
        user.name = consent.profile.name
    context.enqueue_job(START_SYNC, account.id)
    context.publish_change(user.id, Topic.ME)
    publish_account_change(context, account)
    return account


async def _require_allowed_provider(context: Context, user: User, provider: Provider) -> None:
    if provider not in (await get_policies(context, user)).providers:
        raise ProviderPolicyError(f"The team's policy does not allow provider={provider}")


async def _require_account_capacity(context: Context, user: User) -> None:
    """Accounts that a team policy pauses do not count, so that a member can replace them."""
    max_account_count = (await get_limits(context, user.id)).max_account_count
    allowed_providers = (await get_policies(context, user)).providers
    accounts = await list_accounts(context, user.id)
    if sum(account.provider in allowed_providers for account in accounts) >= max_account_count:
        raise AccountLimitError(f"The tier has max_account_count={max_account_count}")


async def _find_existing_account(
    context: Context, user: User, provider: Provider, profile: MailboxProfile
) -> MailAccount | None:
    for account in await list_accounts(context, user.id):
        if account.provider is provider and account.provider_user_id == profile.provider_user_id:
            return await lock_account(context, account.id)
    return None


async def _create_account(
    context: Context, user: User, provider: Provider, profile: MailboxProfile
) -> MailAccount:
    await _require_account_capacity(context, user)
    other_accounts = await list_accounts(context, user.id)
    account = MailAccount(
        user_id=user.id,
        provider=provider,
        provider_user_id=profile.provider_user_id,
        label=choose_label(provider, profile.address, {other.label for other in other_accounts}),
        color_index=choose_color_index({other.color_index for other in other_accounts}),
        created_at=context.get_now(),
    )
    context.session.add(account)
    return account


def _record_connection(context: Context, account: MailAccount, profile: MailboxProfile) -> None:
    account.status = AccountStatus.CONNECTED
    account.address = profile.address
    account.aliases = profile.aliases
    account.receive_only_aliases = profile.receive_only_aliases
    account.ai_consent_at = context.get_now()
    account.ai_consent_service = context.integrations.ai.service_name
    account.sync_retry_at = None
