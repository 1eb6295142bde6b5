"""An in-memory stand-in for the server, with switches for delay, offline and refusal.

It needs no database and sends no mail. From the repository's root:

    PYTHONPATH=../test poetry -C server run uvicorn --factory fake_server.app:create_fake_app
"""

import asyncio

from fastapi import APIRouter, FastAPI
from starlette.types import ASGIApp, Receive, Scope, Send

from fake_server.routes import router
from fake_server.state import FakeState, State, Switches
from holdall.errors import ApiError, add_error_handlers

control_router = APIRouter(prefix="/fake")


@control_router.put("/switches", status_code=204)
async def set_switches(switches: Switches, state: State) -> None:
    state.switches = switches


@control_router.get("/codes")
async def get_codes(state: State) -> dict[str, str]:
    """Return the sign-in code of each address."""
    return state.codes_by_email


class SwitchMiddleware:
    def __init__(self, app: ASGIApp, state: FakeState) -> None:
        self.app = app
        self.state = state

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan" or scope["path"].startswith(control_router.prefix):
            await self.app(scope, receive, send)
            return

        switches = self.state.switches
        await asyncio.sleep(switches.delay_seconds)
        if not switches.is_offline and switches.refusal is None:
            await self.app(scope, receive, send)
        elif scope["type"] == "websocket":
            await send({"type": "websocket.close"})
        elif switches.refusal is not None:
            error = ApiError(switches.refusal, "The refusal switch is on.")
            await error.to_response()(scope, receive, send)
        else:
            # A server drops the connection when the app returns in the middle of a response.
            headers = [(b"content-length", b"1")]
            await send({"type": "http.response.start", "status": 200, "headers": headers})


def create_fake_app() -> FastAPI:
    app = FastAPI(title="Holdall fake")
    app.state.fake = FakeState()
    add_error_handlers(app)
    app.add_middleware(SwitchMiddleware, state=app.state.fake)
    app.include_router(router)
    app.include_router(control_router)
    return app
