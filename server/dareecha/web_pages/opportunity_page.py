"""The page behind an opportunity's share link."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dareecha.database import DatabaseSession
from dareecha.errors import NotFoundError
from dareecha.opportunities.enums import Availability, Category
from dareecha.opportunities.schemas import OpportunityDetail
from dareecha.opportunities.service import get_published_opportunity
from dareecha.parsing.links import GOVERNMENT_DOMAINS, has_host_in
from dareecha.settings import AppSettings, Settings
from dareecha.web_pages.localization import Language, PageLanguage
from dareecha.web_pages.rendering import render_message_page, render_page

MAX_PAGE_BYTES = 15_000
_TEXT_FIELD_NAMES = ("description", "eligibility", "benefits", "how_to_apply")
# Tried in order until the page fits. Urdu and escaped characters take several bytes each.
_MAX_TEXT_LENGTHS = (5000, 3000, 2000, 1200, 700, 400, 200, 50)

router = APIRouter()


@router.api_route("/o/{opportunity_id}", methods=["GET", "HEAD"])
async def get_opportunity_page(
    session: DatabaseSession, settings: AppSettings, language: PageLanguage, opportunity_id: str
) -> HTMLResponse:
    try:
        opportunity = await get_published_opportunity(
            session, opportunity_id=_parse_id(opportunity_id), base_url=settings.public_base_url
        )
    except NotFoundError:
        return render_message_page(
            "opportunity_not_found", status_code=404, settings=settings, language=language
        )
    if opportunity.availability == Availability.REMOVED:
        return render_message_page("removed", status_code=410, settings=settings, language=language)
    return _render_opportunity(opportunity, settings=settings, language=language)


def _parse_id(opportunity_id: str) -> UUID:
    try:
        return UUID(opportunity_id)
    except ValueError as error:
        raise NotFoundError(f"opportunity_id is not a UUID: {opportunity_id!r}") from error


def _is_government(opportunity: OpportunityDetail) -> bool:
    has_government_link = has_host_in(opportunity.apply_url or "", GOVERNMENT_DOMAINS)
    return has_government_link or opportunity.category == Category.GOVERNMENT_PROGRAM


def _render_opportunity(
    opportunity: OpportunityDetail, *, settings: Settings, language: Language
) -> HTMLResponse:
    texts = {name: text for name in _TEXT_FIELD_NAMES if (text := getattr(opportunity, name))}
    longest_length = max(map(len, [*texts.values(), opportunity.apply_url or ""]))
    for max_text_length in _MAX_TEXT_LENGTHS:
        response = render_page(
            "opportunity.html",
            settings=settings,
            language=language,
            opportunity=opportunity,
            texts=texts,
            is_government=_is_government(opportunity),
            max_text_length=max_text_length,
            is_shortened=longest_length > max_text_length,
        )
        if len(response.body) < MAX_PAGE_BYTES:
            break
    return response
