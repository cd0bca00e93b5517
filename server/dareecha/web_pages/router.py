from fastapi import APIRouter, Response

from dareecha.web_pages import app_links, opportunity_page, policy_pages, profile_page
from dareecha.web_pages.rendering import STATIC_DIRECTORY

_LOGO = (STATIC_DIRECTORY / "logo.png").read_bytes()

router = APIRouter(include_in_schema=False)
router.include_router(opportunity_page.router)
router.include_router(profile_page.router)
router.include_router(policy_pages.router)
router.include_router(app_links.router)


@router.get("/logo.png")
async def get_logo() -> Response:
    return Response(_LOGO, media_type="image/png", headers={"Cache-Control": "max-age=604800"})
