"""Creating, replacing and deleting best-of lists and campaigns."""

from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.audit.models import AuditAction, AuditTargetType
from puddlehop.audit.service import EditorContext
from puddlehop.curation.editor_schemas import BestOfListInput, CampaignInput
from puddlehop.curation.models import BestOfList, Campaign
from puddlehop.curation.service import CampaignNotFoundError, ListNotFoundError
from puddlehop.errors import InvalidFieldError
from puddlehop.media.attachments import resolve_photo_urls

CollectionT = TypeVar("CollectionT", BestOfList, Campaign)

NOT_FOUND_ERRORS = {BestOfList: ListNotFoundError, Campaign: CampaignNotFoundError}
TARGET_TYPES = {BestOfList: AuditTargetType.LIST, Campaign: AuditTargetType.CAMPAIGN}


class UnknownActivityError(InvalidFieldError):
    code = "unknown_activity"


async def get_collection(
    database: AsyncSession, model: type[CollectionT], collection_id: UUID, lock: bool = False
) -> CollectionT:
    collection = await database.get(model, collection_id, with_for_update=lock)
    if collection is None:
        raise NOT_FOUND_ERRORS[model](f"{TARGET_TYPES[model]}_id={collection_id} does not exist")
    return collection


async def resolve_activity_ids(
    database: AsyncSession, activity_ids: list[UUID], current_ids: list[UUID]
) -> list[UUID]:
    """Return `activity_ids` without repeats. Each must be published, or in `current_ids`."""
    published_ids = await database.scalars(
        select(Activity.id).where(
            Activity.id.in_(activity_ids), Activity.status == ActivityStatus.PUBLISHED
        )
    )
    if unknown_ids := set(activity_ids).difference(published_ids, current_ids):
        raise UnknownActivityError(
            "activityIds", f"must be published activities, got {min(unknown_ids)}"
        )
    return list(dict.fromkeys(activity_ids))


async def fill_collection(
    context: EditorContext, collection: BestOfList | Campaign, body: BestOfListInput | CampaignInput
) -> None:
    if body.starts_on and body.ends_on and body.ends_on < body.starts_on:
        raise InvalidFieldError("endsOn", f"must not be before startsOn={body.starts_on}")
    columns = body.model_dump(exclude={"image_url"})
    columns["activity_ids"] = await resolve_activity_ids(
        context.database, body.activity_ids, collection.activity_ids
    )
    if isinstance(collection, Campaign) and isinstance(body, CampaignInput):
        [columns["photo_id"]] = await resolve_photo_urls(
            context.database, context.editor.id, [body.image_url], [collection.photo_id], "imageUrl"
        )
    for column, value in columns.items():
        setattr(collection, column, value)


def record_change(
    context: EditorContext, action: AuditAction, collection: BestOfList | Campaign
) -> None:
    target_type = TARGET_TYPES[type(collection)]
    context.record_action(action, target_type, collection.id, title=collection.title)


async def create_collection(
    context: EditorContext, model: type[CollectionT], body: BestOfListInput | CampaignInput
) -> CollectionT:
    collection = model(id=uuid4(), activity_ids=[])
    await fill_collection(context, collection, body)
    context.database.add(collection)
    record_change(context, AuditAction.CREATE, collection)
    return collection


async def replace_collection(
    context: EditorContext,
    model: type[CollectionT],
    collection_id: UUID,
    body: BestOfListInput | CampaignInput,
) -> CollectionT:
    collection = await get_collection(context.database, model, collection_id, lock=True)
    await fill_collection(context, collection, body)
    record_change(context, AuditAction.UPDATE, collection)
    return collection


async def delete_collection(
    context: EditorContext, model: type[CollectionT], collection_id: UUID
) -> None:
    collection = await get_collection(context.database, model, collection_id, lock=True)
    await context.database.delete(collection)
    record_change(context, AuditAction.DELETE, collection)
