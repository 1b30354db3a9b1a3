import re
from datetime import timedelta
from html import unescape
from uuid import UUID

import pytest

from puddlehop.activities.enums import ActivityStatus, Participant


def get_open_graph(response):
    tags = re.findall(r'<meta property="og:(\w+)" content="([^"]*)">', response.text)
    return {name: unescape(content) for name, content in tags}


async def test_activity_page_has_open_graph_tags(client, factory):
    activity = await factory.create_activity(description="Toys\nand songs", price_cents=1250)

    response = await client.get(f"/links/activities/{activity.id}")

    assert get_open_graph(response) == {
        "site_name": "Puddlehop",
        "type": "website",
        "title": "Stay and Play",
        "description": "0–5 years · $12.50 · Toys and songs",
        "image": f"http://api.test/media/{activity.photo_ids[0]}/full.jpg",
        "url": f"http://api.test/links/activities/{activity.id}",
    }


async def test_button_opens_the_same_path_in_the_app(client, factory):
    activity = await factory.create_activity()

    response = await client.get(f"/links/activities/{activity.id}")

    assert f'href="puddlehop://links/activities/{activity.id}"' in response.text


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({"age_min_months": 6, "age_max_months": 18}, "6–18 months · Free"),
        ({"age_min_months": 6, "age_max_months": 47}, "6 months–3 years · Free"),
        ({"age_min_months": 96, "age_max_months": 215}, "8+ years · Free"),
        ({"participants": [Participant.PREGNANCY]}, "Pregnancy · Free"),
        ({"price_cents": 1200}, "0–5 years · $12 "),
        ({"price_cents": 1200, "currency": "JPY"}, "0–5 years · ¥1,200 "),
    ],
)
async def test_preview_states_the_ages_and_price(client, factory, columns, expected):
    activity = await factory.create_activity(**columns)

    response = await client.get(f"/links/activities/{activity.id}")

    assert get_open_graph(response)["description"].startswith(expected)


async def test_provider_text_is_escaped(client, factory):
    text = '"><script>alert(1)</script> {{ 7 * 7 }}'
    activity = await factory.create_activity(title=text, description=text, address=text)

    response = await client.get(f"/links/activities/{activity.id}")

    assert "<script" not in response.text
    assert get_open_graph(response)["title"] == text


@pytest.mark.parametrize("suffix", ["?utm_source=ad&fbclid=x&lat=x", "&utm_source=ad", "/", ")."])
async def test_additions_to_a_link_are_ignored(client, factory, suffix):
    path = f"/links/activities/{(await factory.create_activity()).id}"

    response = await client.get(path + suffix)

    assert get_open_graph(response)["url"] == f"http://api.test{path}"


async def test_list_page_links_to_its_published_activities(client, factory):
    published = await factory.create_activity()
    draft = await factory.create_activity(status=ActivityStatus.DRAFT)
    best_of_list = await factory.create_best_of_list(activity_ids=[draft.id, published.id])

    response = await client.get(f"/links/lists/{best_of_list.id}")

    assert re.findall(r'href="/links/activities/([^"]+)"', response.text) == [str(published.id)]


async def test_campaign_preview_shows_its_picture(client, factory):
    campaign = await factory.create_campaign()

    response = await client.get(f"/links/campaigns/{campaign.id}")

    assert str(campaign.photo_id) in get_open_graph(response)["image"]


async def test_archived_activity_is_not_shown(client, factory):
    activity = await factory.create_activity(status=ActivityStatus.ARCHIVED)

    response = await client.get(f"/links/activities/{activity.id}")

    assert response.status_code == 404
    assert activity.title not in response.text


async def test_ended_campaign_is_not_found(client, factory, clock):
    campaign = await factory.create_campaign(ends_on=clock.now().date() - timedelta(days=1))

    response = await client.get(f"/links/campaigns/{campaign.id}")

    assert response.status_code == 404


async def test_list_without_activities_is_not_found(client, factory):
    best_of_list = await factory.create_best_of_list(activity_ids=[])

    response = await client.get(f"/links/lists/{best_of_list.id}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    "link", [f"lists/{UUID(int=1)}", "activities/12", "activities/%00", "x", ""]
)
async def test_unknown_or_malformed_link_gets_the_not_found_page(client, link):
    response = await client.get(f"/links/{link}")

    assert response.status_code == 404
    assert "This link isn’t available" in response.text


async def test_page_links_only_to_configured_stores(client, factory, override_settings):
    override_settings(app_store_url="https://store.example/puddlehop")
    activity = await factory.create_activity()

    response = await client.get(f"/links/activities/{activity.id}")

    assert 'href="https://store.example/puddlehop"' in response.text
    assert "Google Play" not in response.text


async def test_stylesheet_is_served(client):
    response = await client.get("/static/site.css")

    assert response.headers["content-type"].startswith("text/css")


async def test_private_link_only_leads_to_the_app(client):
    response = await client.get(f"/links/bookings/{UUID(int=1)}")

    assert f'href="puddlehop://links/bookings/{UUID(int=1)}"' in response.text
    assert get_open_graph(response) == {}
