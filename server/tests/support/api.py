"""Shorthands for API requests that the tests of several domains make."""


def get_error(response):
    return response.status_code, response.json()["code"]


async def get_json(client, path):
    return (await client.get(path)).raise_for_status().json()


async def get_saved_minutes(client, action_type):
    breakdown = (await get_json(client, "/insights"))["weeks"][-1]["breakdown"]
    return sum(total["minutes"] for total in breakdown if total["actionType"] == action_type)


async def create_sender_rule(client, pattern, kind):
    response = await client.post("/sender-rules", json={"pattern": pattern, "kind": kind})
    return response.raise_for_status().json()


async def update_agent(client, key, enabled=True, **config):
    current_config = (await client.get("/agents")).json()[key]["config"]
    update = {"enabled": enabled, "config": current_config | config}
    (await client.patch("/agents", json={key: update})).raise_for_status()
