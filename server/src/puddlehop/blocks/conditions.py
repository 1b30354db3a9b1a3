"""SQL conditions on blocks, for any query that shows one user's content to another."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from puddlehop.blocks.models import Block

UserId = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def build_has_blocked_condition(blocker_id: UserId, blocked_id: UserId) -> ColumnElement[bool]:
    return (
        exists()
        .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
        .correlate_except(Block)
    )


def build_block_condition(user_id: UserId, other_user_id: UserId) -> ColumnElement[bool]:
    """Match when either user has blocked the other. A null id never matches."""
    return build_has_blocked_condition(user_id, other_user_id) | build_has_blocked_condition(
        other_user_id, user_id
    )
