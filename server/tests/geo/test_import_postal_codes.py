import asyncio
from zipfile import ZipFile

import pytest
from sqlalchemy import delete
from typer.testing import CliRunner

from puddlehop.cli import cli
from puddlehop.geo.models import PostalCode


def build_line(country_code="GB", code="SW1A", name="London", region_code="", lat="51.5"):
    return f"{country_code}\t{code}\t{name}\tRegion\t{region_code}\t\t\t\t\t{lat}\t-0.14\t4\n"


@pytest.fixture
async def run_import(settings, database):
    async def run_command(path):
        # The command starts its own event loop, so it needs its own thread.
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            ["import-postal-codes", str(path)],
            env={"DATABASE_URL": str(settings.database_url)},
        )

    yield run_command
    await database.execute(delete(PostalCode).where(PostalCode.country_code.in_(["CA", "GB"])))
    await database.commit()


@pytest.fixture
def import_lines(run_import, tmp_path):
    async def write_and_import(*lines, encoding="utf-8"):
        path = tmp_path / "codes.txt"
        path.write_text("".join(lines), encoding=encoding)
        return await run_import(path)

    return write_and_import


async def resolve_location(client, text):
    return (await client.get("/geo/resolve", params={"q": text})).json()


@pytest.mark.parametrize("text", ["SW1A", "sw1a 1aa", "SW1A1AA", "London SW1A 1AA"])
async def test_uk_postcode_resolves_to_its_outward_code(client, import_lines, text):
    await import_lines(build_line())

    location = await resolve_location(client, text)

    assert (location["label"], location["postalCode"]) == ("London, United Kingdom", "SW1A")


@pytest.mark.parametrize("text", ["M5V 3L9", "m5v3l9"])
async def test_canadian_code_resolves_to_its_forward_sortation_area(client, import_lines, text):
    await import_lines(build_line("CA", "M5V", "Toronto", region_code="ON"))

    location = await resolve_location(client, text)

    assert (location["label"], location["postalCode"]) == ("Toronto, ON", "M5V")


async def test_full_code_is_preferred_to_its_outward_code(client, import_lines):
    await import_lines(build_line(), build_line(code="SW1A 1AA"))

    location = await resolve_location(client, "sw1a1aa")

    assert location["postalCode"] == "SW1A 1AA"


async def test_second_import_updates_the_code(client, import_lines):
    await import_lines(build_line(lat="51.5"))

    await import_lines(build_line(lat="51.6"))

    assert (await resolve_location(client, "SW1A"))["lat"] == 51.6


async def test_code_with_several_localities_takes_the_central_one(client, import_lines):
    await import_lines(build_line(lat="58"), build_line(lat="51.5"), build_line(lat="51.4"))

    assert (await resolve_location(client, "SW1A"))["lat"] == 51.5


async def test_zip_archive_is_read_without_its_readme(run_import, tmp_path):
    with ZipFile(tmp_path / "GB.zip", "w") as archive:
        archive.writestr("readme.txt", "Readme for GeoNames Postal Code files")
        archive.writestr("GB.txt", build_line())

    result = await run_import(tmp_path / "GB.zip")

    assert (result.exit_code, result.stdout) == (0, "Imported 1 postal codes; rejected 0 lines.\n")


async def test_byte_order_mark_and_crlf_are_accepted(import_lines):
    result = await import_lines(build_line().replace("\n", "\r\n"), encoding="utf-8-sig")

    assert result.exit_code == 0


@pytest.mark.parametrize(
    ("invalid_line", "expected_reason"),
    [
        ("GB,E1,London\n", "expected 11 tab-separated columns"),
        (build_line(lat="NaN"), "latitude must be a number"),
        (build_line(lat="91"), "latitude must be a number"),
        (build_line(country_code="England"), "country code"),
        (build_line(code=""), "postal code"),
        (build_line(name="Lon\0don"), "line contains a NUL byte"),
        (build_line(name="Ynys Môn"), "'utf-8' codec can't decode"),
    ],
)
async def test_invalid_line_is_reported_by_number(import_lines, invalid_line, expected_reason):
    result = await import_lines(build_line(), "\n", invalid_line, encoding="latin-1")

    assert result.exit_code == 1
    assert result.stderr.startswith(f"line 3: {expected_reason}")


async def test_valid_lines_are_imported_beside_invalid_ones(client, import_lines):
    await import_lines("not a record\n", build_line())

    assert (await resolve_location(client, "SW1A"))["postalCode"] == "SW1A"


async def test_file_without_valid_lines_is_refused(import_lines):
    result = await import_lines("")

    assert result.exit_code == 2
    assert "no valid postal code line found" in result.stderr
