from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.workflows import account_deletion
from puddlehop.workflows.deletion_preview import DeletionPreview, load_deletion_preview

router = APIRouter(tags=["profile"])


@router.get("/me/deletion-preview")
async def get_deletion_preview(
    user: CurrentUser, database: Database, now: CurrentTime
) -> DeletionPreview:
    return await load_deletion_preview(database, user.id, now)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
    delete_reviews: Annotated[bool, Query(alias="deleteReviews")] = False,
) -> None:
    await account_deletion.delete_account(
        account_deletion.AccountDeletion(database, user, now, delete_reviews)
    )
