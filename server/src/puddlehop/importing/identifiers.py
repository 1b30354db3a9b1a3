"""The external id of each row, by which a later import finds the same activity."""

from collections import Counter
from hashlib import sha256

from puddlehop.importing.rows import ImportRow


class ExternalIdRegistry:
    """Assigns the ids of one file's rows, and refuses a row that repeats an earlier one."""

    def __init__(self) -> None:
        self.first_line_numbers: dict[str, int] = {}
        self.listing_counts: Counter[str] = Counter()

    def assign_id(self, row: ImportRow, values: dict[str, str], line_number: int) -> str:
        row_key = row.external_id or compute_digest(repr(values))
        first_line_number = self.first_line_numbers.setdefault(row_key, line_number)
        if first_line_number != line_number:
            subject = f"externalId {row.external_id!r}" if row.external_id else "the row"
            raise ValueError(f"{subject} repeats line {first_line_number}")
        return row.external_id or self.derive_id(row)

    def derive_id(self, row: ImportRow) -> str:
        """Identify the row by title and location, and by its order among rows that share both."""
        location = row.address or (row.lat, row.lng, row.postal_code)
        digest = compute_digest(f"{row.title}\n{location}".casefold())
        self.listing_counts[digest] += 1
        return f"{digest}-{self.listing_counts[digest]}"


def compute_digest(text: str) -> str:
    return sha256(text.encode()).hexdigest()[:32]
