from dataclasses import replace
from datetime import date
from typing import Annotated

from fastapi import Depends, Query, Response

from puddlehop.accounts.dependencies import OptionalAuthSession
from puddlehop.activities.cards import CardContext
from puddlehop.activities.fit import Family, load_family
from puddlehop.dependencies import CurrentTime, Database, PublicUrl
from puddlehop.errors import InvalidFieldError
from puddlehop.geo.coordinates import Coordinates, Latitude, Longitude
from puddlehop.schemas import CalendarDate


async def get_viewer_family(
    auth_session: OptionalAuthSession, database: Database, response: Response
) -> Family | None:
    if auth_session is None:
        return None
    response.headers["Cache-Control"] = "private"
    return await load_family(database, auth_session.user)


ViewerFamily = Annotated[Family | None, Depends(get_viewer_family)]


async def get_viewer_context(
    now: CurrentTime, public_url: PublicUrl, family: ViewerFamily
) -> CardContext:
    return CardContext(now=now, public_url=public_url, family=family)


# For a route whose own parameters give the position and the dates.
ViewerCardContext = Annotated[CardContext, Depends(get_viewer_context)]


async def get_card_context(
    context: ViewerCardContext,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
    from_date: Annotated[CalendarDate | None, Query(alias="fromDate")] = None,
    to_date: Annotated[CalendarDate | None, Query(alias="toDate")] = None,
) -> CardContext:
    if from_date and to_date and to_date < from_date:
        raise InvalidFieldError("toDate", f"must not be before fromDate={from_date}")
    center = None if lat is None or lng is None else Coordinates(lat, lng)
    return replace(context, center=center, from_date=from_date or date.min, to_date=to_date)


RequestCardContext = Annotated[CardContext, Depends(get_card_context)]
