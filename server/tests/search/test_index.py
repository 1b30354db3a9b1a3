"""The triggers that keep the search index current, whichever code writes."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, text, update

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.providers.models import Provider


@pytest.fixture
def execute_and_commit(database):
    async def run_statement(statement):
        await database.execute(statement)
        await database.commit()

    return run_statement


async def test_edited_activity_is_found_by_its_new_words_only(
    factory, execute_and_commit, search_titles
):
    await factory.create_activity(title="Pottery")

    await execute_and_commit(update(Activity).values(title="Ceramics"))

    assert await search_titles(q="ceramics") == ["Ceramics"]
    assert await search_titles(q="pottery") == []


async def test_moved_activity_is_found_at_its_new_position(
    factory, execute_and_commit, search_titles
):
    await factory.create_activity(title="Pottery")

    await execute_and_commit(update(Activity).values(lat=51.5, lng=-0.1))

    assert await search_titles(q="pottery", lat=51.5, lng=-0.1) == ["Pottery"]


async def test_publishing_lists_the_activity(factory, execute_and_commit, search_titles):
    await factory.create_activity(title="Pottery", status="draft")

    await execute_and_commit(update(Activity).values(status="published"))

    assert await search_titles() == ["Pottery"]


async def test_renamed_provider_is_found_by_its_new_name(
    factory, execute_and_commit, search_titles
):
    await factory.create_activity(title="Pottery")

    await execute_and_commit(update(Provider).values(name="Kiln Kids"))

    assert await search_titles(q="kiln") == ["Pottery"]


async def test_words_of_a_draft_are_never_corrections(factory, search):
    await factory.create_activity(title="Trampoline", status="draft")

    assert (await search(q="trampolnie"))["correctedQuery"] is None


@pytest.mark.parametrize("statement", [update(Activity).values(status="draft"), delete(Activity)])
async def test_words_of_a_withdrawn_activity_are_never_corrections(
    factory, execute_and_commit, search, statement
):
    await factory.create_activity(title="Trampoline")

    await execute_and_commit(statement)

    assert (await search(q="trampolnie"))["correctedQuery"] is None


async def test_rating_update_does_not_reindex(factory, database, execute_and_commit):
    await factory.create_activity()
    row_version_query = text("SELECT xmin::text FROM search_entries")
    row_version = await database.scalar(row_version_query)

    await execute_and_commit(update(Activity).values(rating_avg=4.5, rating_count=2))

    assert await database.scalar(row_version_query) == row_version


async def test_writer_does_not_wait_for_another_that_uses_the_same_words(
    app, factory, search_titles
):
    first = await factory.create_activity(title="Pottery")
    second = await factory.create_activity(title="Pottery")
    rename = update(Activity).values(title="Pottery club")

    async with app.state.session_factory() as writer, app.state.session_factory() as other_writer:
        await writer.execute(rename.where(Activity.id == first.id))
        await other_writer.execute(text("SET LOCAL lock_timeout = '5s'"))
        await other_writer.execute(rename.where(Activity.id == second.id))
        await asyncio.gather(writer.commit(), other_writer.commit())

    assert await search_titles(q="pottery club") == ["Pottery club"] * 2


async def test_moved_session_is_found_on_its_new_date(factory, execute_and_commit, search_titles):
    session = await factory.create_session((await factory.create_activity(title="Pottery")).id)
    shift = timedelta(days=10)

    await execute_and_commit(
        update(ActivitySession).values(
            starts_at=session.starts_at + shift, ends_at=session.ends_at + shift
        )
    )

    assert await search_titles(fromDate="2027-01-23", toDate="2027-01-23") == ["Pottery"]


async def test_booking_a_seat_does_not_rewrite_the_entry(factory, database, execute_and_commit):
    await factory.create_session((await factory.create_activity()).id)
    row_version = text("SELECT xmin::text FROM search_entries")
    expected_version = await database.scalar(row_version)

    await execute_and_commit(update(ActivitySession).values(booked=1))

    assert await database.scalar(row_version) == expected_version
