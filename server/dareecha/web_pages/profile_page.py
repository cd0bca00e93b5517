"""The page behind a public ID's share link."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dareecha.database import DatabaseSession
from dareecha.errors import NotFoundError
from dareecha.profiles.public_profiles import get_public_profile
from dareecha.settings import AppSettings
from dareecha.web_pages.localization import PageLanguage
from dareecha.web_pages.rendering import PRIVATE_HEADERS, render_message_page, render_page

router = APIRouter()


@router.api_route("/p/{public_code}", methods=["GET", "HEAD"])
async def get_profile_page(
    session: DatabaseSession, settings: AppSettings, language: PageLanguage, public_code: str
) -> HTMLResponse:
    try:
        profile = await get_public_profile(session, public_code=public_code)
    except NotFoundError:
        return render_message_page(
            "profile_not_found", status_code=404, settings=settings, language=language
        )
    response = render_page("profile.html", settings=settings, language=language, profile=profile)
    response.headers.update(PRIVATE_HEADERS)
    return response
