"""Requests that the tests of reviews, ideas and moderation share."""

from dev.factories import ART_DIRECTORY, CHICAGO

REVIEW_TEXT = "Kind guides and plenty of room for the stroller."
IDEA_TEXT = "Freeze toy dinosaurs in ice and let the kids dig them out."


async def send_review(user_client, activity, **fields):
    body = {"kind": "review", "rating": 5, "text": REVIEW_TEXT} | fields
    return await user_client.post(f"/activities/{activity.id}/reviews", json=body)


async def create_review(user_client, activity, **fields):
    return (await send_review(user_client, activity, **fields)).raise_for_status().json()


async def send_idea(user_client, **fields):
    body = {"text": IDEA_TEXT, "audience": "nearby"} | CHICAGO._asdict() | fields
    return await user_client.post("/ideas", json=body)


async def create_idea(user_client, **fields):
    return (await send_idea(user_client, **fields)).raise_for_status().json()


async def send_report(user_client, target_type, target_id, reason="Spam"):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    return await user_client.post("/reports", json=body)


async def upload_picture(user_client):
    content = (ART_DIRECTORY / "covers/pottery.jpg").read_bytes()
    return (await user_client.post("/media", files={"file": content})).json()["url"]


async def get_summary(client, activity):
    return (await client.get(f"/activities/{activity.id}/review-summary")).json()


async def get_rating(client, activity):
    detail = (await client.get(f"/activities/{activity.id}")).json()
    return detail["ratingAvg"], detail["ratingCount"]


async def list_items(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()["items"]


async def list_reviews(client, activity, **params):
    return await list_items(client, f"/activities/{activity.id}/reviews", **params)


async def list_feed(client, **params):
    return await list_items(client, "/ideas", **CHICAGO._asdict() | params)


async def decide_case(editor, decision):
    """Keep or remove the only item in the queue."""
    [case] = await list_items(editor, "/editor/queue")
    return (await editor.post(f"/editor/queue/{case['id']}/{decision}")).raise_for_status()
