from fastapi import APIRouter, WebSocket

from holdall.dependencies import AppSettings, AutocommitEngine
from holdall.live.service import LiveSocket

router = APIRouter()


@router.websocket("/sync/live")
async def stream_events(
    websocket: WebSocket, engine: AutocommitEngine, settings: AppSettings
) -> None:
    await LiveSocket(websocket, engine, settings).serve_socket(websocket.app.state.hub)
