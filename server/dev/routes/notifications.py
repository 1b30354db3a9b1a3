from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dev.dependencies import AppFakes
from puddlehop.schemas import ApiModel

router = APIRouter()


class DeliveredPush(ApiModel):
    token: str
    title: str
    body: str
    data: dict[str, str]


class DeliveredPushes(ApiModel):
    items: list[DeliveredPush]


@router.get("/pushes")
async def list_pushes(
    user_id: Annotated[UUID, Query(alias="userId")], fakes: AppFakes
) -> DeliveredPushes:
    pushes = reversed(fakes.push_service.sent_pushes)
    return DeliveredPushes(items=[push for push in pushes if push.user_id == user_id])
