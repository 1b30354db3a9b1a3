from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.accounts.schemas import PublicUser
from puddlehop.accounts.users import build_public_user
from puddlehop.blocks.conditions import build_block_condition
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url
from puddlehop.posts.models import Post, Visibility
from puddlehop.posts.schemas import PostDetail

PublicUsers = Mapping[UUID | None, PublicUser]


def build_visible_filter(model: type[Post], viewer: User | None) -> ColumnElement[bool]:
    is_public = and_(model.visibility == Visibility.VISIBLE, model.deleted_at.is_(None))
    return is_public & ~build_block_condition(viewer.id, model.user_id) if viewer else is_public


def build_own_filter(model: type[Post], user_id: UUID) -> ColumnElement[bool]:
    return and_(model.user_id == user_id, model.deleted_at.is_(None))


async def load_public_users(
    database: AsyncSession, user_ids: Iterable[UUID | None], public_url: str
) -> PublicUsers:
    users = await database.scalars(select(User).where(User.id.in_(set(user_ids))))
    return {user.id: build_public_user(user, public_url) for user in users}


def build_post_detail(post: Post, authors: PublicUsers, public_url: str) -> PostDetail:
    def build_photo_urls(size: PhotoSize) -> list[str]:
        return [build_photo_url(public_url, photo_id, size) for photo_id in post.photo_ids]

    return PostDetail(
        id=post.id,
        user_id=post.user_id,
        author=authors.get(post.user_id),
        text=post.text,
        photo_urls=build_photo_urls(PhotoSize.FULL),
        thumbnail_urls=build_photo_urls(PhotoSize.CARD),
        hidden=post.visibility is not Visibility.VISIBLE,
        visibility=post.visibility,
        created_at=post.created_at,
        edited_at=post.edited_at,
    )
