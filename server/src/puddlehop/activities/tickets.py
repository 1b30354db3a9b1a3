"""How many tickets a party needs, by `ticket_unit`, and what they cost."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, Integer, bindparam, case, func

from puddlehop.activities.enums import TicketUnit
from puddlehop.activities.models import Activity


class Party(NamedTuple):
    child_count: int
    adult_count: int


def compute_total_cents(activity: Activity, qty: int) -> int:
    return activity.price_cents * qty


def build_ticket_count() -> ColumnElement[int]:
    """Build the ticket count for the `Party` in the parameters; it is at least 1."""
    child_count = bindparam("child_count", type_=Integer)
    adult_count = bindparam("adult_count", type_=Integer)
    ticket_count = case(
        (Activity.ticket_unit == TicketUnit.PERSON, child_count + adult_count),
        (Activity.ticket_unit == TicketUnit.FAMILY, 1),
        else_=child_count,
    )
    return func.greatest(ticket_count, 1, type_=Integer)
