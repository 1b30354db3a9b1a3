from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from puddlehop.accounts.schemas import PublicUser
from puddlehop.posts.models import Visibility
from puddlehop.schemas import ApiModel, RequestModel

MIN_TEXT_LENGTH = 10
MAX_TEXT_LENGTH = 2000
MAX_PHOTO_COUNT = 6

PostText = Annotated[str, Field(min_length=MIN_TEXT_LENGTH, max_length=MAX_TEXT_LENGTH)]
PostPhotoUrls = Annotated[list[str], Field(max_length=MAX_PHOTO_COUNT)]


class NewPost(RequestModel):
    text: PostText
    photo_urls: PostPhotoUrls = Field(default_factory=list)
    client_request_id: UUID | None = Field(None, description="A repeat returns the first post")


class PostChanges(RequestModel):
    """An omitted or null field keeps its value."""

    text: PostText | None = None
    photo_urls: PostPhotoUrls | None = None


class PostDetail(ApiModel):
    id: UUID
    user_id: UUID | None
    author: PublicUser | None = Field(description="Null after the author's account is deleted")
    text: str
    photo_urls: list[str]
    thumbnail_urls: list[str] = Field(description="The same photos in card size")
    hidden: bool = Field(description="Whether only the author sees it; `visibility` says why")
    visibility: Visibility
    created_at: datetime
    edited_at: datetime | None
