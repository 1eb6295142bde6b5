import asyncio
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Header, WebSocket
from starlette.requests import HTTPConnection

from fake_server.inventory import Inventory
from holdall.errors import ApiError, ErrorCode
from holdall.schemas import ApiModel


class Switches(ApiModel):
    delay_seconds: float = 0
    is_offline: bool = False
    refusal: ErrorCode | None = None


@dataclass
class FakeState:
    switches: Switches = field(default_factory=Switches)
    codes_by_email: dict[str, str] = field(default_factory=dict)
    inventories_by_email: dict[str, Inventory] = field(default_factory=dict)
    inventories_by_token: dict[str, Inventory] = field(default_factory=dict)
    # The token and the device id of each open socket.
    sockets: dict[WebSocket, tuple[str, str]] = field(default_factory=dict)
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    async def publish_change(self, inventory: Inventory, source_id: str | None = None) -> None:
        for socket, (token, device_id) in list(self.sockets.items()):
            if self.inventories_by_token.get(token) is inventory and device_id != source_id:
                await socket.send_json({"type": "changed"})

    async def revoke_token(self, token: str) -> None:
        del self.inventories_by_token[token]
        for socket, (socket_token, _) in list(self.sockets.items()):
            if socket_token == token:
                await socket.close(4401)


async def get_state(connection: HTTPConnection) -> FakeState:
    state: FakeState = connection.app.state.fake
    return state


State = Annotated[FakeState, Depends(get_state)]


async def get_token(state: State, authorization: Annotated[str, Header()] = "") -> str:
    token = authorization.removeprefix("Bearer ")
    if token not in state.inventories_by_token:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid.")
    return token


Token = Annotated[str, Depends(get_token)]


async def get_inventory(state: State, token: Token) -> Inventory:
    return state.inventories_by_token[token]


CurrentInventory = Annotated[Inventory, Depends(get_inventory)]
