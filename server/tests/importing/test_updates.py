from sqlalchemy import func, select, update

from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.importing.service import BATCH_ROW_COUNT
from puddlehop.providers.models import Provider

SESSION = {"firstDate": "2095-03-01", "startTime": "10:00", "endTime": "11:00", "capacity": "8"}


async def list_sessions(database):
    query = select(ActivitySession.__table__).order_by(ActivitySession.starts_at)
    return (await database.execute(query)).all()


async def test_second_run_updates_by_external_id(import_rows, list_activities):
    await import_rows({"externalId": "7"})

    result = await import_rows({"externalId": "7", "title": "Dive Club"})

    assert [activity["title"] for activity in await list_activities()] == ["Dive Club"]
    assert "0 created, 1 updated" in result.stdout


async def test_external_id_saved_as_a_decimal_is_the_same_id(import_rows):
    await import_rows({"externalId": "7"})

    result = await import_rows({"externalId": "7.0"})

    assert "0 created, 1 updated" in result.stdout


async def test_every_batch_of_a_long_file_is_stored(import_rows, database):
    row_count = BATCH_ROW_COUNT + 1

    await import_rows(*({"externalId": number} for number in range(row_count)))

    assert await database.scalar(select(func.count(Activity.id))) == row_count


async def test_second_run_updates_by_title_and_location(import_rows, list_activities):
    await import_rows({"price": "5"})

    await import_rows({"price": "6"})

    assert [activity["priceCents"] for activity in await list_activities()] == [600]


async def test_rows_that_share_title_and_location_stay_separate(import_rows, list_activities):
    await import_rows({"ageMin": "3"}, {"ageMin": "6"})

    await import_rows({"ageMin": "3"}, {"ageMin": "6"})

    assert sorted(activity["ageMin"] for activity in await list_activities()) == [3, 6]


async def test_repeated_external_id_is_rejected(import_rows):
    result = await import_rows({"externalId": "7"}, {"externalId": "7", "title": "Dive Club"})

    assert "line 3: externalId '7' repeats line 2" in result.stderr


async def test_repeated_row_is_rejected(import_rows):
    result = await import_rows({}, {})

    assert "line 3: the row repeats line 2" in result.stderr


async def test_second_run_updates_a_session_under_its_id(import_rows, database):
    await import_rows(SESSION)
    [original] = await list_sessions(database)

    await import_rows(SESSION | {"capacity": "12"})

    [session] = await list_sessions(database)
    assert (session.id, session.capacity) == (original.id, 12)


async def test_second_run_removes_a_session_that_left_the_file(import_rows, database):
    await import_rows(SESSION)

    await import_rows(SESSION | {"firstDate": "2095-03-02"})

    assert [session.starts_at.day for session in await list_sessions(database)] == [2]


async def test_second_run_keeps_a_booked_session(import_rows, database):
    await import_rows(SESSION)
    await database.execute(update(ActivitySession).values(booked=2))
    await database.commit()

    await import_rows(SESSION | {"firstDate": "2095-03-02"})

    assert [session.booked for session in await list_sessions(database)] == [2, 0]


async def test_second_run_keeps_an_activity_archived(import_rows, database):
    await import_rows({})
    await database.execute(update(Activity).values(status=ActivityStatus.ARCHIVED))
    await database.commit()

    await import_rows({})

    assert await database.scalar(select(Activity.status)) == ActivityStatus.ARCHIVED


async def test_existing_provider_with_the_same_name_is_not_used(
    import_rows, list_activities, factory
):
    provider = await factory.create_provider(name="City Parks")

    await import_rows({})

    assert (await list_activities())[0]["providerId"] != str(provider.id)


async def test_photo_is_served_for_an_imported_activity(import_rows, list_activities, client):
    await import_rows({})

    response = await client.get((await list_activities())[0]["photoUrl"])

    assert response.headers["content-type"] == "image/jpeg"


async def test_dry_run_reports_and_writes_nothing(import_rows, database):
    result = await import_rows({}, options=["--dry-run"])

    assert "Dry run: 1 created" in result.stdout
    assert await database.scalar(select(func.count(Provider.id))) == 0


async def test_file_without_a_valid_row_creates_no_provider(import_rows, database):
    result = await import_rows({"title": ""})

    assert result.exit_code == 2
    assert await database.scalar(select(func.count(Provider.id))) == 0
