"""The files by which Android and iOS verify that share links belong to the app."""

from fastapi import APIRouter

from dareecha.errors import NotFoundError
from dareecha.settings import AppSettings

router = APIRouter(prefix="/.well-known")


@router.get("/assetlinks.json")
async def get_android_asset_links(settings: AppSettings) -> list[dict[str, object]]:
    if not (settings.android_package_name and settings.android_certificate_fingerprints):
        raise NotFoundError("ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


@router.get("/apple-app-site-association")
async def get_apple_site_association(settings: AppSettings) -> dict[str, object]:
    if not settings.ios_app_id:
        raise NotFoundError("IOS_APP_ID is not set")
    components = [{"/": "/o/*"}, {"/": "/p/*"}]
    return {"applinks": {"details": [{"appIDs": [settings.ios_app_id], "components": components}]}}
