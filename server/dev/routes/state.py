from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request

from dev.databases import delete_all_rows
from dev.dependencies import AppFakes
from puddlehop.dependencies import Database
from puddlehop.schemas import RequestModel

router = APIRouter()


class ClockAdvance(RequestModel):
    seconds: float


@router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
async def reset_state(database: Database, fakes: AppFakes) -> None:
    await delete_all_rows(database)
    fakes.reset()


@router.post("/clock/advance", status_code=HTTPStatus.NO_CONTENT)
async def advance_clock(body: ClockAdvance, fakes: AppFakes, request: Request) -> None:
    fakes.clock.advance(timedelta(seconds=body.seconds))
    await request.app.state.job_runner.run_due_jobs()
