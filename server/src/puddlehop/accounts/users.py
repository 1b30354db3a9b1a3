"""Creating users, and the two views of one: the owner's and everyone else's."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.auth_sessions import SignIn
from puddlehop.accounts.models import Child, User
from puddlehop.accounts.schemas import (
    ChildProfile,
    ProfileChanges,
    PublicUser,
    SignInResponse,
    UserProfile,
)
from puddlehop.media.attachments import resolve_photo_urls
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url


async def get_or_create_user(database: AsyncSession, email: str | None, now: datetime) -> User:
    """Return the account of the verified address `email`; None always creates an account."""
    users = await database.scalars(
        insert(User)
        .values(email=email, terms_accepted_at=now, created_at=now)
        # Unlike DO NOTHING, this returns the existing row.
        .on_conflict_do_update(index_elements=[User.email], set_={"terms_accepted_at": now})
        .returning(User)
    )
    return users.one()


def build_avatar_url(user: User, public_url: str) -> str | None:
    if user.avatar_photo_id is None:
        return None
    return build_photo_url(public_url, user.avatar_photo_id, PhotoSize.CARD)


def build_public_user(user: User, public_url: str) -> PublicUser:
    return PublicUser(
        id=user.id, display_name=user.public_name, avatar_url=build_avatar_url(user, public_url)
    )


async def load_profile(database: AsyncSession, user: User, public_url: str) -> UserProfile:
    children = await database.scalars(
        select(Child)
        .where(Child.user_id == user.id)
        .order_by(Child.birth_year, Child.birth_month, Child.sequence_number)
    )
    return UserProfile(
        id=user.id,
        email=user.email,
        role=user.role,
        display_name=user.display_name,
        avatar_url=build_avatar_url(user, public_url),
        due_date=user.due_date,
        home_lat=user.home_lat,
        home_lng=user.home_lng,
        children=[ChildProfile.model_validate(child) for child in children],
        created_at=user.created_at,
    )


async def load_sign_in_response(
    database: AsyncSession, sign_in: SignIn, public_url: str
) -> SignInResponse:
    return SignInResponse(
        access_token=sign_in.access_token,
        refresh_token=sign_in.refresh_token,
        user=await load_profile(database, sign_in.user, public_url),
    )


async def resolve_avatar_url(
    database: AsyncSession, user: User, avatar_url: str | None
) -> UUID | None:
    if avatar_url is None:
        return None
    [photo_id] = await resolve_photo_urls(
        database, user.id, [avatar_url], [user.avatar_photo_id], field="avatarUrl"
    )
    return photo_id


async def apply_profile_changes(
    database: AsyncSession, user: User, changes: ProfileChanges
) -> None:
    if "avatar_url" in changes.model_fields_set:
        user.avatar_photo_id = await resolve_avatar_url(database, user, changes.avatar_url)
    for column, value in changes.model_dump(exclude_unset=True, exclude={"avatar_url"}).items():
        setattr(user, column, value)
