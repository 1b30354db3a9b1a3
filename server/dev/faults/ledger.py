"""What the clients tried, and what the server acknowledged."""

from collections import defaultdict
from dataclasses import dataclass, field
from enum import StrEnum
from time import monotonic
from typing import NamedTuple
from uuid import UUID

# Is part of each message and review, and must never reach the log.
PRIVATE_TEXT = "Rhubarb crumble"


class Action(StrEnum):
    BROWSE = "browse"
    BOOK = "book"
    MESSAGE = "message"
    REVIEW = "review"
    REQUEST_CODE = "request code"


class Attempt(NamedTuple):
    action: Action
    started_at: float
    ended_at: float
    is_success: bool


@dataclass
class Ledger:
    attempts: list[Attempt] = field(default_factory=list)
    # The status in which each booking must end, by its id.
    booking_statuses: dict[str, str] = field(default_factory=dict)
    # By id.
    message_texts: dict[str, str] = field(default_factory=dict)
    review_texts: dict[str, str] = field(default_factory=dict)
    # The sequence numbers that each user has, from its socket or from catching up.
    received_numbers: defaultdict[UUID, set[int]] = field(default_factory=lambda: defaultdict(set))
    # Set when the clients are to finish their current action and begin no other.
    is_ending: bool = False

    def record_attempt(self, action: Action, started_at: float, is_success: bool) -> None:
        self.attempts.append(Attempt(action, started_at, monotonic(), is_success))

    def find_recovery_seconds(self, fault_end: float) -> dict[Action, float]:
        """Return the time to the first success of each action that was begun after `fault_end`."""
        seconds: dict[Action, float] = {}
        for attempt in self.attempts:
            if attempt.is_success and attempt.started_at >= fault_end:
                seconds.setdefault(attempt.action, attempt.ended_at - fault_end)
        return seconds
