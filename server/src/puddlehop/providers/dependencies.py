from typing import Annotated

from fastapi import Depends

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.dependencies import Database
from puddlehop.providers.models import Provider
from puddlehop.providers.service import get_owned_provider


async def get_current_provider(user: CurrentUser, database: Database) -> Provider:
    return await get_owned_provider(database, user)


CurrentProvider = Annotated[Provider, Depends(get_current_provider)]
