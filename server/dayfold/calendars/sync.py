"""Replaces the stored copy of an account's calendars with a fresh read of the sync window."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select

from dayfold.accounts.access import list_own_addresses, list_writable_accounts, lock_account
from dayfold.accounts.connections import open_calendar
from dayfold.accounts.models import AccountStatus, MailAccount
from dayfold.calendars.conversion import copy_provider_event
from dayfold.calendars.digests import calculate_digest, load_digest, save_digest
from dayfold.calendars.jobs import POLL_CALENDAR
from dayfold.calendars.models import CalendarEvent
from dayfold.calendars.sync_window import get_sync_window
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.integrations.calendar import ProviderEvent, TimeRange
from dayfold.integrations.provider_errors import ProviderAuthorizationError
from dayfold.teams.policies import get_retention_cutoff
from dayfold.users.jobs import REFRESH_PROPOSALS
from dayfold.users.models import User

# The provider's calendar ID and event ID.
EventKey = tuple[str, str]
EventTimes = set[tuple[EventKey, datetime, datetime]]


async def poll_calendars(context: Context) -> None:
    account_ids = await context.session.scalars(
        select(MailAccount.id).where(
            MailAccount.status == AccountStatus.CONNECTED,
            or_(
                MailAccount.sync_retry_at.is_(None), MailAccount.sync_retry_at <= context.get_now()
            ),
        )
    )
    for account_id in account_ids:
        context.enqueue_job(POLL_CALENDAR, account_id, is_low_priority=True)


async def sync_all_calendars(context: Context, user: User) -> None:
    """Sync every writable account and commit. An account that expires keeps its stored events."""
    for account in await list_writable_accounts(context, user):
        with suppress(ProviderAuthorizationError):
            if await sync_calendar(context, user, account):
                context.enqueue_job(REFRESH_PROPOSALS, user.id)


async def has_synced_calendars(context: Context, user: User) -> bool:
    """Return whether the user has writable accounts and each was read at least once."""
    accounts = await list_writable_accounts(context, user)
    return bool(accounts) and all(account.calendar_synced_at for account in accounts)


async def sync_calendar(context: Context, user: User, account: MailAccount) -> bool:
    """Commit a fresh read, and return whether the stored copy changed. Raises `ProviderError`."""
    window = await _get_retained_window(context, user)
    times_before_read = await _load_event_times(context, account.id)
    await context.commit()

    async with open_calendar(context, account) as calendar:
        provider_events = await calendar.list_events(window)

    if await lock_account(context, account.id) is None:
        return False
    has_changed = await _apply_read(
        context, user, account, window, provider_events, times_before_read
    )
    if has_changed:
        _publish_calendar_change(context, user.id)
    is_first_read = account.calendar_synced_at is None
    account.calendar_synced_at = context.get_now()
    await context.commit()
    return has_changed or is_first_read


async def store_written_event(
    context: Context, account: MailAccount, provider_event: ProviderEvent
) -> CalendarEvent:
    """Store the provider's response to a write, so that Day need not wait for a sync."""
    await lock_account(context, account.id)
    stored_event = await context.session.scalar(
        select(CalendarEvent)
        .where(
            CalendarEvent.account_id == account.id,
            CalendarEvent.calendar_id == provider_event.calendar_id,
            CalendarEvent.provider_event_id == provider_event.id,
        )
        .execution_options(populate_existing=True)
    )
    event = stored_event or CalendarEvent(user_id=account.user_id, account_id=account.id)
    copy_provider_event(provider_event, event, await list_own_addresses(context, account.user_id))
    context.session.add(event)
    _publish_calendar_change(context, account.user_id)
    return event


async def _get_retained_window(context: Context, user: User) -> TimeRange:
    window = get_sync_window(context.get_now(), user.zone)
    return TimeRange(max(window.start, await get_retention_cutoff(context, user)), window.end)


async def _load_event_times(context: Context, account_id: UUID) -> EventTimes:
    rows = await context.session.execute(
        select(
            CalendarEvent.calendar_id,
            CalendarEvent.provider_event_id,
            CalendarEvent.start,
            CalendarEvent.end,
        ).where(CalendarEvent.account_id == account_id)
    )
    return {((calendar_id, event_id), start, end) for calendar_id, event_id, start, end in rows}


async def _apply_read(
    context: Context,
    user: User,
    account: MailAccount,
    window: TimeRange,
    provider_events: Sequence[ProviderEvent],
    times_before_read: EventTimes,
) -> bool:
    """Return whether any event was added, changed or deleted."""
    own_addresses = await list_own_addresses(context, user.id)
    times_after_read = await _load_event_times(context, account.id)
    digest = calculate_digest(provider_events, sorted(times_after_read), sorted(own_addresses))
    if digest == await load_digest(context, account.id):
        return False

    # An event that was booked, moved or synced during the read is newer than the read.
    skipped_keys = {key for key, _, _ in times_before_read ^ times_after_read}
    stored_events = await _load_stored_events(context, account.id, window, provider_events)
    current_events = {
        (event.calendar_id, event.id): event for event in provider_events if not event.is_declined
    }

    has_changed = False
    for key in current_events.keys() - skipped_keys:
        event = stored_events.get(key) or CalendarEvent(user_id=user.id, account_id=account.id)
        copy_provider_event(current_events[key], event, own_addresses)
        context.session.add(event)
        has_changed |= context.session.is_modified(event)

    for key in stored_events.keys() - current_events.keys() - skipped_keys:
        # An event that only left the window stays until retention purges it.
        if stored_events[key].get_period(user.zone).end > window.start:
            await context.session.delete(stored_events[key])
            has_changed = True

    if not has_changed and not skipped_keys:
        await save_digest(context, account.id, digest)
    return has_changed


async def _load_stored_events(
    context: Context, account_id: UUID, window: TimeRange, provider_events: Sequence[ProviderEvent]
) -> dict[EventKey, CalendarEvent]:
    # The second condition finds an event that was moved into the window from before it.
    is_relevant = or_(
        CalendarEvent.end > window.start,
        CalendarEvent.provider_event_id.in_([event.id for event in provider_events]),
    )
    events = await context.session.scalars(
        select(CalendarEvent)
        .where(CalendarEvent.account_id == account_id, is_relevant)
        .execution_options(populate_existing=True)
    )
    return {(event.calendar_id, event.provider_event_id): event for event in events}


def _publish_calendar_change(context: Context, user_id: UUID) -> None:
    context.publish_change(user_id, Topic.DAY)
    context.publish_change(user_id, Topic.BRIEF)
