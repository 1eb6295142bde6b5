"""The production entry point. Its services are always the real ones."""

import gc

from fastapi import FastAPI

from holdall.app import create_app
from holdall.billing.stores import create_purchase_verifiers
from holdall.logs import configure_logging
from holdall.mail import SmtpMailer
from holdall.media.storage import MediaStorage
from holdall.settings import Settings


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    app = create_app(
        settings,
        mailer=SmtpMailer(settings),
        storage=MediaStorage(settings.media_url),
        purchase_verifiers=create_purchase_verifiers(settings),
    )
    # Otherwise each full collection visits every object of every library while requests wait.
    gc.freeze()
    return app
