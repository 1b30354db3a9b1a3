import pytest

from puddlehop.accounts.models import Role
from puddlehop.activities.enums import ActivityStatus

SESSION = {"startsAt": "2027-02-01T10:00:00Z", "endsAt": "2027-02-01T11:00:00Z", "capacity": 5}
SCHEDULE = {
    "firstDate": "2027-02-01",
    "lastDate": "2027-02-01",
    "startTime": "10:00",
    "endTime": "11:00",
    "capacity": 5,
}
OWNER_REQUESTS = [
    ("GET", "/me/activities?providerId={provider_id}", None),
    ("GET", "/me/activities/{activity_id}", None),
    ("GET", "/me/activities/{activity_id}/sessions", None),
    ("GET", "/me/sessions/{session_id}", None),
    ("PATCH", "/activities/{activity_id}", {"title": "Changed"}),
    ("DELETE", "/activities/{activity_id}", None),
    ("POST", "/activities/{activity_id}/duplicate", None),
    ("POST", "/activities/{activity_id}/publish", None),
    ("POST", "/activities/{activity_id}/unpublish", None),
    ("POST", "/activities/{activity_id}/archive", None),
    ("POST", "/activities/{activity_id}/restore", None),
    ("POST", "/activities/{activity_id}/sessions", SESSION),
    ("POST", "/activities/{activity_id}/schedules", SCHEDULE),
    ("POST", "/activities/{activity_id}/schedules/preview", SCHEDULE),
    ("PATCH", "/sessions/{session_id}", {"capacity": 1}),
    ("DELETE", "/sessions/{session_id}", None),
]


@pytest.fixture
async def other_provider(create_provider_client):
    return await create_provider_client()


@pytest.mark.parametrize(("method", "path_template", "body"), OWNER_REQUESTS)
async def test_other_provider_family_and_guest_are_refused(
    other_provider, family, client, activity, factory, method, path_template, body
):
    session = await factory.create_session(activity.id)
    path = path_template.format(
        provider_id=activity.provider_id, activity_id=activity.id, session_id=session.id
    )

    responses = [
        await caller.request(method, path, json=body) for caller in (other_provider, family, client)
    ]

    assert [response.status_code for response in responses] == [403, 403, 401]


async def test_family_cannot_create_an_activity(family):
    response = await family.post("/activities", json={})

    assert (response.status_code, response.json()["code"]) == (403, "provider_required")


async def test_activity_cannot_be_created_for_another_provider(provider, other_provider):
    body = {"providerId": str(provider.provider_id)}

    response = await other_provider.post("/activities", json=body)

    assert response.status_code == 403


@pytest.mark.parametrize("path", ["/activities/{}", "/activities/{}/sessions", "/me/activities/{}"])
async def test_draft_is_visible_to_its_owner_alone(
    provider, other_provider, family, create_activity, path
):
    draft = await create_activity(status=ActivityStatus.DRAFT)

    responses = [
        await caller.get(path.format(draft.id)) for caller in (provider, other_provider, family)
    ]

    assert [response.status_code for response in responses] == [200, 404, 404]


@pytest.mark.parametrize(
    ("role", "is_operator", "expected_status"),
    [(Role.EDITOR, True, 201), (Role.EDITOR, False, 403), (Role.PROVIDER, True, 403)],
)
async def test_only_an_editor_lists_under_the_operators_provider(
    create_user_client, factory, role, is_operator, expected_status
):
    user = await create_user_client(role=role)
    provider = await factory.create_provider(is_operator=is_operator)

    response = await user.post("/activities", json={"providerId": str(provider.id)})

    assert response.status_code == expected_status


async def test_another_users_upload_cannot_be_attached(provider, family, upload_cover):
    response = await provider.post("/activities", json={"photoUrls": [await upload_cover(family)]})

    assert response.json()["code"] == "unknown_photo"
