async def test_details_name_the_ai_service_without_a_session(anonymous_client):
    response = await anonymous_client.get("/privacy")

    assert response.json() == {
        "aiServiceName": "Local AI emulator",
        "aiRegion": "European Union",
        "defaultRetentionDays": 365,
        "termsUrl": "https://dayfold.example/terms",
        "privacyPolicyUrl": "https://dayfold.example/privacy",
    }
