import pytest

from puddlehop.importing import table

HEADER = "title,category,price,lat,lng\n"
ROW = "Café Crème for Bébés,food,12.50,41.92,-87.65\n"
CLEAN_FILE = HEADER + ROW
SAVED_FORMS = {
    "clean": CLEAN_FILE,
    "byte_order_mark": CLEAN_FILE.encode("utf-8-sig"),
    "windows_1252": CLEAN_FILE.encode("cp1252"),
    "utf_16_with_tabs": CLEAN_FILE.replace(",", "\t").encode("utf-16"),
    "decimal_commas": CLEAN_FILE.replace(",", ";").replace(".", ","),
    "separator_hint": "sep=;\n" + CLEAN_FILE.replace(",", ";"),
    "carriage_returns": CLEAN_FILE.replace("\n", "\r"),
    "title_and_blank_rows": f"Winter programme, 2027\n,,,,\n{HEADER}\n{ROW},,,,\n",
    "repeated_header": CLEAN_FILE + HEADER,
    "header_spelling": " Name ,CATEGORY,Price,Latitude,Longitude\n" + ROW,
    "padded_cells": CLEAN_FILE.replace(",", " , "),
    "nul_character": CLEAN_FILE.replace("Bébés", "Bé\0bés"),
}


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
async def test_saved_form_gives_the_same_activity(import_file, list_activities, content):
    result = await import_file(content)

    [activity] = await list_activities()
    assert result.exit_code == 0
    assert activity["title"] == "Café Crème for Bébés"
    assert (activity["priceCents"], activity["lat"], activity["lng"]) == (1250, 41.92, -87.65)


async def test_encoding_option_reads_another_code_page(import_file, list_activities):
    content = f"{HEADER}Pływanie dla dzieci,swimming,0,52.23,21.01".encode("cp1250")

    await import_file(content, "--encoding", "cp1250")

    assert (await list_activities())[0]["title"] == "Pływanie dla dzieci"


async def test_column_option_names_the_header_of_a_field(import_file, list_activities):
    content = CLEAN_FILE.replace("price", "Key Fees")

    await import_file(content, "--column", "price=key_fees")

    assert (await list_activities())[0]["priceCents"] == 1250


async def test_rejection_names_the_physical_line(import_file):
    content = f'Programme\n{HEADER}"Two\nlines",food,0,41.92,-87.65\n\nSwim,swimming,0,95,-87.65'

    result = await import_file(content)

    assert "line 6: lat" in result.stderr


async def test_valid_rows_are_imported_beside_rejected_ones(import_file):
    result = await import_file(CLEAN_FILE + "Swim,swimming,ask,41.92,-87.65")

    assert "1 created, 0 updated, 1 rejected" in result.stdout
    assert result.exit_code == 1


async def test_unquoted_separator_rejects_its_row(import_file):
    result = await import_file(HEADER + "Swim,swimming,12,50,41.92,-87.65")

    assert "line 2: has more cells than the header" in result.stderr


async def test_unclosed_quote_names_the_lines_that_it_absorbs(import_file):
    result = await import_file(f'{HEADER}"Swim,swimming,0,41.92,-87.65\n{ROW}')

    assert "line 2: has an unbalanced quote" in result.stderr
    assert "through line 3" in result.stderr


@pytest.mark.parametrize(
    ("content", "options", "expected_message"),
    [
        ("", [], "is empty"),
        (HEADER, [], "no rows below its header"),
        (b"PK\x03\x04\x81\x8d\x00\x90", [], "save it as 'CSV UTF-8'"),
        ("title,lat,lng\nSwim,41,-87", [], "no category column"),
        ("title,category\nSwim,swimming", [], "no lat and lng columns"),
        (HEADER.replace("\n", ",Price\n") + ROW, [], "'price' appears twice"),
        (CLEAN_FILE, ["--column", "url=Link"], "url=Link: no such column"),
        (CLEAN_FILE, ["--column", "colour=Link"], "unknown field 'colour'"),
        (CLEAN_FILE, ["--default", "setting=roof"], "--default setting=roof"),
        (CLEAN_FILE, ["--map", "category=food"], "FIELD:OLD=NEW"),
        (CLEAN_FILE, ["--photo", __file__], "JPEG"),
    ],
)
async def test_unusable_input_is_refused(import_file, content, options, expected_message):
    result = await import_file(content, *options)

    assert expected_message in result.stderr
    assert result.exit_code == 2


async def test_oversized_file_is_refused_with_its_limit(import_file):
    result = await import_file(bytes(table.MAX_FILE_BYTES + 1))

    assert "limit of 100 MB" in result.stderr


async def test_file_at_the_size_limit_is_imported(import_file, monkeypatch):
    monkeypatch.setattr(table, "MAX_FILE_BYTES", len(CLEAN_FILE.encode()))

    assert (await import_file(CLEAN_FILE)).exit_code == 0
