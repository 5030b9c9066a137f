import pytest


@pytest.fixture
def get_profile(anonymous_client):
    async def get_session_profile(session):
        headers = {"Authorization": f"Bearer {session['token']}"}
        return (await anonymous_client.get("/me", headers=headers)).json()

    return get_session_profile
