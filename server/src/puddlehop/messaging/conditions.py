"""SQL expressions on conversations."""

from uuid import UUID

from sqlalchemy import ColumnElement, case

from puddlehop.accounts.models import User
from puddlehop.blocks.conditions import UserId, build_block_condition
from puddlehop.messaging.models import Conversation


def build_member_condition(user_id: UserId) -> ColumnElement[bool]:
    return (Conversation.first_user_id == user_id) | (Conversation.second_user_id == user_id)


def build_other_user_id(user_id: UserId) -> ColumnElement[UUID | None]:
    return case(
        (Conversation.first_user_id == user_id, Conversation.second_user_id),
        else_=Conversation.first_user_id,
    )


def build_reachable_condition(sender_id: UserId) -> ColumnElement[bool]:
    """Match each `User` whom `sender_id` may message."""
    return User.suspended_at.is_(None) & ~build_block_condition(sender_id, User.id)
