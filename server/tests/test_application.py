from dayfold.application import MAX_REQUEST_BYTES


async def test_health_needs_no_session(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_response_carries_a_request_id(anonymous_client):
    response = await anonymous_client.get("/health")

    assert len(response.headers["X-Request-ID"]) == 32


async def test_response_forbids_caching(client):
    response = await client.get("/messages")

    assert response.headers["Cache-Control"] == "no-store"


async def test_unknown_path_gives_the_common_error_format(anonymous_client):
    response = await anonymous_client.get("/missing")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_the_field(client):
    response = await client.patch("/me", json={"briefHour": 24})

    assert response.json()["message"] == "body.briefHour: Input should be less than or equal to 23"


async def test_oversized_request_is_refused(client):
    response = await client.patch("/me", json={"name": "x" * MAX_REQUEST_BYTES})

    assert response.status_code == 413
