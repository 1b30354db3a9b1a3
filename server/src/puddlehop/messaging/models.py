from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey


class Conversation(Base):
    """Two users, with the lower id first, so that a pair has one row. A deleted user is null."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("first_user_id < second_user_id", name="users_are_ordered"),
    )

    id: Mapped[PrimaryKey]
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    second_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]

    @property
    def member_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.first_user_id, self.second_user_id) if user_id]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_message_id", "conversation_id"),
        Index(None, "recipient_id", "is_read", "conversation_id"),
        Index(None, "activity_id", postgresql_where="activity_id IS NOT NULL"),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # 1, 2, 3, ... in commit order within the conversation.
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_message_id: Mapped[UUID]
    text: Mapped[str]
    activity_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("activities.id", ondelete="SET NULL")
    )
    sent_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(server_default=false())
    # Not a foreign key, because the job's row is deleted within seconds.
    push_job_id: Mapped[int] = mapped_column(BigInteger)
