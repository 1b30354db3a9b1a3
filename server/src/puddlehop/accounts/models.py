from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from puddlehop.database import Base, PrimaryKey

DEFAULT_PUBLIC_NAME = "Puddlehop member"


class Role(StrEnum):
    FAMILY = "family"
    PROVIDER = "provider"
    EDITOR = "editor"


class User(Base):
    """An account. Deletion removes the row, so a reference to it needs CASCADE or SET NULL."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "suspended_at", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # In lower case. Null when Apple shares no verified address.
    email: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(default=Role.FAMILY)
    # Empty until the user chooses one.
    display_name: Mapped[str] = mapped_column(default="")
    # `use_alter` breaks the cycle with the photo's reference to its uploader.
    avatar_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL", use_alter=True), index=True
    )
    due_date: Mapped[date | None]
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    # The latest sign-in, whose screen says that continuing accepts the terms.
    terms_accepted_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def public_name(self) -> str:
        """The name that other users see; never empty."""
        return self.display_name or DEFAULT_PUBLIC_NAME


class Child(Base):
    __tablename__ = "children"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    nickname: Mapped[str]
    birth_year: Mapped[int]
    birth_month: Mapped[int | None]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())


class AuthSession(Base):
    """One sign-in on one device. Its access tokens are valid only while the row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="raise")


class EmailCode(Base):
    """The latest sign-in code that was sent to an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AppleNonce(Base):
    __tablename__ = "apple_nonces"

    nonce: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AppleCredential(Base):
    __tablename__ = "apple_credentials"

    # The `sub` claim of Apple's identity token.
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Kept only to revoke it when the account is deleted.
    refresh_token: Mapped[str]
