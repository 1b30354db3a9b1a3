from io import BytesIO

import pytest
from PIL import Image


@pytest.fixture(scope="session")
def jpeg():
    output = BytesIO()
    Image.new("RGB", (64, 48), "teal").save(output, "JPEG")
    return output.getvalue()


@pytest.fixture
def upload_photo(jpeg):
    async def upload_photo(user_client):
        response = await user_client.post("/media", files={"file": jpeg})
        return response.json()["url"]

    return upload_photo
