import pytest

from tests.support.teams import add_member, create_team, get_user_id


@pytest.fixture
async def owner(client):
    await create_team(client)
    return client


@pytest.fixture
async def invitee(sign_in):
    return await sign_in("lee@example.org")


@pytest.fixture
async def member(owner, sign_in):
    member_client = await sign_in("jonas@example.com")
    await add_member(owner, member_client)
    return member_client


@pytest.fixture
async def admin(owner, sign_in):
    admin_client = await sign_in("kim@example.com")
    await add_member(owner, admin_client)
    await owner.patch(f"/team/members/{await get_user_id(admin_client)}", json={"role": "admin"})
    return admin_client
