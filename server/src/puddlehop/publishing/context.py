from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.dependencies import CurrentTime, Database, PublicUrl


@dataclass(frozen=True)
class ViewContext:
    """What the owner's views of activities and sessions depend on."""

    database: AsyncSession
    now: datetime
    public_url: str


async def get_view_context(
    database: Database, now: CurrentTime, public_url: PublicUrl
) -> ViewContext:
    return ViewContext(database, now, public_url)


RequestViewContext = Annotated[ViewContext, Depends(get_view_context)]
