from puddlehop.notifications.models import NotificationKind

URL = "/me/notification-settings"
ALL_ENABLED = {"bookings": True, "reminders": True, "messages": True, "plans": True}


async def test_every_kind_starts_enabled(family):
    response = await family.get(URL)

    assert response.json() == ALL_ENABLED


async def test_omitted_kinds_keep_their_value(family):
    await family.patch(URL, json={"plans": False, "messages": False, "reminders": False})

    response = await family.patch(URL, json={"messages": True, "reminders": False})

    assert response.json() == ALL_ENABLED | {"plans": False, "reminders": False}


async def test_change_affects_no_other_user(family, create_user_client):
    other_family = await create_user_client()

    await family.patch(URL, json={"plans": False})

    assert (await other_family.get(URL)).json() == ALL_ENABLED


async def test_only_enabled_kinds_are_pushed(
    family, register_token, send_notification, push_service
):
    await register_token(family)
    await family.patch(URL, json={"messages": False})

    await send_notification(family.user_id, NotificationKind.MESSAGES, "message")
    await send_notification(family.user_id, NotificationKind.PLANS, "plan")

    assert [push.body for push in push_service.sent_pushes] == ["plan"]


async def test_disabled_kind_is_still_emailed(family, send_notification, sent_emails):
    await family.patch(URL, json={"bookings": False})

    await send_notification(family.user_id, NotificationKind.BOOKINGS, email=True)

    assert len(sent_emails) == 1
