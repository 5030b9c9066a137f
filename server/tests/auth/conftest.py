import pytest


@pytest.fixture
def fetch_profile(anonymous_client):
    async def fetch(session):
        headers = {"Authorization": f"Bearer {session['token']}"}
        return (await anonymous_client.get("/me", headers=headers)).json()

    return fetch
