"""The rules that reviews, tips and ideas share.

A write takes its locks in this order: the acting user, the post's author, the activity of a
review, the post, the moderation case. Account deletion starts with the user too, so none of them
can deadlock.
"""

import hashlib
import re
import unicodedata
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.media.attachments import resolve_photo_urls
from puddlehop.posts.errors import PostHiddenError, PostNotFoundError, PostRemovedError
from puddlehop.posts.models import Post, Visibility
from puddlehop.posts.schemas import NewPost, PostChanges

PostT = TypeVar("PostT", bound=Post)


def compute_text_hash(text: str) -> str:
    """Hash `text` without its case, spacing and punctuation."""
    word_characters = re.sub(r"\W", "", unicodedata.normalize("NFKC", text).casefold())
    return hashlib.sha256((word_characters or text).encode()).hexdigest()


async def lock_post(
    database: AsyncSession, model: type[PostT], *conditions: ColumnElement[bool]
) -> PostT | None:
    return await database.scalar(
        select(model)
        .where(*conditions)
        .limit(1)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def check_author(post: PostT | None, post_id: UUID, user_id: UUID) -> PostT:
    if post is None or post.user_id != user_id or post.deleted_at is not None:
        raise PostNotFoundError(post_id)
    return post


async def find_retried_post(
    database: AsyncSession, model: type[PostT], user_id: UUID, request: NewPost
) -> PostT | None:
    if request.client_request_id is None:
        return None
    return await database.scalar(
        select(model).where(
            model.user_id == user_id, model.client_request_id == request.client_request_id
        )
    )


async def check_not_moderated(database: AsyncSession, post: Post, text: str) -> None:
    """Refuse to write a removed post, or to repeat the text of a hidden or removed one."""
    if post.visibility is Visibility.REMOVED:
        raise PostRemovedError(post.id)
    model = type(post)
    original = await database.scalar(
        select(model).where(
            model.user_id == post.user_id,
            model.text_hash == compute_text_hash(text),
            model.visibility != Visibility.VISIBLE,
            model.id != post.id,
        )
    )
    if original is None:
        return
    if original.visibility is Visibility.REMOVED:
        raise PostRemovedError(original.id)
    raise PostHiddenError(original.id)


async def set_content(
    database: AsyncSession, post: Post, user_id: UUID, content: NewPost | PostChanges
) -> None:
    text = content.text or post.text
    await check_not_moderated(database, post, text)
    if content.photo_urls is not None:
        post.photo_ids = await resolve_photo_urls(
            database, user_id, content.photo_urls, post.photo_ids or []
        )
    post.text, post.text_hash = text, compute_text_hash(text)


async def publish_post(
    database: AsyncSession, post: Post, user_id: UUID, request: NewPost, now: datetime
) -> None:
    """Fill `post` from `request`. A deleted post returns with its visibility and its reports."""
    await set_content(database, post, user_id, request)
    post.client_request_id = request.client_request_id
    post.created_at = now
    post.edited_at = post.deleted_at = None


async def delete_post(database: AsyncSession, post: Post, now: datetime) -> None:
    post.deleted_at = now
    post.client_request_id = None
    await purge_if_deleted(database, post)


async def purge_if_deleted(database: AsyncSession, post: Post) -> None:
    """Erase as much of a deleted post as moderation no longer needs."""
    if post.deleted_at is None or post.has_open_reports:
        return
    if post.visibility is Visibility.REMOVED:
        post.text, post.photo_ids = "", []
    else:
        await database.delete(post)
