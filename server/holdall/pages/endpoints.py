"""The legal pages, and the files that let links to this domain open the phone app."""

from email.utils import parseaddr
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse, JSONResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from holdall.app_identity import APPLICATION_ID
from holdall.dependencies import AppSettings
from holdall.errors import ApiError, ErrorCode
from holdall.settings import Settings

STYLESHEET_PATH = Path(__file__).with_name("legal.css")

router = APIRouter(include_in_schema=False)
templates = Environment(
    loader=PackageLoader("holdall.pages"), autoescape=True, undefined=StrictUndefined
)


def render_page(page: str, settings: Settings) -> HTMLResponse:
    html = templates.get_template(f"{page}.html").render(
        page=page,
        operator_name=settings.operator_name or f"the operator of {settings.public_url.host}",
        contact_email=settings.contact_email or parseaddr(settings.mail_sender)[1],
    )
    return HTMLResponse(html)


@router.get("/terms")
def get_terms(settings: AppSettings) -> HTMLResponse:
    return render_page("terms", settings)


@router.get("/privacy")
def get_privacy_policy(settings: AppSettings) -> HTMLResponse:
    return render_page("privacy", settings)


@router.get("/legal.css")
async def get_stylesheet() -> FileResponse:
    return FileResponse(STYLESHEET_PATH)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> JSONResponse:
    if not settings.apple_team_id:
        raise ApiError(ErrorCode.NOT_FOUND, "APPLE_TEAM_ID is not set.")
    app_details = {
        "appIDs": [f"{settings.apple_team_id}.{APPLICATION_ID}"],
        "components": [{"/": "/thing/*"}],
    }
    return JSONResponse({"applinks": {"details": [app_details]}})


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(settings: AppSettings) -> JSONResponse:
    if not settings.android_certificate_fingerprints:
        raise ApiError(ErrorCode.NOT_FOUND, "ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APPLICATION_ID,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return JSONResponse([statement])
