from typing import Literal

from pydantic import Field

from holdall.schemas import ApiModel, Id


class SocketHello(ApiModel):
    """The first and only message that a client sends on /sync/live."""

    device_id: Id
    token: str | None = Field(max_length=1_000, description="Null to use the session cookie.")


class SocketEvent(ApiModel):
    """A message that the server sends on /sync/live. The client pulls after either type."""

    type: Literal["ready", "changed"]
