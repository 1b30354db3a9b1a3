from typing import Annotated

from fastapi import Depends, Request

from dev.factories import Factory
from dev.fakes import Fakes
from puddlehop.dependencies import AppAdapters, Database


async def get_fakes(request: Request) -> Fakes:
    fakes: Fakes = request.app.state.fakes
    return fakes


async def get_factory(database: Database, adapters: AppAdapters) -> Factory:
    return Factory(database, adapters)


AppFakes = Annotated[Fakes, Depends(get_fakes)]
RequestFactory = Annotated[Factory, Depends(get_factory)]
