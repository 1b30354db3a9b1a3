"""Mounted under /editor, which enforces the role."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.activities.dependencies import RequestCardContext
from puddlehop.audit.service import RequestEditorContext
from puddlehop.curation import editing, editor_views
from puddlehop.curation.editor_schemas import (
    BestOfListInput,
    CampaignInput,
    EditorCampaign,
    EditorCampaignDetail,
    EditorList,
    EditorListDetail,
)
from puddlehop.curation.models import BestOfList, Campaign
from puddlehop.dependencies import Database
from puddlehop.pagination import Page

router = APIRouter()


@router.get("/lists")
async def list_editor_lists(
    database: Database, cards: RequestCardContext, cursor: str | None = None
) -> Page[EditorList]:
    """List the best-of lists by title. `state` follows the date in each list's region."""
    return await editor_views.list_best_of_lists(database, cursor, cards)


@router.post("/lists", status_code=HTTPStatus.CREATED)
async def create_best_of_list(
    body: BestOfListInput, context: RequestEditorContext, cards: RequestCardContext
) -> EditorListDetail:
    best_of_list = await editing.create_collection(context, BestOfList, body)
    return await editor_views.load_list_detail(context.database, best_of_list, cards)


@router.get("/lists/{list_id}")
async def get_editor_list(
    list_id: UUID, database: Database, cards: RequestCardContext
) -> EditorListDetail:
    best_of_list = await editing.get_collection(database, BestOfList, list_id)
    return await editor_views.load_list_detail(database, best_of_list, cards)


@router.put("/lists/{list_id}")
async def replace_best_of_list(
    list_id: UUID, body: BestOfListInput, context: RequestEditorContext, cards: RequestCardContext
) -> EditorListDetail:
    best_of_list = await editing.replace_collection(context, BestOfList, list_id, body)
    return await editor_views.load_list_detail(context.database, best_of_list, cards)


@router.delete("/lists/{list_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_best_of_list(list_id: UUID, context: RequestEditorContext) -> None:
    await editing.delete_collection(context, BestOfList, list_id)


@router.get("/campaigns")
async def list_editor_campaigns(
    database: Database, cards: RequestCardContext, cursor: str | None = None
) -> Page[EditorCampaign]:
    """List the campaigns, latest end first. `state` follows the date at `lat`, `lng`, or in UTC."""
    return await editor_views.list_campaigns(database, cursor, cards)


@router.post("/campaigns", status_code=HTTPStatus.CREATED)
async def create_campaign(
    body: CampaignInput, context: RequestEditorContext, cards: RequestCardContext
) -> EditorCampaignDetail:
    campaign = await editing.create_collection(context, Campaign, body)
    return await editor_views.load_campaign_detail(context.database, campaign, cards)


@router.get("/campaigns/{campaign_id}")
async def get_editor_campaign(
    campaign_id: UUID, database: Database, cards: RequestCardContext
) -> EditorCampaignDetail:
    campaign = await editing.get_collection(database, Campaign, campaign_id)
    return await editor_views.load_campaign_detail(database, campaign, cards)


@router.put("/campaigns/{campaign_id}")
async def replace_campaign(
    campaign_id: UUID, body: CampaignInput, context: RequestEditorContext, cards: RequestCardContext
) -> EditorCampaignDetail:
    campaign = await editing.replace_collection(context, Campaign, campaign_id, body)
    return await editor_views.load_campaign_detail(context.database, campaign, cards)


@router.delete("/campaigns/{campaign_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_campaign(campaign_id: UUID, context: RequestEditorContext) -> None:
    await editing.delete_collection(context, Campaign, campaign_id)
