"""Each message schedules a push, which a delivery to the recipient's open app cancels."""

from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.models import Activity
from puddlehop.blocks.conditions import build_block_condition
from puddlehop.jobs.definitions import JobContext, define_job
from puddlehop.jobs.models import Job
from puddlehop.links.paths import LinkKind, build_link_path
from puddlehop.messaging.models import Message
from puddlehop.notifications.models import NotificationKind
from puddlehop.notifications.service import Notification, push_job
from puddlehop.providers.models import Provider

PUSH_DELAY = timedelta(seconds=2)

CANCEL_PUSH = (
    delete(Job)
    .where(
        Job.id == Message.push_job_id,
        Message.id == bindparam("message_id"),
        Message.recipient_id == bindparam("recipient_id"),
    )
    .execution_options(synchronize_session=False)
)


class MessagePushPayload(BaseModel):
    message_id: UUID


@define_job("push_message", MessagePushPayload)
async def message_push_job(context: JobContext, payload: MessagePushPayload) -> None:
    rows = await context.database.execute(
        select(Message, User, Provider.name, Activity.title)
        .join(User, User.id == Message.sender_id)
        .outerjoin(Provider, Provider.owner_id == User.id)
        .outerjoin(Activity, Activity.id == Message.activity_id)
        .where(Message.id == payload.message_id, ~Message.is_read)
        .where(Message.recipient_id.is_not(None))
        .where(~build_block_condition(Message.sender_id, Message.recipient_id))
    )
    if row := rows.one_or_none():
        message, sender, provider_name, activity_title = row
        notification = Notification(
            user_id=message.recipient_id,
            kind=NotificationKind.MESSAGES,
            title=" · ".join(filter(None, [sender.public_name, provider_name])),
            body=message.text or f"Shared {activity_title or 'an activity'}",
            path=build_link_path(LinkKind.CONVERSATION, message.conversation_id),
        )
        # Not enqueued, so that each retry checks the message again and no job holds its text.
        await push_job.handler(context, notification)


async def cancel_message_push(database: AsyncSession, recipient_id: UUID, message_id: UUID) -> None:
    await database.execute(CANCEL_PUSH, {"message_id": message_id, "recipient_id": recipient_id})
