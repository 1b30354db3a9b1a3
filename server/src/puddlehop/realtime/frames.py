"""The JSON frames of `/ws`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from puddlehop.messaging.schemas import MessageDetail, NewMessage
from puddlehop.schemas import ApiModel, RequestModel


class AuthFrame(RequestModel):
    type: Literal["auth"]
    token: str
    sends_receipts: bool = Field(
        False,
        description="If true, only `message.received` counts as a delivery and cancels the push",
    )


class MessageSendFrame(NewMessage):
    type: Literal["message.send"]
    conversation_id: UUID


class MessageReceivedFrame(RequestModel):
    type: Literal["message.received"]
    message_id: UUID


class PlanJoinFrame(RequestModel):
    type: Literal["plan.join"]
    plan_id: UUID


class VoteCastFrame(RequestModel):
    type: Literal["vote.cast"]
    plan_item_id: UUID
    voted: bool


class PingFrame(RequestModel):
    type: Literal["ping"]


AnyClientFrame = (
    AuthFrame | MessageSendFrame | MessageReceivedFrame | PlanJoinFrame | VoteCastFrame | PingFrame
)


class ClientFrame(RootModel[Annotated[AnyClientFrame, Field(discriminator="type")]]):
    """A frame that the app sends."""


class AuthAcceptedFrame(ApiModel):
    type: Literal["auth.accepted"] = "auth.accepted"


class MessageNewFrame(ApiModel):
    type: Literal["message.new"] = "message.new"
    message: MessageDetail


class PlanUpdatedFrame(ApiModel):
    type: Literal["plan.updated"] = "plan.updated"
    plan_id: UUID


class VoteUpdatedFrame(ApiModel):
    type: Literal["vote.updated"] = "vote.updated"
    plan_id: UUID
    plan_item_id: UUID
    votes: list[UUID]
    top_item_id: UUID | None


class PongFrame(ApiModel):
    type: Literal["pong"] = "pong"


class FrameReference(ApiModel):
    """The ids by which an error names the frame that it answers."""

    client_message_id: UUID | None = None
    plan_id: UUID | None = None
    plan_item_id: UUID | None = None


class ErrorFrame(FrameReference):
    type: Literal["error"] = "error"
    code: str
    message: str


AnyServerFrame = (
    AuthAcceptedFrame
    | MessageNewFrame
    | PlanUpdatedFrame
    | VoteUpdatedFrame
    | PongFrame
    | ErrorFrame
)


class ServerFrame(RootModel[Annotated[AnyServerFrame, Field(discriminator="type")]]):
    """A frame that the server sends."""
