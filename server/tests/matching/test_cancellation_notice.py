import pytest

SATURDAY_MORNING = "2027-01-16T10:00"


@pytest.fixture
async def booked_session(family, provider, create_class, mia):
    session = await create_class("Booked", SATURDAY_MORNING, provider_id=provider.provider_id)
    await family.post("/bookings", json={"sessionId": str(session.id), "qty": 1})
    return session


def get_last_body(sent_emails, client):
    return [email.body for email in sent_emails if email.to == client.user.email][-1]


async def test_each_family_is_offered_what_suits_its_own_children(
    family, create_user_client, provider, factory, booked_session, create_class, sent_emails
):
    neighbor = await create_user_client()
    await factory.create_child(neighbor.user_id, nickname="Noor", birth_year=2026, birth_month=6)
    await neighbor.post("/bookings", json={"sessionId": str(booked_session.id), "qty": 1})
    await create_class("Baby Music", SATURDAY_MORNING, age_max_months=18)
    await create_class("Preschool Clay", SATURDAY_MORNING, age_min_months=36)

    await provider.post(f"/sessions/{booked_session.id}/cancel", json={"reason": "Flooded hall"})

    assert "same time: Preschool Clay." in get_last_body(sent_emails, family)
    assert "same time: Baby Music." in get_last_body(sent_emails, neighbor)


async def test_notice_offers_nothing_of_a_provider_that_is_closing(
    family, provider, booked_session, create_class, sent_emails
):
    await create_class("Other Room", SATURDAY_MORNING, provider_id=provider.provider_id)

    await provider.delete("/me")

    body = get_last_body(sent_emails, family)
    assert "cancelled the session" in body
    assert "Nearby" not in body
