from functools import partial

import pytest

from dev.emulators.faults import Failure
from tests.support.social_sign_in import RETURN_URL, authorize, sign_in_with_provider

EMAIL = "mia@example.com"
TRUSTED_CLAIMS = {"email_verified": True, "hd": "example.com", "xms_edov": True}


@pytest.fixture
def sign_in_with(anonymous_client, grant_consent):
    return partial(sign_in_with_provider, anonymous_client, grant_consent)


@pytest.fixture(autouse=True)
def claims(emulators):
    emulators.id_token_claims[EMAIL] = dict(TRUSTED_CLAIMS)
    return emulators.id_token_claims[EMAIL]


async def test_only_configured_providers_are_listed(anonymous_client, runtime):
    del runtime.integrations.identity_providers["google"]

    response = await anonymous_client.get("/auth/providers")

    assert response.json() == ["apple", "microsoft"]


async def test_unconfigured_provider_is_refused(anonymous_client, runtime):
    del runtime.integrations.identity_providers["google"]

    response = await anonymous_client.post(
        "/auth/social/authorizations", json={"provider": "google", "returnUrl": RETURN_URL}
    )

    assert response.json()["code"] == "identity_provider_not_configured"


async def test_unlisted_return_url_is_refused(anonymous_client):
    body = {"provider": "google", "returnUrl": "https://other.example/oauth"}

    response = await anonymous_client.post("/auth/social/authorizations", json=body)

    assert response.json()["code"] == "invalid_return_url"


@pytest.mark.parametrize("provider", ["apple", "google", "microsoft"])
async def test_first_sign_in_creates_a_named_user(sign_in_with, get_profile, provider):
    response = await sign_in_with(provider, EMAIL)

    profile = await get_profile(response.json()["session"])
    assert (profile["email"], profile["name"]) == ("mia@example.com", "Mia")


async def test_trusted_email_links_the_existing_user(sign_in_with, user):
    response = await sign_in_with("google", EMAIL)

    assert response.json()["session"]["userId"] == str(user.id)


async def test_subject_identifies_the_user_after_an_email_change(sign_in_with, claims, user):
    await sign_in_with("google", EMAIL)
    claims["email"] = "renamed@example.com"

    response = await sign_in_with("google", EMAIL)

    assert response.json()["session"]["userId"] == str(user.id)


@pytest.mark.parametrize(
    ("provider", "overrides"),
    [
        ("google", {"hd": None}),
        ("google", {"email_verified": False}),
        ("microsoft", {"xms_edov": None}),
        ("apple", {"email_verified": "false"}),
        ("apple", {"email": None}),
    ],
)
async def test_untrusted_email_gives_no_session(sign_in_with, claims, user, provider, overrides):
    claims.update(overrides)

    response = await sign_in_with(provider, EMAIL)

    assert response.json()["session"] is None


async def test_emailed_code_links_an_untrusted_identity(
    sign_in_with, claims, anonymous_client, emulators, user
):
    claims["xms_edov"] = None
    verification = (await sign_in_with("microsoft", EMAIL)).json()["emailVerification"]
    await anonymous_client.post("/auth/code", json={"email": EMAIL})
    code = emulators.get_sign_in_code(EMAIL)
    await anonymous_client.post("/auth/verify", json={**verification, "code": code})

    response = await sign_in_with("microsoft", EMAIL)

    assert response.json()["session"]["userId"] == str(user.id)


@pytest.mark.parametrize(
    ("provider", "overrides"),
    [
        ("google", {"aud": "another-client"}),
        ("google", {"nonce": "another-nonce"}),
        ("google", {"exp": 1_700_000_000}),
        ("google", {"iss": "https://issuer.example"}),
        ("apple", {"iss": "https://issuer.example"}),
        ("microsoft", {"tid": "another-tenant"}),
        ("microsoft", {"oid": None}),
    ],
)
async def test_id_token_with_an_invalid_claim_is_refused(sign_in_with, claims, provider, overrides):
    claims.update(overrides)

    response = await sign_in_with(provider, EMAIL)

    assert response.json()["code"] == "sign_in_failed"


@pytest.mark.parametrize("provider", ["apple", "google", "microsoft"])
async def test_denied_consent_is_reported(sign_in_with, provider):
    response = await sign_in_with(provider, EMAIL, decision="deny")

    assert response.json()["code"] == "sign_in_denied"


async def test_token_endpoint_outage_is_reported(sign_in_with, emulators):
    emulators.add_failure(Failure(operation="token", kind="server_error"))

    response = await sign_in_with("google", EMAIL)

    assert response.json()["code"] == "identity_provider_unavailable"


async def test_code_is_refused_without_the_secret_of_its_flow(anonymous_client, grant_consent):
    body = await authorize(anonymous_client, grant_consent, "google", EMAIL)
    other_body = await authorize(anonymous_client, grant_consent, "google", "lee@example.org")

    response = await anonymous_client.post(
        "/auth/social/verify", json={**body, "flowSecret": other_body["flowSecret"]}
    )

    assert response.json()["code"] == "authorization_expired"


async def test_code_is_redeemed_once(anonymous_client, grant_consent):
    body = await authorize(anonymous_client, grant_consent, "google", EMAIL)
    await anonymous_client.post("/auth/social/verify", json=body)

    response = await anonymous_client.post("/auth/social/verify", json=body)

    assert response.json()["code"] == "authorization_expired"


async def test_callback_with_an_unknown_state_shows_an_explanation(anonymous_client):
    response = await anonymous_client.get("/oauth/callback", params={"state": "x", "code": "y"})

    assert response.status_code == 410
    assert "This link has expired" in response.text
