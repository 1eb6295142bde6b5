from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.fake_purchases import create_fake_verifiers
from dev.server.inbox import Inbox
from dev.server.routes import create_dev_router
from holdall.app import create_app
from holdall.mail import SmtpMailer
from holdall.media.storage import MediaStorage
from holdall.settings import Settings

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
SECRET_KEY = "development-only-secret-0123456789"
UNLIMITED_RATE = "1000000"


def build_environment(
    database_url: str, media_url: str, port: int, smtp_port: int
) -> dict[str, str]:
    """Return the environment variables of a server on this computer."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "PUBLIC_URL": f"http://127.0.0.1:{port}",
        "MEDIA_URL": media_url,
        "MAIL_SENDER": "Holdall <sign-in@example.com>",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "CODES_PER_ADDRESS_PER_HOUR": UNLIMITED_RATE,
        "SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR": UNLIMITED_RATE,
        "REQUESTS_PER_CLIENT_PER_MINUTE": UNLIMITED_RATE,
        "REQUESTS_PER_ACCOUNT_PER_MINUTE": UNLIMITED_RATE,
    }


def create_dev_app(settings: Settings, inbox: Inbox, media_directory: Path) -> FastAPI:
    app = create_app(
        settings,
        mailer=SmtpMailer(settings),
        storage=MediaStorage(settings.media_url),
        purchase_verifiers=create_fake_verifiers(),
    )
    app.include_router(create_dev_router(inbox, media_directory))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
