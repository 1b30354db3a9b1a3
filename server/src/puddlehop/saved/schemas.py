from uuid import UUID

from puddlehop.schemas import ApiModel


class SavedActivityIds(ApiModel):
    activity_ids: list[UUID]
