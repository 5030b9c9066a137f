"""Plays the app and its browser during a social sign-in."""

import httpx2

RETURN_URL = "dayfold://oauth"


async def authorize(client, grant_consent, provider, email, decision="allow"):
    """Return the body that the app sends to POST /auth/social/verify."""
    body = {"provider": provider, "returnUrl": RETURN_URL}
    flow = (await client.post("/auth/social/authorizations", json=body)).json()
    consent = await grant_consent(flow["authorizationUrl"], email, decision=decision)
    if consent.method == "POST":
        callback = await client.post(consent.redirect_uri, data=consent.parameters)
    else:
        callback = await client.get(consent.redirect_uri, params=consent.parameters)
    code = httpx2.URL(callback.headers["Location"]).params["code"]
    return {"code": code, "flowSecret": flow["flowSecret"]}


async def sign_in_with_provider(client, grant_consent, provider, email, decision="allow"):
    body = await authorize(client, grant_consent, provider, email, decision)
    return await client.post("/auth/social/verify", json=body)
