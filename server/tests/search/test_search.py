import pytest

from dareecha.opportunities.enums import Category, Mode
from dareecha.opportunities.publication import refresh_organization
from dareecha.opportunities.transitions import Action
from tests.factories import commit_action, create_live_opportunity, create_organization
from tests.opportunities.requests import list_all_ids, list_titles

DESCRIPTION_WITH_SOLAR = "Install and repair solar panels in the villages."


@pytest.mark.parametrize(
    ("query", "overrides"),
    [
        ("sc", {"title": "Coastal Scholarship"}),
        ("scholarships", {"title": "Coastal Scholarship"}),
        ("scholarship", {"title": "Coastal Scholarships"}),
        ("scolarship", {"title": "Coastal Scholarship"}),
        ("coastal scolarship", {"title": "Coastal Scholarship"}),
        ("intership", {"title": "Summer Internship"}),
        ("C++", {"title": "C++ Developer"}),
        ("Kech", {"city": "turbat"}),
        ("تربت", {"city": "turbat"}),
        ("\u0643وئٹہ", {"title": "کوئٹہ میں ملازمت", "city": "hub"}),
        ("کُوئٹَہ", {"title": "کوئٹہ میں ملازمت", "city": "hub"}),
        ("۲۰۲۷", {"title": "Contest 2027"}),
        ("solar", {"description": DESCRIPTION_WITH_SOLAR}),
        ("jobs in Turbat", {"category": Category.JOB, "city": "turbat"}),
        ("تربت میں نوکری", {"category": Category.JOB, "city": "turbat"}),
        ("scholarships for girls", {"category": Category.SCHOLARSHIP, "title": "Girls' Award"}),
        ("online course", {"category": Category.WORKSHOP_TRAINING, "mode": Mode.ONLINE}),
        ("girl's award", {"title": "Girls' Award"}),
        ("IT jobs", {"title": "IT Assistant"}),
        ("nursing", {"tags": ["nursing"]}),
        ('100% "women\'s" & !(fund):*', {"title": "100% Women's Fund"}),
    ],
)
async def test_search_finds_only_the_matching_opportunity(client, session, query, overrides):
    expected = await create_live_opportunity(session, **overrides)
    await create_live_opportunity(session, title="Class C Driver", city="zhob")

    assert await list_all_ids(client, q=query) == [str(expected.id)]


@pytest.mark.parametrize("query", ["%", "_", "' | '", "\\", "zzzzzz"])
async def test_search_without_a_matching_word_is_empty(client, session, query):
    await create_live_opportunity(session)

    assert await list_titles(client, q=query) == []


async def test_query_of_only_a_stop_word_matches_as_a_prefix(client, session):
    await create_live_opportunity(session, title="Theatre Workshop")

    assert await list_titles(client, q="the") == ["Theatre Workshop"]


async def test_known_word_is_not_corrected_when_a_filter_excludes_it(client, session):
    await create_live_opportunity(session, title="Senior Trainer", city="zhob")
    await create_live_opportunity(session, title="Junior Trailer Driver", city="hub")

    assert await list_titles(client, q="trainer", city="hub") == []


async def test_search_combines_with_filters(client, session):
    await create_live_opportunity(session, title="Solar Job", category=Category.JOB)
    await create_live_opportunity(session, title="Solar Contest", category=Category.COMPETITION)

    assert await list_titles(client, q="solar", category="job") == ["Solar Job"]


async def test_title_match_precedes_newer_category_match(client, session):
    await create_live_opportunity(session, title="Job Fair", category=Category.WORKSHOP_TRAINING)
    await create_live_opportunity(session, title="Driver", category=Category.JOB)

    assert await list_titles(client, q="jobs") == ["Job Fair", "Driver"]


async def test_headline_match_precedes_newer_description_match(client, session):
    await create_live_opportunity(session, title="Solar Course")
    await create_live_opportunity(session, title="Technician", description=DESCRIPTION_WITH_SOLAR)

    assert await list_titles(client, q="solar") == ["Solar Course", "Technician"]


@pytest.mark.parametrize("query", ["solar", "sollar"])
async def test_paging_crosses_from_headline_to_description_matches(client, session, query):
    headline_matches = [
        await create_live_opportunity(session, title="Solar Course") for _ in range(3)
    ]
    description_matches = [
        await create_live_opportunity(session, description=DESCRIPTION_WITH_SOLAR) for _ in range(4)
    ]

    ids = await list_all_ids(client, q=query, limit=2)

    assert ids == [str(item.id) for item in headline_matches[::-1] + description_matches[::-1]]


async def test_search_follows_an_approved_edit(client, session):
    opportunity = await create_live_opportunity(session, title="Solar Course")
    opportunity.title = "Welding Course"
    await commit_action(session, opportunity, Action.EDIT)
    await commit_action(session, opportunity, Action.APPROVE)

    assert await list_titles(client, q="welding") == ["Welding Course"]
    assert await list_titles(client, q="solar") == []


async def test_search_omits_archived_opportunity(client, session):
    opportunity = await create_live_opportunity(session, title="Solar Course")
    await commit_action(session, opportunity, Action.ARCHIVE_EXPIRED)

    assert await list_titles(client, q="solar") == []


async def test_search_follows_an_organization_rename(client, session):
    organization = await create_organization(session, name="Juniper Labs")
    await create_live_opportunity(session, organization_id=organization.id)
    organization.name = "Cedar Works"
    await refresh_organization(session, organization=organization)
    await session.commit()

    assert await list_titles(client, q="cedar") == ["Field Officer"]
    assert await list_titles(client, q="juniper") == []


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
async def test_query_is_limited_to_200_characters(client, length, expected_status):
    response = await client.get("/opportunities", params={"q": "a" * length})

    assert response.status_code == expected_status
