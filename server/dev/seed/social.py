"""Nora's plans and conversations."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import uuid4

from dateutil.relativedelta import SA, relativedelta
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories import Factory
from dev.seed.accounts import get_seed_user
from dev.seed.bookings import BookingSeeder
from puddlehop.accounts.models import User
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.messaging.conversations import start_conversation
from puddlehop.messaging.inbox import mark_conversation_read
from puddlehop.messaging.schemas import NewMessage
from puddlehop.messaging.sending import send_message
from puddlehop.plans.booking_shares import set_booking_share
from puddlehop.plans.comments import add_comment
from puddlehop.plans.invites import join_plan
from puddlehop.plans.items import add_item
from puddlehop.plans.models import Plan, PlanItem
from puddlehop.plans.schemas import NewPlan, NewPlanItem
from puddlehop.plans.service import create_plan
from puddlehop.plans.votes import cast_vote

# A login is the part of a test user's email address before the @.
LOGINS = ["nora", "priya", "marcus", "ruth", "elena"]
PLAY_DATE_COMMENTS = [
    ("nora", "Shall we do the morning, so the little ones can nap after?"),
    ("priya", "Morning works for us. Anika is dinosaur mad right now."),
    ("marcus", "Booked! Jonah wants to know if he can keep the fossil."),
    ("nora", "He can. Mia still sleeps with hers."),
    ("ruth", "I can drive, and I’ll bring the snacks!"),
]
# By Nora's partner: the age of the last message, how many she has read, and the messages as
# (sender, text, title of an attached activity).
CONVERSATIONS: dict[str, tuple[timedelta, int, list[tuple[str, str, str | None]]]] = {
    "priya": (
        timedelta(minutes=5),
        4,
        [
            ("priya", "Too cold for the park tomorrow. Any indoor ideas?", None),
            ("nora", "This one is lovely, and it’s free!", "Teddy Bear Story Time"),
            ("priya", "Perfect, just booked us in.", None),
            ("nora", "See you there at 10!", None),
        ],
    ),
    "marcus": (
        timedelta(hours=2),
        1,
        [
            ("nora", "Thanks for having the kids over on Sunday.", None),
            ("marcus", "Any time! Ava keeps asking when Mia is coming back.", None),
            ("marcus", "How about this next week?", "Tumble Town Soft Play"),
        ],
    ),
    "elena": (
        timedelta(days=2),
        2,
        [
            ("nora", "Hi! Is there somewhere to leave a double stroller?", None),
            ("elena", "Yes, right beside the dig pit. Come in by the ramp on the left.", None),
        ],
    ),
}


@dataclass(frozen=True)
class SocialSeeder:
    factory: Factory
    database: AsyncSession
    users: dict[str, User]
    now: datetime

    async def get_activity(self, title: str) -> Activity:
        return (await self.database.scalars(select(Activity).filter_by(title=title))).one()

    async def get_session(self, activity: Activity, day: date) -> ActivitySession:
        """Return the first session from `day` on that has room for two more families."""
        day_start = datetime.combine(day, datetime.min.time(), activity.venue_zone)
        sessions = await self.database.scalars(
            select(ActivitySession)
            .where(ActivitySession.activity_id == activity.id)
            .where(ActivitySession.starts_at > day_start)
            .where(ActivitySession.booked + 2 <= ActivitySession.capacity)
            .order_by(ActivitySession.starts_at)
            .limit(1)
        )
        return sessions.one()

    async def add_plan(self, title: str, day: date | None, logins: list[str]) -> Plan:
        owner, *members = (self.users[login] for login in logins)
        plan = await create_plan(self.database, owner.id, NewPlan(title=title, date=day), self.now)
        for member in members:
            await join_plan(self.database, member.id, plan.invite_code, self.now)
        return plan

    async def add_proposal(
        self, plan: Plan, title: str, voter_logins: list[str], day: date | None = None
    ) -> PlanItem:
        """The first voter proposes the activity, with its session on `day` if that is given."""
        activity = await self.get_activity(title)
        session_id = (await self.get_session(activity, day)).id if day else None
        new_item = NewPlanItem(activity_id=activity.id, session_id=session_id)
        item = await add_item(self.database, plan, self.users[voter_logins[0]], new_item, self.now)
        for login in voter_logins:
            await cast_vote(self.database, self.users[login].id, item.id, voted=True)
        return item

    async def add_shared_booking(self, item: PlanItem, login: str) -> None:
        user, seeder = self.users[login], BookingSeeder(self.factory, self.now)
        session = await self.database.get_one(ActivitySession, item.session_id)
        activity = await self.database.get_one(Activity, item.activity_id)
        seeder.add_booking(await seeder.load_family(user), session, activity, qty=1)
        session.booked += 1
        await set_booking_share(self.database, user.id, item.plan_id, item.id, is_shared=True)

    async def add_play_date(self) -> None:
        saturday = self.now.date() + relativedelta(days=2, weekday=SA)
        plan = await self.add_plan(
            "Cousins’ play date", saturday, ["nora", "priya", "marcus", "ruth"]
        )
        voter_logins = ["nora", "priya", "marcus"]
        top_item = await self.add_proposal(plan, "Little Dino Diggers", voter_logins, saturday)
        await self.add_proposal(plan, "Penguin Skate", ["ruth"], saturday)
        for login in ("priya", "marcus"):
            await self.add_shared_booking(top_item, login)
        for index, (login, text) in enumerate(PLAY_DATE_COMMENTS):
            age = timedelta(minutes=45) * (len(PLAY_DATE_COMMENTS) - index)
            await add_comment(self.database, plan, self.users[login], text, self.now - age)

    async def add_other_plans(self) -> None:
        day = self.now.date() + timedelta(weeks=3)
        birthday = await self.add_plan("Ava’s birthday treat", day, ["marcus", "nora"])
        await self.add_proposal(birthday, "A Day at Lakeshore Zoo", ["marcus"])
        await self.add_proposal(birthday, "Mini Pizza Makers", ["marcus", "nora"])
        rainy_day = await self.add_plan("Rainy day ideas", None, ["nora", "ruth"])
        await self.add_proposal(rainy_day, "Splat! Toddler Painting", ["ruth"])

    async def add_conversation(self, partner_login: str) -> None:
        age, read_count, messages = CONVERSATIONS[partner_login]
        nora_id, partner_id = self.users["nora"].id, self.users[partner_login].id
        conversation_id = await start_conversation(self.database, nora_id, partner_id, self.now)
        for index, (login, text, title) in enumerate(messages, start=1):
            activity_id = (await self.get_activity(title)).id if title else None
            message = NewMessage(client_message_id=uuid4(), text=text, activity_id=activity_id)
            sent_at = self.now - age - timedelta(minutes=7) * (len(messages) - index)
            await send_message(
                self.database, self.users[login].id, conversation_id, message, sent_at
            )
        await mark_conversation_read(self.database, nora_id, conversation_id, read_count)
        await mark_conversation_read(self.database, partner_id, conversation_id, len(messages))


async def seed_social(factory: Factory) -> None:
    users = {login: await get_seed_user(factory, f"{login}@example.com") for login in LOGINS}
    seeder = SocialSeeder(factory, factory.database, users, factory.adapters.clock.now())
    await seeder.add_play_date()
    await seeder.add_other_plans()
    for partner_login in CONVERSATIONS:
        await seeder.add_conversation(partner_login)
