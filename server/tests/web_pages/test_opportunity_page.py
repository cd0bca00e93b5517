import base64
import hashlib
import re
from datetime import date, timedelta
from uuid import uuid4

import pytest

from dareecha.clock import get_pakistan_date
from dareecha.opportunities.enums import Category
from dareecha.opportunities.transitions import Action
from tests.factories import (
    commit_action,
    create_image,
    create_live_opportunity,
    create_organization,
    create_pending_opportunity,
)


@pytest.fixture
def get_page(client, session):
    async def get_live_opportunity_page(query="", **overrides):
        opportunity = await create_live_opportunity(session, **overrides)
        return await client.get(f"/o/{opportunity.id}{query}")

    return get_live_opportunity_page


async def test_page_has_open_graph_summary(get_page, session):
    organization = await create_organization(session, name="Coast Trust")

    response = await get_page(organization_id=organization.id, deadline=date(2099, 3, 9))

    assert '"og:title" content="Field Officer"' in response.text
    assert 'content="Coast Trust · Quetta · Deadline: 9 March 2099"' in response.text


async def test_page_uses_thumbnail_as_open_graph_image(get_page, session):
    image = await create_image(session)

    response = await get_page(image_id=image.id)

    assert re.search(f'"og:image" content="https://\\S+{image.id.hex}-thumbnail', response.text)


async def test_page_links_to_app(client, session):
    opportunity = await create_live_opportunity(session)

    response = await client.get(f"/o/{opportunity.id}")

    assert f'href="dareecha://o/{opportunity.id}"' in response.text


@pytest.mark.parametrize("download_url", [None, "https://example.org/app"])
async def test_page_has_download_link_only_if_set(get_page, override_settings, download_url):
    override_settings(app_download_url=download_url)

    assert ("Get the app" in (await get_page()).text) == bool(download_url)


@pytest.mark.parametrize("category", [Category.GOVERNMENT_PROGRAM, Category.JOB])
async def test_page_has_notice_for_the_government_category(get_page, category):
    response = await get_page(category=category)

    assert ("is unofficial" in response.text) == (category == Category.GOVERNMENT_PROGRAM)


@pytest.mark.parametrize(
    ("apply_url", "has_notice"),
    [
        ("https://bpsc.gob.pk/jobs", True),
        ("https://WWW.HEC.GOV.PK:443/apply", True),
        ("https://gov.pk.example.org", False),
        ("https://notgov.pk", False),
        ("https://example.org/hec.gov.pk", False),
    ],
)
async def test_page_has_notice_for_a_government_link(get_page, apply_url, has_notice):
    response = await get_page(apply_url=apply_url)

    assert ("is unofficial" in response.text) == has_notice


async def test_government_notice_precedes_the_heading(get_page):
    response = await get_page(category=Category.GOVERNMENT_PROGRAM)

    assert response.text.index("is unofficial") < response.text.index("<h1")


async def test_page_escapes_user_text(get_page, session):
    markup = '"><script>alert(1)</script>{{ 7 * 7 }}'
    organization = await create_organization(session, name=markup)
    names = ("title", "description", "eligibility", "benefits", "how_to_apply", "contact")

    response = await get_page(
        **dict.fromkeys(names, markup),
        apply_url=f"https://example.org/{markup}",
        organization_id=organization.id,
    )

    assert "<script" not in response.text
    assert "&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;{{ 7 * 7 }}" in response.text


async def test_content_security_policy_allows_only_inline_stylesheet(get_page):
    response = await get_page()

    stylesheet = re.search("<style>(.*)</style>", response.text, re.DOTALL)[1]
    digest = base64.b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()
    assert response.headers["Content-Security-Policy"].startswith(
        f"default-src 'none'; style-src 'sha256-{digest}';"
    )


@pytest.mark.parametrize("character", ["a", "ک", '"', "🎓"])
async def test_page_with_longest_content_is_under_15_kb(get_page, session, character):
    organization = await create_organization(session, name=character * 100, verified=True)

    response = await get_page(
        "?lang=ur",
        **dict.fromkeys(("description", "eligibility", "benefits"), character * 5000),
        title=character * 120,
        how_to_apply=character * 2000,
        contact=character * 200,
        apply_url="https://example.org/?" + "&" * 1979,
        category=Category.GOVERNMENT_PROGRAM,
        organization_id=organization.id,
    )

    assert len(response.content) < 15_000


async def test_page_after_deadline_is_closed_without_apply_link(get_page):
    deadline = get_pakistan_date() - timedelta(days=1)

    response = await get_page(deadline=deadline, apply_url="https://example.org/form")

    assert "<b>Closed</b>" in response.text
    assert "example.org/form" not in response.text


async def test_page_shows_approved_text_while_edit_is_pending(client, session):
    opportunity = await create_live_opportunity(session)
    opportunity.title = "Unreviewed title"
    await commit_action(session, opportunity, Action.EDIT)

    response = await client.get(f"/o/{opportunity.id}")

    assert "<b>Being updated</b>" in response.text
    assert "Unreviewed title" not in response.text


async def test_page_of_removed_opportunity_is_410_without_content(client, session):
    opportunity = await create_live_opportunity(session)
    await commit_action(session, opportunity, Action.ARCHIVE_FAKE)

    response = await client.get(f"/o/{opportunity.id}")

    assert response.status_code == 410
    assert opportunity.title not in response.text


async def test_page_of_pending_opportunity_is_404(client, session):
    opportunity = await create_pending_opportunity(session)

    assert (await client.get(f"/o/{opportunity.id}")).status_code == 404


@pytest.mark.parametrize("opportunity_id", [uuid4(), "truncated-id"], ids=["unknown", "malformed"])
async def test_page_of_unknown_id_is_html_404(client, opportunity_id):
    response = await client.get(f"/o/{opportunity_id}")

    assert response.status_code == 404
    assert "find this post</h1>" in response.text
