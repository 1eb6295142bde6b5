import logging
from email.message import EmailMessage
from typing import Annotated, Protocol

import aiosmtplib
from fastapi import Depends, Request

from holdall.errors import ApiError, ErrorCode
from holdall.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage, recipient: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                # Explicit, because the To header decodes encoded words into another address.
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                local_hostname=settings.public_url.host,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise ApiError(ErrorCode.MAIL_FAILED, "The mail could not be sent.") from error


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


AppMailer = Annotated[Mailer, Depends(get_mailer)]
