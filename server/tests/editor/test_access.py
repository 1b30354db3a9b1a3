"""Walks the OpenAPI description, so that it covers each route that is added under /editor."""

import re
from uuid import uuid4

import pytest

from puddlehop.api import create_api

EDITOR_ROUTES = [
    (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path.startswith("/editor")
]


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
async def test_editor_route_refuses_other_roles(client, family, provider, method, path):
    url = re.sub(r"\{\w+\}", str(uuid4()), path)

    responses = [await caller.request(method, url) for caller in (client, family, provider)]

    assert [response.status_code for response in responses] == [401, 403, 403]


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
async def test_editor_route_admits_an_editor_on_an_empty_database(editor, method, path):
    response = await editor.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

    assert response.status_code in {200, 404, 409, 422}
