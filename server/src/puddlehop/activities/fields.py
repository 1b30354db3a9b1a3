"""Field types and limits of a listing, for the importer and the provider's editor."""

from typing import Annotated
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import AfterValidator, Field, HttpUrl, ValidationError

MAX_TITLE_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 5000
MAX_ADDRESS_LENGTH = 300
MAX_TICKET_COVERS_LENGTH = 120
MAX_PHOTO_COUNT = 10
MAX_URL_LENGTH = 2000
MAX_SESSION_CAPACITY = 10_000


def normalize_web_url(url: str) -> str:
    try:
        return str(HttpUrl(url))
    except ValidationError:
        raise ValueError("must be an http:// or https:// address") from None


def check_time_zone(name: str) -> str:
    try:
        ZoneInfo(name)
    except (ZoneInfoNotFoundError, ValueError, OSError):
        raise ValueError("must be an IANA time zone such as America/Chicago") from None
    return name


Title = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Description = Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH)]
Address = Annotated[str, Field(max_length=MAX_ADDRESS_LENGTH)]
TicketCovers = Annotated[str, Field(max_length=MAX_TICKET_COVERS_LENGTH)]
WebUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH), AfterValidator(normalize_web_url)]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
Capacity = Annotated[int, Field(ge=1, le=MAX_SESSION_CAPACITY)]
