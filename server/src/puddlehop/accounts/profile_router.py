from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts import children, users
from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.accounts.schemas import ChildInput, ChildProfile, ProfileChanges, UserProfile
from puddlehop.dependencies import CurrentTime, Database, PublicUrl

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(user: CurrentUser, database: Database, public_url: PublicUrl) -> UserProfile:
    return await users.load_profile(database, user, public_url)


@router.patch("/me")
async def update_profile(
    body: ProfileChanges, user: CurrentUser, database: Database, public_url: PublicUrl
) -> UserProfile:
    await users.apply_profile_changes(database, user, body)
    return await users.load_profile(database, user, public_url)


@router.post("/me/children", status_code=HTTPStatus.CREATED)
async def add_child(
    body: ChildInput, user: CurrentUser, database: Database, now: CurrentTime
) -> ChildProfile:
    return ChildProfile.model_validate(await children.add_child(database, user.id, body, now))


@router.put("/me/children/{child_id}")
async def update_child(
    child_id: UUID, body: ChildInput, user: CurrentUser, database: Database, now: CurrentTime
) -> ChildProfile:
    child = await children.replace_child(database, user.id, child_id, body, now)
    return ChildProfile.model_validate(child)


@router.delete("/me/children/{child_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_child(child_id: UUID, user: CurrentUser, database: Database) -> None:
    await children.remove_child(database, user.id, child_id)
