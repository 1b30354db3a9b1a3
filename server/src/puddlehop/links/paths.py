"""App link paths, which are the same under the app's scheme, under https and in push data."""

from enum import StrEnum
from uuid import UUID

APP_SCHEME = "puddlehop"


class LinkKind(StrEnum):
    ACTIVITY = "activities"
    LIST = "lists"
    CAMPAIGN = "campaigns"
    BOOKING = "bookings"
    PLAN = "plans"
    CONVERSATION = "conversations"


def build_link_path(kind: LinkKind, target_id: UUID) -> str:
    return f"/links/{kind}/{target_id}"


def build_scheme_url(path: str) -> str:
    return f"{APP_SCHEME}://{path.removeprefix('/')}"
