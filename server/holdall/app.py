import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from holdall.accounts.endpoints import router as account_router
from holdall.auth.endpoints import router as auth_router
from holdall.billing.endpoints import router as billing_router
from holdall.billing.verifier import PurchaseVerifiers
from holdall.database import MAX_CONCURRENT_UPLOADS, create_api_engine, create_autocommit_engine
from holdall.errors import ErrorCode, add_error_handlers, document_errors
from holdall.geocoding.endpoints import router as geocoding_router
from holdall.health.endpoints import router as health_router
from holdall.live.endpoints import router as live_router
from holdall.live.hub import Hub
from holdall.live.schemas import SocketEvent, SocketHello
from holdall.mail import Mailer
from holdall.media.content import PDF
from holdall.media.endpoints import router as media_router
from holdall.media.schemas import UploadForm
from holdall.media.storage import MediaStorage
from holdall.middleware import ResponseMiddleware
from holdall.openapi import build_openapi
from holdall.pages.endpoints import router as pages_router
from holdall.settings import Settings
from holdall.sync.endpoints import router as sync_router
from holdall.sync.schemas import PushRequest

DEFAULT_MAX_BODY_BYTES = 64 * 1024
# Longer than the idle timeouts of proxies and clients, so that none reuses a closing connection.
KEEP_ALIVE_SECONDS = 130
# A smaller response fits in one packet as it is.
MIN_COMPRESSED_BYTES = 1_400

ROUTERS = (
    health_router,
    auth_router,
    account_router,
    sync_router,
    live_router,
    media_router,
    billing_router,
    geocoding_router,
    pages_router,
)


def create_app(
    settings: Settings,
    *,
    mailer: Mailer,
    storage: MediaStorage,
    purchase_verifiers: PurchaseVerifiers,
) -> FastAPI:
    app = create_routed_app()
    app.state.settings = settings
    app.state.engine = create_api_engine(settings.database_url)
    app.state.autocommit_engine = create_autocommit_engine(settings.database_url)
    app.state.upload_semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)
    app.state.mailer = mailer
    app.state.storage = storage
    app.state.purchase_verifiers = purchase_verifiers
    app.state.hub = Hub()
    if settings.web_directory.is_dir():
        app.frontend("/", directory=settings.web_directory, fallback="index.html")
    return app


def describe_api() -> dict[str, Any]:
    return build_openapi(create_routed_app(), PushRequest, UploadForm, SocketHello, SocketEvent)


def create_routed_app() -> FastAPI:
    """Return the app without its services, which is enough to describe the API."""
    app = FastAPI(
        title="Holdall",
        version="1.1.0",
        lifespan=run_lifespan,
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        responses=document_errors(
            ErrorCode.BAD_REQUEST, ErrorCode.INVALID_REQUEST, ErrorCode.UNAVAILABLE
        ),
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The documentation pages load scripts from a CDN, and spans hold query strings.
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    add_error_handlers(app)
    app.add_middleware(
        GZipMiddleware,
        minimum_size=MIN_COMPRESSED_BYTES,
        compresslevel=5,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, PDF),
    )
    app.add_middleware(ResponseMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.hub.listen_for_events(app.state.settings.database_url):
        yield
    await app.state.engine.dispose()
    await app.state.autocommit_engine.dispose()
