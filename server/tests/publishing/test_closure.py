from datetime import timedelta

from sqlalchemy import select

from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity, ActivitySession


async def test_deleted_accounts_provider_is_anonymised(create_provider_client, client):
    provider = await create_provider_client(name="Rosa Diaz", phone="312-555-0100")

    await provider.delete("/me")

    profile = (await client.get(f"/providers/{provider.provider_id}")).json()
    assert (profile["name"], profile["phone"], profile["ownerId"]) == (
        "Former provider",
        None,
        None,
    )


async def test_deleted_accounts_activities_leave_search(provider, activity, search_titles):
    await provider.delete("/me")

    assert await search_titles() == []


async def test_only_published_activities_are_kept_as_records(provider, create_activity, database):
    await create_activity(title="Published")
    await create_activity(title="Draft", status=ActivityStatus.DRAFT)

    await provider.delete("/me")

    rows = await database.execute(select(Activity.title, Activity.status, Activity.address))
    assert rows.all() == [("Published", ActivityStatus.ARCHIVED, "")]


async def test_deleted_accounts_activity_photos_are_deleted(
    provider, client, create_draft, required_fields
):
    draft = await create_draft(**required_fields)
    await provider.post(f"/activities/{draft['id']}/publish")

    await provider.delete("/me")

    assert (await client.get(draft["photoUrl"])).status_code == 404


async def test_deletion_preview_counts_published_activities(provider, activity):
    preview = (await provider.get("/me/deletion-preview")).json()

    assert preview["publishedActivityCount"] == 1


async def test_only_future_sessions_are_cancelled(provider, activity, factory, database, clock):
    for days in (-1, 1):
        await factory.create_session(activity.id, clock.now() + timedelta(days=days))

    await provider.delete("/me")

    query = select(ActivitySession.cancelled_at).order_by(ActivitySession.starts_at)
    assert (await database.scalars(query)).all() == [None, clock.now()]
