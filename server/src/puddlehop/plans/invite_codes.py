"""Invite codes: 12 characters of Crockford's base 32, which is 60 bits, as in 7G2K-M9QX-4TBD."""

import re
import secrets
from textwrap import wrap

from anyascii import anyascii

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 12
GROUP_LENGTH = 4
LOOKALIKES = str.maketrans("OIL", "011")
INVITE_PATH_PREFIX = "/links/invites/"
# What follows the code in a link is punctuation or an advertiser's parameters.
LINK_PATTERN = re.compile(r"LINKS/INVITES/([A-Z0-9-]+)")


def format_invite_code(characters: str) -> str:
    return "-".join(wrap(characters, GROUP_LENGTH))


def generate_invite_code() -> str:
    return format_invite_code("".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH)))


def normalize_invite_code(text: str) -> str:
    """Return the stored form of a code that was typed, or pasted as its link."""
    text = anyascii(text).upper()
    link_match = LINK_PATTERN.search(text)
    characters = re.sub(r"[^A-Z0-9]", "", link_match[1] if link_match else text)
    return format_invite_code(characters.translate(LOOKALIKES))


def build_invite_path(invite_code: str) -> str:
    return f"{INVITE_PATH_PREFIX}{invite_code}"
