"""The files with which iOS and Android verify that the app may open this server's links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from puddlehop.errors import NotFoundError
from puddlehop.links.rendering import AppLinkSettings

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppLinkSettings) -> JSONResponse:
    if not settings.apple_team_id:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    app_id = f"{settings.apple_team_id}.{settings.application_id}"
    details = [{"appIDs": [app_id], "components": [{"/": "/links/*"}]}]
    return JSONResponse({"applinks": {"details": details}})


@router.get("/assetlinks.json")
async def get_android_association(settings: AppLinkSettings) -> JSONResponse:
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return JSONResponse(
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
    )
