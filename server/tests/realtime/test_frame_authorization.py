"""The authorization matrix of the socket. `tests/contract/access.py` has that of the routes."""

import json

import pytest
from sqlalchemy import delete, func, select, update
from websockets.exceptions import ConnectionClosed

from puddlehop.accounts.models import Role, User
from puddlehop.jobs.models import Job
from tests.contract.access import NOOP, OK, Access
from tests.realtime.frame_samples import FRAME_MODELS, build_sample_frames, send_and_collect_errors

# The close code. 404 is an error frame whose code ends in "not_found".
CLOSED = 4401

# fmt: off
FRAME_ACCESS = {
    #                          guest   stranger member owner other_provider editor suspended deleted
    "auth":             Access(CLOSED, OK,      OK,    OK,   OK,            OK,    CLOSED, CLOSED),
    "ping":             Access(CLOSED, OK,      OK,    OK,   OK,            OK,    OK,     OK),
    "message.send":     Access(CLOSED, 404,     OK,    OK,   404,           404,   CLOSED, CLOSED),
    "message.received": Access(CLOSED, NOOP,    NOOP,  OK,   NOOP,          NOOP,  CLOSED, CLOSED),
    "plan.join":        Access(CLOSED, 404,     OK,    OK,   404,           404,   CLOSED, CLOSED),
    "vote.cast":        Access(CLOSED, 404,     OK,    OK,   404,           404,   CLOSED, CLOSED),
}
# fmt: on


@pytest.fixture
async def frames(family, friend, factory):
    return await build_sample_frames(family, friend, await factory.create_activity())


@pytest.fixture
async def user_client(caller, family, friend, create_user_client, create_provider_client):
    """The suspended and the deleted caller are the owner, whom `socket` suspends or deletes."""
    match caller:
        case "guest":
            return None
        case "stranger":
            return await create_user_client()
        case "member":
            return friend
        case "other_provider":
            return await create_provider_client()
        case "editor":
            return await create_user_client(role=Role.EDITOR)
    return family


@pytest.fixture
async def socket(
    frame_type, caller, user_client, frames, open_socket, collect_frames, database, clock
):
    if frame_type == "auth" or caller == "guest":
        socket = await open_socket()
    else:
        socket = await open_socket(user_client, sendsReceipts=True)
        await collect_frames(user_client, socket)
    if caller == "suspended":
        await database.execute(
            update(User).filter_by(id=user_client.user_id).values(suspended_at=clock.now())
        )
    elif caller == "deleted":
        await database.execute(delete(User).filter_by(id=user_client.user_id))
    await database.commit()
    return socket


async def send_and_classify(socket, frame, database):
    count_jobs = select(func.count(Job.id))
    job_count = await database.scalar(count_jobs)
    try:
        error_codes = await send_and_collect_errors(socket, json.dumps(frame))
    except ConnectionClosed as closure:
        return closure.rcvd.code
    if error_codes:
        return 404 if error_codes[0].endswith("not_found") else error_codes[0]
    # A receipt has no answer; its effect is to delete the job that pushes the message.
    is_ignored = (
        frame["type"] == "message.received" and await database.scalar(count_jobs) == job_count
    )
    return NOOP if is_ignored else OK


def test_matrix_lists_exactly_the_frames():
    assert FRAME_ACCESS.keys() == FRAME_MODELS.keys()


@pytest.mark.parametrize("caller", Access._fields)
@pytest.mark.parametrize("frame_type", FRAME_ACCESS)
async def test_frame_has_the_listed_outcome(
    frame_type, caller, user_client, socket, frames, database
):
    frame = frames[frame_type]
    if frame_type == "auth" and user_client:
        frame["token"] = user_client.access_token

    outcome = await send_and_classify(socket, frame, database)

    assert outcome == getattr(FRAME_ACCESS[frame_type], caller)
