"""What each client frame does. A handler holds a database connection only while it runs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext
from puddlehop.database import SessionFactory
from puddlehop.messaging.pushes import cancel_message_push
from puddlehop.messaging.sending import send_message
from puddlehop.messaging.threads import get_sent_message
from puddlehop.plans.access import get_plan
from puddlehop.plans.votes import cast_vote
from puddlehop.realtime.authorization import SignInEndedError, find_unauthorized_connections
from puddlehop.realtime.connection import Connection
from puddlehop.realtime.frames import (
    AnyClientFrame,
    AuthFrame,
    MessageNewFrame,
    MessageReceivedFrame,
    MessageSendFrame,
    PingFrame,
    PlanJoinFrame,
    PlanUpdatedFrame,
    PongFrame,
    VoteCastFrame,
)
from puddlehop.realtime.hub import Hub
from puddlehop.realtime.parsing import InvalidFrameError


@dataclass(frozen=True, slots=True)
class FrameHandler:
    connection: Connection
    hub: Hub
    session_factory: SessionFactory

    async def handle_frame(self, frame: AnyClientFrame) -> None:
        match frame:
            case MessageSendFrame():
                await self.handle_message_send(frame)
            case MessageReceivedFrame():
                await self.handle_message_received(frame)
            case PlanJoinFrame():
                await self.handle_plan_join(frame)
            case VoteCastFrame():
                await self.handle_vote_cast(frame)
            case PingFrame():
                self.connection.send_frame(PongFrame())
            case AuthFrame():
                raise InvalidFrameError("auth must be sent once, as the first frame")

    async def check_authorization(self, database: AsyncSession) -> None:
        if await find_unauthorized_connections(database, [self.connection], self.hub.clock.now()):
            raise SignInEndedError

    @asynccontextmanager
    async def begin_authorized_transaction(self) -> AsyncIterator[AsyncSession]:
        async with self.session_factory.begin() as database:
            await self.check_authorization(database)
            yield database

    async def handle_message_send(self, frame: MessageSendFrame) -> None:
        sender_id = self.connection.user_id
        now = self.hub.clock.now()
        async with self.begin_authorized_transaction() as database:
            # A new message is acknowledged by its event, which reaches the sender too.
            if not await send_message(database, sender_id, frame.conversation_id, frame, now):
                context = CardContext(now, self.connection.public_url)
                message = await get_sent_message(
                    database, sender_id, frame.conversation_id, frame.client_message_id, context
                )
                self.connection.send_frame(MessageNewFrame(message=message))

    async def handle_message_received(self, frame: MessageReceivedFrame) -> None:
        async with self.hub.autocommit_session_factory() as database:
            await self.check_authorization(database)
            await cancel_message_push(database, self.connection.user_id, frame.message_id)

    async def handle_plan_join(self, frame: PlanJoinFrame) -> None:
        async with self.begin_authorized_transaction() as database:
            await get_plan(database, self.connection.user_id, frame.plan_id)
        self.hub.registry.subscribe(self.connection, frame.plan_id)
        self.connection.send_frame(PlanUpdatedFrame(plan_id=frame.plan_id))

    async def handle_vote_cast(self, frame: VoteCastFrame) -> None:
        user_id = self.connection.user_id
        async with self.begin_authorized_transaction() as database:
            plan_id = await cast_vote(database, user_id, frame.plan_item_id, frame.voted)
            # Before the commit, so that the vote's own event answers this frame.
            self.hub.registry.subscribe(self.connection, plan_id)
