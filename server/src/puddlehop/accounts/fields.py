"""Input fields of the account routes."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

CODE_LENGTH = 6
MAX_NAME_LENGTH = 60
MAX_TOKEN_LENGTH = 4096


def normalize_code(code: str) -> str:
    """Accept a code as it is pasted or typed: with spaces, hyphens or non-Latin digits."""
    digits = re.sub(r"[\s-]", "", code)
    if len(digits) != CODE_LENGTH or not digits.isdecimal():
        raise ValueError(f"must be {CODE_LENGTH} digits")
    return f"{int(digits):0{CODE_LENGTH}}"


def normalize_name(name: str) -> str:
    """Put `name` on one line; it appears in push titles and email subjects."""
    if not any(unicodedata.category(character)[0] in "LNS" for character in name):
        raise ValueError("must contain a letter, a digit or a symbol")
    return " ".join(name.split())


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
SignInCode = Annotated[str, AfterValidator(normalize_code)]
Name = Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)]
Token = Annotated[str, Field(min_length=1, max_length=MAX_TOKEN_LENGTH)]
