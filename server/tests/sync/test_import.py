from datetime import timedelta

from dayfold.mail.models import Message
from dayfold.sync.jobs import SYNC_BACKLOG
from dev.emulators.mailbox import Folder
from tests.support.home import list_items, list_subjects
from tests.support.messages import build_message


async def test_newest_rows_are_ranked_before_the_import_queue_runs(
    mailbox, add_newsletters, connect_mailbox, jobs, client
):
    add_newsletters(17)
    await connect_mailbox(mailbox.provider, mailbox.address)

    await jobs.run_due(excluding=[SYNC_BACKLOG])

    rows = await list_items(client)
    assert rows[0]["subject"] == "Edition 17"
    assert [row["rankingStatus"] for row in rows] == ["ranked"] * 15


async def test_import_reports_its_progress(
    mailbox, add_newsletters, connect_mailbox, jobs, context
):
    add_newsletters(17)
    account = (await connect_mailbox(mailbox.provider, mailbox.address)).account

    await jobs.run_due(excluding=[SYNC_BACKLOG])

    await context.session.refresh(account)
    assert (account.imported_count, account.import_total_count) == (15, 17)
    assert account.import_completed_at is None


async def test_import_completes_with_inbox_and_sent_mail(
    mailbox, add_newsletters, connect_mailbox, count_rows, clock
):
    add_newsletters(17)
    mailbox.add_message(build_message(sender=mailbox.address, to="lee@example.org"), Folder.SENT)
    connected = await connect_mailbox(mailbox.provider, mailbox.address)

    await connected.sync()

    assert await count_rows(Message) == 18
    assert connected.account.import_completed_at == clock.get_now()


async def test_import_skips_inbox_mail_older_than_30_days(mailbox, connect_mailbox, client, clock):
    for days in (29, 31):
        received_at = clock.get_now() - timedelta(days=days)
        mailbox.add_message(build_message(subject=f"{days} days"), received_at=received_at)
    connected = await connect_mailbox(mailbox.provider, mailbox.address)

    await connected.sync()

    assert await list_subjects(client) == ["29 days"]


async def test_mail_older_than_the_retention_period_is_not_stored(
    synced_mailbox, count_rows, clock
):
    synced_mailbox.mailbox.add_message(
        build_message(), received_at=clock.get_now() - timedelta(days=366)
    )

    await synced_mailbox.sync()

    assert await count_rows(Message) == 0


async def test_new_mail_does_not_wait_for_a_backlog(synced_mailbox, add_newsletters, jobs, client):
    add_newsletters(30)
    await client.post("/sync")
    await jobs.run_due(excluding=[SYNC_BACKLOG])
    synced_mailbox.mailbox.add_message(build_message(subject="Just arrived"))

    await client.post("/sync")
    await jobs.run_due(excluding=[SYNC_BACKLOG])

    assert "Just arrived" in await list_subjects(client)
