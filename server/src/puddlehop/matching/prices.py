"""The price of an activity for a whole party."""

from collections.abc import Sequence

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from puddlehop.activities.models import Activity
from puddlehop.activities.schemas import ActivityCard
from puddlehop.activities.tickets import Party, build_ticket_count, compute_total_cents
from puddlehop.matching.schemas import PartyMatch

TICKET_COUNTS = (
    select(Activity, build_ticket_count())
    .options(joinedload(Activity.provider))
    .where(Activity.id == any_(bindparam("activity_ids", type_=ARRAY(Uuid))))
)


async def load_party_matches(
    database: AsyncSession, cards: Sequence[ActivityCard], party: Party
) -> list[PartyMatch]:
    """Return the cards, in their order, with the tickets that `party` needs."""
    cards_by_id = {card.id: card for card in cards}
    rows = await database.execute(
        TICKET_COUNTS, {"activity_ids": list(cards_by_id), **party._asdict()}
    )
    matches = {
        activity.id: PartyMatch(
            activity=cards_by_id[activity.id],
            is_bookable=activity.is_bookable,
            ticket_count=ticket_count,
            ticket_covers=activity.ticket_covers,
            total_cents=compute_total_cents(activity, ticket_count),
        )
        for activity, ticket_count in rows
    }
    return [matches[card.id] for card in cards if card.id in matches]
