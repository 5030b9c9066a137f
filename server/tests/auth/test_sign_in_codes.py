import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from dayfold.auth.models import SignInCode
from dev.emulators.faults import Failure
from tests.support.api import get_error

EMAIL = "noor@example.com"


@pytest.fixture
def request_code(anonymous_client, emulators):
    async def post_code_request(email=EMAIL):
        response = await anonymous_client.post("/auth/code", json={"email": email})
        response.raise_for_status()
        return emulators.get_sign_in_code(email)

    return post_code_request


@pytest.fixture
def verify_code(anonymous_client):
    async def post_verification(code, email=EMAIL, **fields):
        body = {"email": email, "code": code, **fields}
        return await anonymous_client.post("/auth/verify", json=body)

    return post_verification


def build_incorrect_code(code):
    return "111111" if code == "000000" else "000000"


async def test_emailed_code_creates_a_user_in_the_device_time_zone(
    request_code, verify_code, get_profile
):
    code = await request_code()

    session = (await verify_code(code, timezone="Europe/Berlin")).json()

    profile = await get_profile(session)
    assert session["isNewUser"] is True
    assert (profile["email"], profile["timezone"]) == ("noor@example.com", "Europe/Berlin")


async def test_unknown_device_time_zone_falls_back_to_utc(request_code, verify_code, get_profile):
    code = await request_code()

    response = await verify_code(code, timezone="Etc/Unknown")

    assert (await get_profile(response.json()))["timezone"] == "UTC"


async def test_address_is_trimmed_and_case_insensitive(request_code, verify_code, user):
    code = await request_code("mia@example.com")

    session = (await verify_code(code, email="  Mia@Example.COM ")).json()

    assert (session["userId"], session["isNewUser"]) == (str(user.id), False)


@pytest.mark.parametrize("separator", [" ", "\u00a0", "-"])
async def test_pasted_code_may_contain_separators(request_code, verify_code, separator):
    code = await request_code()

    response = await verify_code(f" {code[:3]}{separator}{code[3:]}\n")

    assert response.status_code == 200


async def test_mail_has_the_code_in_its_text_and_html_parts(request_code, emulators):
    code = await request_code()

    parts = emulators.smtp_messages[-1].iter_parts()
    assert [part.get_content_type() for part in parts if code in part.get_content()] == [
        "text/plain",
        "text/html",
    ]


async def test_international_domain_is_mailed_as_punycode(anonymous_client, emulators):
    await anonymous_client.post("/auth/code", json={"email": "mia@bücher.example"})

    assert emulators.smtp_messages[-1]["To"] == "mia@xn--bcher-kva.example"


async def test_code_is_stored_as_a_sha256_digest(request_code, context):
    await request_code()

    assert len(bytes.fromhex(await context.session.scalar(select(SignInCode.code_hash)))) == 32


async def test_response_is_identical_for_known_and_unknown_addresses(anonymous_client, user):
    known = await anonymous_client.post("/auth/code", json={"email": user.email})
    unknown = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert known.json() == unknown.json() == {"lifetimeMinutes": 10}


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 422)])
async def test_code_expires_after_ten_minutes(
    request_code, verify_code, clock, elapsed_seconds, expected_status
):
    code = await request_code()
    clock.advance(seconds=elapsed_seconds)

    response = await verify_code(code)

    assert response.status_code == expected_status


async def test_code_works_once_under_concurrency(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_does_not_work_for_another_address(request_code, verify_code):
    code = await request_code()

    response = await verify_code(code, email="mia@example.com")

    assert response.json()["code"] == "expired_code"


async def test_concurrent_guesses_get_five_attempts_in_total(request_code, verify_code):
    incorrect_code = build_incorrect_code(await request_code())

    responses = await asyncio.gather(*(verify_code(incorrect_code) for _ in range(12)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"incorrect_code": 5, "expired_code": 7}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_correct_code_is_refused_after_five_failures(
    request_code, verify_code, failure_count, expected_status
):
    code = await request_code()
    for _ in range(failure_count):
        await verify_code(build_incorrect_code(code))

    response = await verify_code(code)

    assert response.status_code == expected_status


async def test_new_code_has_its_own_attempts(request_code, verify_code):
    first_code = await request_code()
    for _ in range(5):
        await verify_code(build_incorrect_code(first_code))

    response = await verify_code(await request_code())

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("limit_name", "path", "second_email"),
    [
        ("requests_per_address", "/auth/code", "NOOR@example.com"),
        ("requests_per_ip", "/auth/code", "lee@example.org"),
        ("attempts_per_address", "/auth/verify", "NOOR@example.com"),
        ("attempts_per_ip", "/auth/verify", "lee@example.org"),
    ],
)
async def test_request_over_a_limit_is_rate_limited(
    anonymous_client, settings, limit_name, path, second_email
):
    settings.sign_in_limits = settings.sign_in_limits.model_copy(update={limit_name: 1})
    await anonymous_client.post(path, json={"email": EMAIL, "code": "000000"})

    response = await anonymous_client.post(path, json={"email": second_email, "code": "000000"})

    assert response.status_code == 429


async def test_smtp_failure_is_reported(anonymous_client, emulators):
    emulators.add_failure(Failure(operation="smtp", kind="server_error"))

    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")
