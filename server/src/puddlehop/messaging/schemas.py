from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from puddlehop.accounts.schemas import PublicUser
from puddlehop.activities.schemas import ActivityCard
from puddlehop.schemas import ApiModel, RequestModel

MAX_MESSAGE_LENGTH = 2000
MAX_SEQUENCE_NUMBER = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE_NUMBER)]


class NewConversation(RequestModel):
    user_id: UUID


class NewMessage(RequestModel):
    client_message_id: UUID = Field(description="Chosen by the sender; a repeat is stored once")
    text: str = Field("", max_length=MAX_MESSAGE_LENGTH)
    activity_id: UUID | None = None

    @model_validator(mode="after")
    def check_has_content(self) -> Self:
        if not self.text and self.activity_id is None:
            raise ValueError("text must not be empty without an activityId")
        return self


class ReadPosition(RequestModel):
    sequence_number: SequenceNumber = Field(description="Of the newest message that was shown")


class MessageDetail(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence_number: int = Field(description="1, 2, 3, ...; only a deleted account leaves gaps")
    sender_id: UUID
    client_message_id: UUID
    text: str
    activity_id: UUID | None
    activity: ActivityCard | None = Field(
        None, description="Null beside an activityId when the activity is no longer published"
    )
    sent_at: datetime


class MissedMessages(ApiModel):
    items: list[MessageDetail] = Field(description="Oldest first")
    has_more: bool


class ConversationSummary(ApiModel):
    id: UUID
    member_ids: list[UUID]
    other_user: PublicUser | None = Field(description="Null after that account is deleted")
    provider_name: str | None = Field(description="The business that the other user runs")
    shared_plan_title: str | None = Field(description="The newest plan that both users are in")
    last_message: MessageDetail | None
    last_message_at: datetime | None
    unread_count: int
    is_blocked: bool = Field(description="Whether the caller has blocked the other user")


class UnreadTotal(ApiModel):
    unread_count: int
