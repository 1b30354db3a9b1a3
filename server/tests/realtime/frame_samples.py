"""A valid frame of each type, and reading the answer to any frame."""

from typing import get_args
from uuid import uuid4

from puddlehop.realtime.frames import AnyClientFrame
from tests.social import create_plan, post_message, propose_activity, start_conversation

FRAME_MODELS = {
    get_args(model.model_fields["type"].annotation)[0]: model for model in get_args(AnyClientFrame)
}


async def build_sample_frames(owner, member, activity):
    """`owner` and `member` share a plan and a conversation, in which `member` has written."""
    plan = await create_plan(owner, member)
    item = await propose_activity(owner, plan, activity)
    conversation_id = await start_conversation(owner, member)
    message = (await post_message(member, conversation_id)).json()
    fields_by_type = {
        "auth": {"token": "not a token"},
        "ping": {},
        "message.send": {
            "conversationId": conversation_id,
            "clientMessageId": str(uuid4()),
            "text": "Hello",
        },
        "message.received": {"messageId": message["id"]},
        "plan.join": {"planId": plan["id"]},
        "vote.cast": {"planItemId": item["id"], "voted": True},
    }
    return {name: {"type": name} | fields for name, fields in fields_by_type.items()}


async def send_and_collect_errors(socket, data):
    """Return the codes of the errors that answer `data`, or raise ConnectionClosed.

    Frames are handled in order, so the answer to a second, invalid frame marks the end.
    """
    marker_id = str(uuid4())
    await socket.send(data)
    await socket.send_frame("marker", clientMessageId=marker_id)
    error_codes = []
    while (frame := await socket.receive_frame()).get("clientMessageId") != marker_id:
        if frame["type"] == "error":
            error_codes.append(frame["code"])
    return error_codes
