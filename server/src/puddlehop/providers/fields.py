"""Input fields of a business profile. A blank phone or website is stored as null."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, ValidationError

from puddlehop.accounts.fields import normalize_name

MAX_NAME_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 5000
MAX_PHONE_LENGTH = 40
MAX_WEBSITE_LENGTH = 2000
MIN_PHONE_DIGIT_COUNT = 5
SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:/", re.IGNORECASE)
WEBSITE_PROBLEM = "must be an http:// or https:// address, or a domain such as example.com"


def normalize_website(text: str | None) -> str | None:
    if not text:
        return None
    try:
        url = HttpUrl(text if SCHEME_PATTERN.match(text) else f"https://{text}")
    except ValidationError:
        raise ValueError(WEBSITE_PROBLEM) from None
    # An email address parses as a user name and a host.
    if url.username or url.password or "." not in (url.host or ""):
        raise ValueError(WEBSITE_PROBLEM)
    return str(url)


def normalize_phone(text: str | None) -> str | None:
    if not text:
        return None
    if sum(character.isdecimal() for character in text) < MIN_PHONE_DIGIT_COUNT:
        raise ValueError(f"must have at least {MIN_PHONE_DIGIT_COUNT} digits")
    return " ".join(text.split())


ProviderName = Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)]
ProviderDescription = Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH)]
Phone = Annotated[str | None, Field(max_length=MAX_PHONE_LENGTH), AfterValidator(normalize_phone)]
Website = Annotated[
    str | None, Field(max_length=MAX_WEBSITE_LENGTH), AfterValidator(normalize_website)
]
