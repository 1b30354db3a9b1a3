"""Events that tell every server process about a change. They carry ids, never content."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "puddlehop_events"


class MessageStored(BaseModel):
    kind: Literal["message"] = "message"
    message_id: UUID
    sender_id: UUID
    recipient_id: UUID


class PlanChanged(BaseModel):
    kind: Literal["plan"] = "plan"
    plan_id: UUID


class VotesChanged(BaseModel):
    kind: Literal["votes"] = "votes"
    plan_id: UUID
    plan_item_id: UUID


Event = MessageStored | PlanChanged | VotesChanged
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="kind")])


async def publish_event(database: AsyncSession, event: Event) -> None:
    """Send `event` when the caller's transaction commits."""
    await database.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
