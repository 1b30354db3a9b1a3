"""Turns events into frames for this process's sockets, by their rights at that moment."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext
from puddlehop.blocks.conditions import build_block_condition
from puddlehop.events import Event, MessageStored, PlanChanged, VotesChanged
from puddlehop.messaging.models import Message
from puddlehop.messaging.pushes import cancel_message_push
from puddlehop.messaging.threads import load_message_details
from puddlehop.plans.models import PlanMember
from puddlehop.plans.votes import find_top_item_id, load_votes
from puddlehop.realtime.authorization import (
    ANY_OF_IDS,
    SignInEndedError,
    find_unauthorized_connections,
)
from puddlehop.realtime.connection import Connection
from puddlehop.realtime.frames import MessageNewFrame, PlanUpdatedFrame, VoteUpdatedFrame
from puddlehop.realtime.registry import ConnectionRegistry

MESSAGES = (
    select(
        Message.__table__,
        build_block_condition(Message.sender_id, Message.recipient_id).label("is_blocked"),
    )
    .where(Message.id == ANY_OF_IDS)
    .order_by(Message.sequence_number)
)


def list_candidates(registry: ConnectionRegistry, event: Event) -> list[Connection]:
    """Return the sockets that `event` concerns, before any check of their rights."""
    if isinstance(event, MessageStored):
        by_user = registry.by_user
        return by_user.list_open(event.recipient_id) + by_user.list_open(event.sender_id)
    return registry.by_plan.list_open(event.plan_id)


@dataclass(frozen=True)
class Delivery:
    database: AsyncSession
    registry: ConnectionRegistry
    now: datetime

    async def deliver_events(self, events: Sequence[Event]) -> None:
        connections = {
            connection for event in events for connection in list_candidates(self.registry, event)
        }
        for connection in await find_unauthorized_connections(self.database, connections, self.now):
            connection.close_unauthorized(SignInEndedError())
        if message_ids := [
            event.message_id for event in events if isinstance(event, MessageStored)
        ]:
            await self.deliver_messages(message_ids, connections)
        for event in events:
            if not isinstance(event, MessageStored):
                await self.deliver_plan_event(event, connections)

    async def deliver_messages(self, message_ids: list[UUID], connections: set[Connection]) -> None:
        rows = (await self.database.execute(MESSAGES, {"ids": message_ids})).all()
        # A card's photo URL depends on the address by which a client reaches the server.
        details = {
            url: await load_message_details(self.database, rows, CardContext(self.now, url))
            for url in {connection.public_url for connection in connections}
        }
        delivered_rows = []
        for index, row in enumerate(rows):
            senders = self.registry.by_user.list_open(row.sender_id)
            recipients = [] if row.is_blocked else self.registry.by_user.list_open(row.recipient_id)
            # A socket that has opened meanwhile gets the message when it catches up.
            for connection in connections.intersection(recipients + senders):
                connection.send_frame(
                    MessageNewFrame(message=details[connection.public_url][index])
                )
            if any(not connection.sends_receipts for connection in recipients):
                delivered_rows.append(row)
        for row in delivered_rows:
            await cancel_message_push(self.database, row.recipient_id, row.id)

    async def deliver_plan_event(
        self, event: PlanChanged | VotesChanged, connections: set[Connection]
    ) -> None:
        subscribers = connections.intersection(self.registry.by_plan.list_open(event.plan_id))
        frame = await self.load_plan_frame(event)
        member_ids = set(
            await self.database.scalars(select(PlanMember.user_id).filter_by(plan_id=event.plan_id))
        )
        for connection in subscribers:
            if connection.user_id in member_ids:
                connection.send_frame(frame)
            elif event.plan_id in connection.plan_ids:
                # A last frame without content: its refetch gets a 404, which closes the screen.
                connection.send_frame(PlanUpdatedFrame(plan_id=event.plan_id))
                self.registry.unsubscribe(connection, event.plan_id)

    async def load_plan_frame(
        self, event: PlanChanged | VotesChanged
    ) -> PlanUpdatedFrame | VoteUpdatedFrame:
        if isinstance(event, PlanChanged):
            return PlanUpdatedFrame(plan_id=event.plan_id)
        votes = await load_votes(self.database, event.plan_id)
        return VoteUpdatedFrame(
            plan_id=event.plan_id,
            plan_item_id=event.plan_item_id,
            votes=votes.get(event.plan_item_id, []),
            top_item_id=find_top_item_id(votes),
        )
