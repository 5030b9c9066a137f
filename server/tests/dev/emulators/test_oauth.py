import httpx2
import pytest

from dayfold.integrations.providers import Provider

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
CLIENT_PARAMETERS = {"client_id": "test", "redirect_uri": "https://api.example.com/callback"}
AUTHORIZATION_URL = httpx2.URL(
    "https://accounts.google.com/o/oauth2/v2/auth",
    params={
        **CLIENT_PARAMETERS,
        "response_type": "code",
        "scope": "https://www.googleapis.com/auth/gmail.modify",
        "state": "state",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
    },
)


async def exchange_code(http_client, consent, code_verifier=CODE_VERIFIER):
    form_data = {
        **CLIENT_PARAMETERS,
        "client_secret": "secret",
        "grant_type": "authorization_code",
        "code": consent.parameters["code"],
        "code_verifier": code_verifier,
    }
    return await http_client.post("https://oauth2.googleapis.com/token", data=form_data)


async def test_authorization_code_works_once(emulator_http_client, grant_consent):
    consent = await grant_consent(AUTHORIZATION_URL, "mia@example.com")

    responses = [await exchange_code(emulator_http_client, consent) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 400]


async def test_wrong_code_verifier_is_an_invalid_grant(emulator_http_client, grant_consent):
    consent = await grant_consent(AUTHORIZATION_URL, "mia@example.com")

    response = await exchange_code(emulator_http_client, consent, code_verifier="wrong")

    assert response.json() == {"error": "invalid_grant"}


@pytest.mark.parametrize(
    ("user_agent", "expected_status_code"),
    [
        ("Mozilla/5.0 (Linux; Android 15; wv) Chrome/130.0 Mobile Safari/537.36", 403),
        ("Mozilla/5.0 (Linux; Android 15) Chrome/130.0 Mobile Safari/537.36", 200),
        ("Mozilla/5.0 (iPhone; CPU iPhone OS 18_0) Mobile/15E148", 403),
        ("Mozilla/5.0 (iPhone; CPU iPhone OS 18_0) Mobile/15E148 Safari/604.1", 200),
    ],
)
async def test_google_refuses_only_webviews(emulator_http_client, user_agent, expected_status_code):
    response = await emulator_http_client.get(AUTHORIZATION_URL, headers={"User-Agent": user_agent})

    assert response.status_code == expected_status_code


async def test_consent_populates_only_a_mailbox_that_it_creates(emulators, grant_consent):
    populated_mailboxes = []
    emulators.populate_mailbox = populated_mailboxes.append
    emulators.create_mailbox(Provider.GMAIL, "existing@example.com")

    await grant_consent(AUTHORIZATION_URL, "existing@example.com")
    await grant_consent(AUTHORIZATION_URL, "new@example.com")

    assert [mailbox.address for mailbox in populated_mailboxes] == ["new@example.com"]
