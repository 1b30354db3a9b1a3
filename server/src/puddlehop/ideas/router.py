from dataclasses import replace
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from puddlehop.accounts.dependencies import CurrentUser, OptionalUser
from puddlehop.activities.dependencies import ViewerCardContext
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.geo.coordinates import Coordinates, Latitude, Longitude
from puddlehop.ideas import service, views
from puddlehop.ideas.cities import list_nearby_city_ids
from puddlehop.ideas.models import Idea
from puddlehop.ideas.schemas import IdeaChanges, IdeaDetail, NewIdea, OwnIdeaPage
from puddlehop.pagination import Page
from puddlehop.posts.service import check_author
from puddlehop.search.schemas import DEFAULT_RADIUS_KM, MAX_RADIUS_KM

router = APIRouter(tags=["ideas"])


@router.get("/ideas")
async def list_ideas(
    lat: Latitude,
    lng: Longitude,
    viewer: OptionalUser,
    database: Database,
    context: ViewerCardContext,
    radius_km: Annotated[
        float, Query(alias="radiusKm", ge=1, le=MAX_RADIUS_KM)
    ] = DEFAULT_RADIUS_KM,
    cursor: str | None = None,
) -> Page[IdeaDetail]:
    """List the ideas of nearby cities and of the caller's plan co-members, newest first."""
    center = Coordinates(lat, lng)
    city_ids = await list_nearby_city_ids(database, center, radius_km)
    return await views.list_feed(
        database, viewer, city_ids, cursor, replace(context, center=center)
    )


@router.post("/ideas", status_code=HTTPStatus.CREATED)
async def create_idea(
    body: NewIdea, user: CurrentUser, database: Database, context: ViewerCardContext
) -> IdeaDetail:
    idea = await service.create_idea(database, user, body, context.now)
    return await views.load_idea_detail(database, idea, context)


@router.patch("/ideas/{idea_id}")
async def update_idea(
    idea_id: UUID,
    body: IdeaChanges,
    user: CurrentUser,
    database: Database,
    context: ViewerCardContext,
) -> IdeaDetail:
    idea = await service.update_idea(database, user, idea_id, body, context.now)
    return await views.load_idea_detail(database, idea, context)


@router.delete("/ideas/{idea_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_idea(
    idea_id: UUID, user: CurrentUser, database: Database, now: CurrentTime
) -> None:
    await service.delete_idea(database, user, idea_id, now)


@router.get("/me/ideas")
async def list_own_ideas(
    user: CurrentUser, database: Database, context: ViewerCardContext, cursor: str | None = None
) -> OwnIdeaPage:
    """List the caller's ideas, newest first, with the hidden and removed ones."""
    return await views.list_own_ideas(database, user, cursor, context)


@router.get("/me/ideas/{idea_id}")
async def get_own_idea(
    idea_id: UUID, user: CurrentUser, database: Database, context: ViewerCardContext
) -> IdeaDetail:
    idea = check_author(await database.get(Idea, idea_id), idea_id, user.id)
    return await views.load_idea_detail(database, idea, context)
