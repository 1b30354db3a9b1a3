from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from puddlehop.accounts.fields import EmailAddress, Name, SignInCode, Token
from puddlehop.accounts.models import Role
from puddlehop.geo.coordinates import Latitude, Longitude
from puddlehop.schemas import ApiModel, CalendarDate, RequestModel


class PublicUser(ApiModel):
    """All that one user may see of another."""

    id: UUID
    display_name: str = Field(description="Never empty")
    avatar_url: str | None


class ChildProfile(ApiModel):
    id: UUID
    nickname: str
    birth_year: int
    birth_month: int | None


class UserProfile(ApiModel):
    """An account as its owner sees it."""

    id: UUID
    email: str | None
    role: Role
    display_name: str = Field(description="Empty until the user chooses one")
    avatar_url: str | None
    due_date: date | None
    home_lat: float | None
    home_lng: float | None
    children: list[ChildProfile] = Field(description="Oldest first")
    created_at: datetime


class ProfileChanges(RequestModel):
    """An omitted field keeps its value. Null clears any field but displayName."""

    display_name: Name | None = None
    avatar_url: str | None = Field(None, description="A url from the caller's POST /media")
    due_date: CalendarDate | None = None
    home_lat: Latitude | None = None
    home_lng: Longitude | None = None

    @model_validator(mode="after")
    def check_field_combinations(self) -> Self:
        if "display_name" in self.model_fields_set and self.display_name is None:
            raise ValueError("displayName must not be null")
        is_half_sent = len(self.model_fields_set & {"home_lat", "home_lng"}) == 1
        if is_half_sent or (self.home_lat is None) != (self.home_lng is None):
            raise ValueError("homeLat and homeLng must be set or cleared together")
        return self


class ChildInput(RequestModel):
    nickname: Name
    birth_year: int
    birth_month: Annotated[int, Field(ge=1, le=12)] | None = None


class EmailCodeRequest(RequestModel):
    email: EmailAddress


class EmailCodeVerification(RequestModel):
    email: EmailAddress
    code: SignInCode


class AppleNonceResponse(ApiModel):
    nonce: str


class AppleSignInRequest(RequestModel):
    identity_token: Token
    authorization_code: Token
    full_name: str | None = Field(None, description="Apple gives it on the first sign-in only")


class RefreshTokenRequest(RequestModel):
    refresh_token: Token


class SignInResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserProfile
