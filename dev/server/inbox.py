"""A local SMTP receiver that keeps the sign-in mails."""

import asyncio
import email
import email.policy
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


class Inbox:
    def __init__(self, on_code: Callable[[str, str], None] | None = None) -> None:
        # The latest message of each address, the most recent address last.
        self.messages: dict[str, EmailMessage] = {}
        self._on_code = on_code

    async def send_message(self, message: EmailMessage, recipient: str) -> None:
        """Receive `message` directly, as a `Mailer`."""
        self.messages.pop(recipient, None)
        self.messages[recipient] = message
        if self._on_code:
            self._on_code(recipient, self.get_code(recipient))

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        await self.send_message(message, envelope.rcpt_tos[0])
        return "250 OK"

    def get_code(self, address: str) -> str:
        return str(self.messages[address]["Subject"]).split()[0]

    @contextmanager
    def listen_for_mail(self) -> Iterator[int]:
        """Receive mail on a free loopback port, and yield that port."""
        loop = asyncio.new_event_loop()
        server = loop.run_until_complete(
            loop.create_server(
                lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True, loop=loop),
                host="127.0.0.1",
                port=0,
            )
        )
        thread = threading.Thread(target=loop.run_forever, daemon=True)
        thread.start()
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            loop.call_soon_threadsafe(loop.stop)
            thread.join()
            server.close()
            loop.close()
