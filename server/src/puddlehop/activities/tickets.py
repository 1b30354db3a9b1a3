"""How many tickets a party needs, by the wording of `ticket_covers`, and what they cost."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, Integer, bindparam, case, func

from puddlehop.activities.models import Activity

CHILD_NOUN = r"(child|kid|bab(y|ie)|toddler|infant|sibling)"
CHILDREN_PER_TICKET = {"one|1|a|per|each": 1, "two|2": 2, "three|3": 3, "four|4": 4}
PER_PERSON_PATTERN = r"\m(one|1|per|each) (person|guest|visitor|seat)\M"
PER_FAMILY_PATTERN = r"\m(family|household)\M"


class Party(NamedTuple):
    child_count: int
    adult_count: int


def compute_total_cents(activity: Activity, qty: int) -> int:
    return activity.price_cents * qty


def build_ticket_count() -> ColumnElement[int]:
    """Build the ticket count for the `Party` in the parameters; by default, one for each child."""
    child_count = bindparam("child_count", type_=Integer)
    adult_count = bindparam("adult_count", type_=Integer)
    covers = Activity.ticket_covers
    ticket_count = case(
        (covers == "", child_count),
        *(
            (
                covers.regexp_match(rf"\m({number}) {CHILD_NOUN}", "i"),
                (child_count + size - 1) // size,
            )
            for number, size in CHILDREN_PER_TICKET.items()
        ),
        (covers.regexp_match(PER_PERSON_PATTERN, "i"), child_count + adult_count),
        (covers.regexp_match(PER_FAMILY_PATTERN, "i"), 1),
        else_=child_count,
    )
    return func.greatest(ticket_count, 1, type_=Integer)
