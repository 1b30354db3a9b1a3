from dev.seed import seed_database
from dev.seed.accounts import NORA_EMAIL, get_seed_user
from tests.social import get_json


async def test_seed_gives_nora_a_busy_plan_and_unread_messages(factory, create_user_client):
    await seed_database(factory)
    nora = await create_user_client(await get_seed_user(factory, NORA_EMAIL))

    next_plan = (await get_json(nora, "/plans"))["items"][0]
    items = (await get_json(nora, f"/plans/{next_plan['id']}"))["items"]

    assert [(len(item["votes"]), len(item["bookedMemberIds"])) for item in items] == [
        (3, 2),
        (1, 0),
    ]
    assert await get_json(nora, "/conversations/unread-total") == {"unreadCount": 2}
