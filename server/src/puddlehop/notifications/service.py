"""Notifying a user. The jobs look the user up when they run, so they honour later changes."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.adapters.email import Email
from puddlehop.adapters.push import PushDeferredError
from puddlehop.autocommit import execute_autocommit
from puddlehop.jobs.definitions import JobContext, RetryLaterError, define_job
from puddlehop.notifications.models import NotificationKind, NotificationOptOut

# Together well below the 4096 bytes that APNs and FCM accept, in any script.
MAX_PUSH_TITLE_LENGTH = 120
MAX_PUSH_BODY_LENGTH = 300

EMAIL_ADDRESS = select(User.email).where(User.id == bindparam("user_id"))
PUSH_RECIPIENT_ID = select(User.id).where(
    User.id == bindparam("user_id"),
    User.suspended_at.is_(None),
    ~exists().where(
        NotificationOptOut.user_id == User.id, NotificationOptOut.kind == bindparam("kind")
    ),
)


class Notification(BaseModel):
    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    path: str


def notify_user(
    database: AsyncSession,
    user_id: UUID,
    kind: NotificationKind,
    title: str,
    body: str,
    path: str,
    email: bool = False,
) -> None:
    """Enqueue a push, and an email if `email` is set, in the caller's transaction.

    `path` is the app link that a tap opens; see `links.paths.build_link_path`.
    """
    notification = Notification(user_id=user_id, kind=kind, title=title, body=body, path=path)
    push_job.enqueue(database, notification)
    if email:
        email_job.enqueue(database, notification)


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1] + "…"


@define_job("send_push", Notification)
async def push_job(context: JobContext, notification: Notification) -> None:
    parameters = {"user_id": notification.user_id, "kind": notification.kind}
    recipients = await execute_autocommit(context.database, PUSH_RECIPIENT_ID, parameters)
    if recipients.first() is None:
        return
    try:
        await context.push_sender.send(
            notification.user_id,
            truncate_text(notification.title, MAX_PUSH_TITLE_LENGTH),
            truncate_text(notification.body, MAX_PUSH_BODY_LENGTH),
            {"path": notification.path},
        )
    except PushDeferredError as error:
        raise RetryLaterError(str(error), min_delay=error.retry_after) from error


@define_job("send_notification_email", Notification)
async def email_job(context: JobContext, notification: Notification) -> None:
    parameters = {"user_id": notification.user_id}
    address = (await execute_autocommit(context.database, EMAIL_ADDRESS, parameters)).scalar()
    if address is not None:
        link = f"{context.public_url}{notification.path}"
        body = f"{notification.body}\n\nOpen in Puddlehop: {link}\n"
        await context.adapters.email_sender.send(Email(address, notification.title, body))
