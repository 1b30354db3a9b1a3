"""One row of everything that a route can name, and the accounts that call the routes.

`owner` has created all of it: a business, and also bookings, posts and a plan. `member` is in that
plan, in a conversation with `owner`, and has booked `owner`'s session. The others are unrelated.
"""

import re
from dataclasses import dataclass, field

from httpx import ASGITransport, AsyncClient

from puddlehop.accounts.models import Role
from puddlehop.activities.enums import ActivityStatus
from tests import posts, social
from tests.bookings import steps
from tests.clients import BASE_URL, sign_in_user

CODE_RECIPIENT = "new-family@example.com"


@dataclass
class Scenario:
    app: object
    factory: object
    clients: dict = field(default_factory=dict)
    # What the placeholders of a sample request stand for, by name.
    values: dict = field(default_factory=dict)

    def add_values(self, **values):
        self.values |= {name: str(value) for name, value in values.items()}

    async def create_client(self, **columns):
        user = await self.factory.create_user(**columns)
        return await sign_in_user(self.app, self.factory.database, user)

    async def create_provider_client(self):
        client = await self.create_client(role=Role.PROVIDER)
        client.provider_id = (await self.factory.create_provider(owner_id=client.user_id)).id
        return client


async def add_callers(scenario):
    clients = scenario.clients
    clients["guest"] = AsyncClient(transport=ASGITransport(scenario.app), base_url=BASE_URL)
    for name in ("stranger", "member"):
        clients[name] = await scenario.create_client()
    for name in ("owner", "other_provider"):
        clients[name] = await scenario.create_provider_client()
    for name in ("editor", "suspended", "deleted"):
        clients[name] = await scenario.create_client(role=Role.EDITOR)
    suspension_path = f"/editor/users/{clients['suspended'].user_id}/suspend"
    (await clients["editor"].post(suspension_path)).raise_for_status()
    (await clients["deleted"].delete("/me")).raise_for_status()


async def add_account_rows(scenario):
    guest, owner = scenario.clients["guest"], scenario.clients["owner"]
    blocked_client = await scenario.create_client()
    await social.block_user(owner, blocked_client)
    (await guest.post("/auth/email/request", json={"email": CODE_RECIPIENT})).raise_for_status()
    sent_email = scenario.app.state.fakes.email_sender.sent_emails[-1]
    scenario.add_values(
        user_id=(await scenario.factory.create_user()).id,
        blocked_user_id=blocked_client.user_id,
        suspended_user_id=scenario.clients["suspended"].user_id,
        member_id=scenario.clients["member"].user_id,
        child_id=(await scenario.factory.create_child(owner.user_id)).id,
        email=CODE_RECIPIENT,
        email_code=re.search(r"\d{6}", sent_email.body).group(),
    )


async def add_listings(scenario):
    factory, provider_id = scenario.factory, scenario.clients["owner"].provider_id
    activity, unbooked_activity, draft = [
        await factory.create_activity(provider_id=provider_id, status=status)
        for status in (ActivityStatus.PUBLISHED, ActivityStatus.PUBLISHED, ActivityStatus.DRAFT)
    ]
    session = await factory.create_session(activity.id)
    saving_path = f"/me/saved-activities/{activity.id}"
    (await scenario.clients["owner"].put(saving_path)).raise_for_status()
    scenario.add_values(
        provider_id=provider_id,
        activity_id=activity.id,
        unbooked_activity_id=unbooked_activity.id,
        draft_id=draft.id,
        photo_id=activity.photo_ids[0],
        session_id=session.id,
        unbooked_session_id=(await factory.create_session(unbooked_activity.id)).id,
        member_booking_id=(await steps.create_booking(scenario.clients["member"], session))["id"],
        list_id=(await factory.create_best_of_list(activity_ids=[activity.id])).id,
        campaign_id=(await factory.create_campaign(activity_ids=[activity.id])).id,
        owner_photo_url=await posts.upload_picture(scenario.clients["owner"]),
        editor_photo_url=await posts.upload_picture(scenario.clients["editor"]),
    )


async def add_bookings(scenario, activity):
    owner, customer = scenario.clients["owner"], await scenario.create_client()
    paid, held, offered, refunded, full, waitlisted = [
        await scenario.factory.create_session(activity.id, capacity=1) for _ in range(6)
    ]
    for session in (full, waitlisted):
        await steps.create_paid_booking(customer, session)
    await steps.join_waitlist(owner, waitlisted)

    blocking_booking = await steps.create_paid_booking(customer, offered)
    await steps.join_waitlist(owner, offered)
    await steps.cancel_booking(customer, blocking_booking)

    unrefunded_booking = await steps.create_paid_booking(customer, refunded)
    await steps.add_fault(customer, "refund", "declined")
    await steps.cancel_booking(customer, unrefunded_booking)
    scenario.add_values(
        booking_id=(await steps.create_paid_booking(owner, paid))["id"],
        approved_booking_id=(await steps.create_approved_booking(owner, held))["id"],
        offer_id=(await steps.list_offers(owner))[0]["id"],
        unrefunded_booking_id=unrefunded_booking["id"],
        full_session_id=full.id,
        waitlisted_session_id=waitlisted.id,
        available_session_id=(await scenario.factory.create_session(activity.id)).id,
    )


async def add_plan_and_conversation(scenario, activity):
    owner, member = scenario.clients["owner"], scenario.clients["member"]
    plan = await social.create_plan(owner, member)
    item = await social.propose_activity(owner, plan, activity)
    plan_path = f"/plans/{plan['id']}"
    (await owner.put(f"{plan_path}/items/{item['id']}/booking-share")).raise_for_status()
    conversation_id = await social.start_conversation(owner, member)
    (await social.post_message(owner, conversation_id)).raise_for_status()
    scenario.add_values(
        plan_id=plan["id"],
        invite_code=plan["inviteCode"],
        item_id=item["id"],
        comment_id=(await social.post_json(owner, f"{plan_path}/comments", text="Hi"))["id"],
        conversation_id=conversation_id,
    )


async def add_posts(scenario, activity):
    owner = scenario.clients["owner"]
    review = await posts.create_review(owner, activity)
    await posts.send_report(await scenario.create_client(), "review", review["id"])
    [case] = await posts.list_items(scenario.clients["editor"], "/editor/queue")
    scenario.add_values(
        review_id=review["id"], idea_id=(await posts.create_idea(owner))["id"], case_id=case["id"]
    )


async def build_scenario(app, factory):
    scenario = Scenario(app, factory)
    await add_callers(scenario)
    await add_account_rows(scenario)
    await add_listings(scenario)
    host_id = (await scenario.create_provider_client()).provider_id
    booked_activity, other_activity = [
        await factory.create_activity(provider_id=host_id, price_cents=1200) for _ in range(2)
    ]
    scenario.add_values(booked_activity_id=booked_activity.id, other_activity_id=other_activity.id)
    await add_bookings(scenario, booked_activity)
    await add_plan_and_conversation(scenario, booked_activity)
    await add_posts(scenario, booked_activity)
    return scenario
