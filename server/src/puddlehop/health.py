from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from puddlehop.dependencies import Database
from puddlehop.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: Database) -> Health:
    await database.execute(select(1))
    return Health(status="ok")
