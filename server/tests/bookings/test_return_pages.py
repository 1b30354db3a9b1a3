import pytest

from tests.bookings.steps import (
    create_booking,
)


@pytest.mark.parametrize("result", ["approved", "cancelled"])
async def test_approval_page_returns_to_the_app(family, client, session, result):
    booking = await create_booking(family, session)

    page = await client.post(booking["approvalUrl"], data={"result": result}, follow_redirects=True)

    app_url = f"puddlehop://links/bookings/{booking['id']}?payment={result}"
    assert f'content="0; url={app_url}"' in page.text
    assert f'href="{app_url}"' in page.text


async def test_approval_page_is_labelled_as_a_test(family, client, session):
    booking = await create_booking(family, session, qty=2)

    page = await client.get(booking["approvalUrl"])

    assert "Test payment" in page.text
    assert "$24.00" in page.text


async def test_approval_url_has_the_address_that_the_client_used(family, session):
    family.headers["Host"] = "phone-lan.test:8123"

    booking = await create_booking(family, session)

    assert booking["approvalUrl"].startswith("http://phone-lan.test:8123/")


async def test_browser_preview_is_returned_to_its_own_origin(family, client, session):
    family.headers["Origin"] = "http://preview.test:8081"
    booking = await create_booking(family, session)

    approval = await client.post(booking["approvalUrl"], data={"result": "approved"})
    response = await client.get(approval.headers["Location"])

    expected_url = f"http://preview.test:8081/links/bookings/{booking['id']}?payment=approved"
    assert response.headers["Location"] == expected_url
