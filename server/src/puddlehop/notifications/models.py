from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.adapters.push import DevicePlatform
from puddlehop.database import Base


class NotificationKind(StrEnum):
    BOOKINGS = "bookings"
    REMINDERS = "reminders"
    MESSAGES = "messages"
    PLANS = "plans"


class DeviceToken(Base):
    """One installation. It belongs to a sign-in, so that signing out deletes it."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[DevicePlatform]
    registered_at: Mapped[datetime]


class NotificationOptOut(Base):
    """A kind of push that a user has turned off."""

    __tablename__ = "notification_opt_outs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
