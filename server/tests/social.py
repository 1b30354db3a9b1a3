"""Steps that the tests of plans, messages and the socket share."""

from uuid import uuid4


async def post_json(client, path, **body):
    return (await client.post(path, json=body)).raise_for_status().json()


async def get_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]


async def create_plan(owner, *members, title="Museum day", date=None):
    plan = await post_json(owner, "/plans", title=title, date=date)
    for member in members:
        await post_json(member, "/plans/join", inviteCode=plan["inviteCode"])
    return plan


async def propose_activity(client, plan, activity, **fields):
    path = f"/plans/{plan['id']}/items"
    return await post_json(client, path, activityId=str(activity.id), **fields)


async def start_conversation(client, other_client):
    return (await post_json(client, "/conversations", userId=str(other_client.user_id)))["id"]


async def post_message(client, conversation_id, text="Hello", **fields):
    body = {"clientMessageId": str(uuid4()), "text": text} | fields
    return await client.post(f"/conversations/{conversation_id}/messages", json=body)


async def block_user(client, other_client):
    (await client.post("/blocks", json={"userId": str(other_client.user_id)})).raise_for_status()


async def register_device(client, token=None):
    body = {"token": token or uuid4().hex, "platform": "ios"}
    (await client.post("/me/device-tokens", json=body)).raise_for_status()


async def book_session(client, session):
    return await post_json(client, "/bookings", sessionId=str(session.id), qty=1)
