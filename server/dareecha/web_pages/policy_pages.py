"""The privacy policy, the posting rules and the account deletion instructions."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from dareecha.settings import AppSettings
from dareecha.web_pages.localization import POLICIES, PageLanguage
from dareecha.web_pages.rendering import render_page

router = APIRouter()


@router.api_route("/privacy", methods=["GET", "HEAD"], name="privacy")
@router.api_route("/posting-rules", methods=["GET", "HEAD"], name="posting-rules")
@router.api_route("/delete-account", methods=["GET", "HEAD"], name="delete-account")
async def get_policy_page(
    request: Request, settings: AppSettings, language: PageLanguage
) -> HTMLResponse:
    return render_page(
        "policy.html",
        settings=settings,
        language=language,
        policy=POLICIES[language][request.scope["route"].name],
        support_contact=settings.support_contact,
    )
