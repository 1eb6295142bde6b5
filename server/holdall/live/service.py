import asyncio
from contextlib import suppress
from dataclasses import dataclass

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from holdall.auth.cookies import read_session_cookie
from holdall.auth.sessions import authenticate_token
from holdall.errors import STATUS_BY_CODE, ApiError, ErrorCode
from holdall.live.hub import Hub, Subscriber
from holdall.live.schemas import SocketEvent, SocketHello
from holdall.middleware import convert_exception
from holdall.settings import Settings

HELLO_TIMEOUT_SECONDS = 10
MAX_MESSAGE_BYTES = 4096
# A refusal closes the socket with this number plus the HTTP status of the error code.
CLOSE_CODE_BASE = 4000


@dataclass(frozen=True)
class LiveSocket:
    websocket: WebSocket
    engine: AsyncEngine
    settings: Settings

    async def serve_socket(self, hub: Hub) -> None:
        await self.websocket.accept()
        try:
            hello = await self._receive_hello()
            token = hello.token or read_session_cookie(self.websocket, self.settings)
            principal = await authenticate_token(self.engine, self.settings, token)
            with hub.subscribe_to_account(principal.account_id, hello.device_id) as subscriber:
                # The session may have ended between the check above and the subscription.
                subscriber.add_event("revocation")
                await self.websocket.send_json(SocketEvent(type="ready").model_dump())
                await self._forward_until_disconnect(subscriber, token)
        except WebSocketDisconnect:
            return
        except Exception as error:
            code = (error if isinstance(error, ApiError) else convert_exception(error)).code
            with suppress(WebSocketDisconnect):
                await self.websocket.close(CLOSE_CODE_BASE + STATUS_BY_CODE[code], code)

    async def _receive_hello(self) -> SocketHello:
        try:
            message = await asyncio.wait_for(self.websocket.receive(), HELLO_TIMEOUT_SECONDS)
            if message["type"] == "websocket.disconnect":
                raise WebSocketDisconnect
            return SocketHello.model_validate_json(message.get("text") or "")
        except (TimeoutError, ValidationError):
            raise ApiError(ErrorCode.BAD_REQUEST, "The first message must be a hello.") from None

    async def _forward_until_disconnect(self, subscriber: Subscriber, token: str) -> None:
        tasks = [
            asyncio.create_task(self._forward_events(subscriber, token)),
            asyncio.create_task(self._wait_for_disconnect()),
        ]
        try:
            done, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            for task in done:
                task.result()
        finally:
            for task in tasks:
                task.cancel()

    async def _forward_events(self, subscriber: Subscriber, token: str) -> None:
        while True:
            kinds = await subscriber.take_events()
            if "revocation" in kinds:
                await authenticate_token(self.engine, self.settings, token)
            if "change" in kinds:
                await self.websocket.send_json(SocketEvent(type="changed").model_dump())

    async def _wait_for_disconnect(self) -> None:
        while (await self.websocket.receive())["type"] != "websocket.disconnect":
            pass
