from dayfold.outbox.idempotency import claim_idempotency_key
from dayfold.users.service import create_user


async def test_key_is_claimed_once(context, user):
    await claim_idempotency_key(context, user.id, "action-1")

    assert await claim_idempotency_key(context, user.id, "action-1") is False


async def test_key_of_another_user_does_not_collide(context, user):
    other_user = await create_user(context, "lee@example.org")
    await claim_idempotency_key(context, other_user.id, "action-1")

    assert await claim_idempotency_key(context, user.id, "action-1") is True


async def test_rollback_releases_the_key(context, user):
    user_id = user.id
    await claim_idempotency_key(context, user_id, "action-1")

    await context.rollback()

    assert await claim_idempotency_key(context, user_id, "action-1") is True
