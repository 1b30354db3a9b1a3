from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from puddlehop.dependencies import Database
from puddlehop.errors import ApiError
from puddlehop.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


class DatabaseUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


@router.get("/health")
async def get_health(database: Database) -> Health:
    try:
        await database.execute(select(1))
    except (OSError, SQLAlchemyError) as error:
        raise DatabaseUnavailableError("the database does not answer") from error
    return Health(status="ok")
