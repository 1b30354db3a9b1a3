import asyncio

from sqlalchemy import Text, cast, func, literal_column, select

from puddlehop.database import Base


async def find_tables_containing(database, text):
    tables = [table for table in Base.metadata.sorted_tables if not table.name.startswith("geo_")]
    return [
        table.name
        for table in tables
        if await database.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(literal_column(table.name), Text).contains(text))
        )
    ]


async def test_preview_counts_the_callers_data(family, factory):
    await factory.create_child(family.user_id)
    await factory.create_child(family.user_id)
    await factory.create_child((await factory.create_user()).id)
    await family.put(f"/me/saved-activities/{(await factory.create_activity()).id}")

    preview = (await family.get("/me/deletion-preview")).json()

    assert (preview["childCount"], preview["savedActivityCount"]) == (2, 1)


async def test_deletion_leaves_no_row_with_the_users_id_or_address(family, factory, database):
    await factory.create_child(family.user_id)
    await family.put(f"/me/saved-activities/{(await factory.create_activity()).id}")
    await family.post("/auth/email/request", json={"email": family.user.email})
    assert await find_tables_containing(database, family.user.email) != []

    await family.delete("/me")

    assert await find_tables_containing(database, str(family.user_id)) == []
    assert await find_tables_containing(database, family.user.email) == []


async def test_deletion_signs_out_every_device(family, create_user_client):
    other_device = await create_user_client(family.user)

    await family.delete("/me")

    assert (await other_device.get("/me")).status_code == 401


async def test_deletion_leaves_other_accounts_alone(family, factory, create_user_client):
    other_family = await create_user_client()
    await factory.create_child(other_family.user_id)

    await family.delete("/me")

    assert len((await other_family.get("/me")).json()["children"]) == 1


async def test_parallel_deletions_cause_no_server_error(family):
    responses = await asyncio.gather(*(family.delete("/me") for _ in range(4)))

    assert {response.status_code for response in responses} <= {204, 401}
