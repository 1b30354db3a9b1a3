from dataclasses import replace
from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from httpx import ASGITransport, AsyncClient
from PIL import Image

from puddlehop.media.images import MAX_PHOTO_BYTES
from puddlehop.workflows import upload_photo as upload_workflow

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
MEGABYTE = 1024 * 1024


class LargeUpload:
    """A body of 30 MB that counts how much of it the server reads."""

    read_megabytes = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        for _ in range(30):
            self.read_megabytes += 1
            yield bytes(MEGABYTE)


async def test_uploaded_photo_is_served_at_its_url(client, family, upload_photo):
    url = await upload_photo(family)

    response = await client.get(url)

    assert Image.open(BytesIO(response.content)).size == (64, 48)


async def test_jpeg_is_accepted_under_any_name(family, jpeg):
    response = await family.post("/media", files={"file": ("../a.txt", jpeg, "text/plain")})

    assert response.status_code == 201


@pytest.mark.parametrize("content", [b"<svg onload='x'/>", b"", b"\xff\xd8\xff\xe0"])
async def test_other_content_is_refused_despite_its_name(family, content):
    response = await family.post("/media", files={"file": ("a.jpg", content, "image/jpeg")})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_photo")


async def test_photo_one_byte_under_the_limit_is_accepted(family, jpeg):
    response = await family.post("/media", files={"file": jpeg.ljust(MAX_PHOTO_BYTES - 1)})

    assert response.status_code == 201


async def test_photo_of_10_mb_is_refused_naming_the_limit(family, jpeg):
    response = await family.post("/media", files={"file": jpeg.ljust(MAX_PHOTO_BYTES)})

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")
    assert "10 MB" in response.json()["message"]


async def test_oversized_stream_is_cut_off_at_the_limit(family):
    body = LargeUpload()

    response = await family.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.json()["code"], body.read_megabytes) == ("photo_too_large", 11)


async def test_oversized_content_length_is_refused_before_the_file_is_read(family):
    body = LargeUpload()
    headers = MULTIPART_HEADERS | {"Content-Length": str(30 * MEGABYTE)}

    response = await family.post("/media", content=body, headers=headers)

    assert (response.json()["code"], body.read_megabytes) == ("photo_too_large", 0)


async def test_guest_is_refused_before_the_file_is_read(client):
    body = LargeUpload()

    response = await client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_megabytes) == (401, 0)


@pytest.mark.parametrize(
    "body", [{"json": {}}, {"data": {"file": "a"}}, {"files": {"photo": b"a"}}]
)
async def test_request_without_a_file_names_the_field(family, body):
    response = await family.post("/media", **body)

    assert list(response.json()["fields"]) == ["file"]


async def test_malformed_multipart_body_is_refused(family):
    response = await family.post("/media", content=b"not multipart", headers=MULTIPART_HEADERS)

    assert response.status_code == 400


async def test_no_connection_is_held_during_the_transfer(app, family):
    connection_counts = []

    async def stream_body():
        connection_counts.append(app.state.engine.pool.checkedout())
        yield b""

    await family.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert connection_counts == [0]


async def test_uploads_are_limited_per_user(family, create_user_client, jpeg, monkeypatch):
    limit = replace(upload_workflow.UPLOAD_LIMIT, max_count=2)
    monkeypatch.setattr(upload_workflow, "UPLOAD_LIMIT", limit)
    callers = [family, family, family, await create_user_client()]

    responses = [await caller.post("/media", files={"file": jpeg}) for caller in callers]

    assert [response.status_code for response in responses] == [201, 201, 429, 201]


async def test_account_deleted_during_the_transfer_is_refused(database, family, jpeg):
    async def stream_body():
        await database.delete(family.user)
        await database.commit()
        yield FILE_PART_HEADER + jpeg + b"\r\n--b--\r\n"

    response = await family.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert response.status_code == 401


async def test_disconnection_during_the_transfer_is_not_a_server_error(app, family):
    async def disconnect_client(scope, _receive, send):
        await app(scope, AsyncMock(return_value={"type": "http.disconnect"}), send)

    transport = ASGITransport(disconnect_client)
    async with AsyncClient(transport=transport, auth=family.auth) as client:
        response = await client.post("http://api.test/media", headers=MULTIPART_HEADERS)

    assert response.status_code == 422
