from typing import Annotated

from fastapi import Depends

from puddlehop.activities.cards import CardContext
from puddlehop.dependencies import CurrentTime, PublicUrl
from puddlehop.geo.coordinates import Coordinates, Latitude, Longitude


async def get_card_context(
    now: CurrentTime,
    public_url: PublicUrl,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> CardContext:
    center = None if lat is None or lng is None else Coordinates(lat, lng)
    return CardContext(now=now, public_url=public_url, center=center)


RequestCardContext = Annotated[CardContext, Depends(get_card_context)]
