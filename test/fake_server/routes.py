import io
import json
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response, UploadFile, WebSocket

from fake_server.inventory import Inventory, MemoryRepository
from fake_server.state import CurrentInventory, State, Token
from holdall.accounts.models import Account
from holdall.accounts.schemas import AccountResponse
from holdall.auth.codes import generate_code
from holdall.auth.schemas import CodeRequest, SignInRequest, SignInResponse
from holdall.database import create_id
from holdall.errors import ApiError, ErrorCode
from holdall.geocoding.schemas import GeocodeResponse
from holdall.live.schemas import SocketHello
from holdall.media.content import inspect_content
from holdall.media.files import build_remote_key
from holdall.media.schemas import RemoteKey, UploadResponse
from holdall.media.service import check_upload, load_attachment
from holdall.media.storage import Variant
from holdall.sync.batch import parse_batch
from holdall.sync.cursors import build_sync_state, parse_cursor
from holdall.sync.pull import build_pull_response
from holdall.sync.push import apply_batch, build_push_response

router = APIRouter()


@router.post("/auth/code", status_code=204)
async def request_code(body: CodeRequest, state: State) -> None:
    state.codes_by_email[body.email] = generate_code()


@router.post("/auth/session")
async def sign_in(body: SignInRequest, state: State) -> SignInResponse:
    if state.codes_by_email.get(body.email) != body.code:
        raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong, expired or used.")
    del state.codes_by_email[body.email]
    account = Account(
        id=create_id(), email=body.email, epoch=create_id(), version=0, photo_bytes=0, file_bytes=0
    )
    inventory = state.inventories_by_email.setdefault(body.email, Inventory(account))
    token = create_id()
    state.inventories_by_token[token] = inventory
    return SignInResponse(token=token, account=AccountResponse.from_account(inventory.account))


@router.delete("/auth/session", status_code=204)
async def sign_out(token: Token, state: State) -> None:
    await state.revoke_token(token)


@router.get("/account")
async def get_account(inventory: CurrentInventory) -> AccountResponse:
    return AccountResponse.from_account(inventory.account)


@router.delete("/account", status_code=204)
async def delete_account(inventory: CurrentInventory, state: State) -> None:
    del state.inventories_by_email[inventory.account.email]
    for token, token_inventory in list(state.inventories_by_token.items()):
        if token_inventory is inventory:
            await state.revoke_token(token)


@router.post("/sync/push")
async def push_changes(inventory: CurrentInventory, request: Request, state: State) -> Response:
    batch = parse_batch(await request.body())
    async with state.lock:
        repository = MemoryRepository(inventory)
        applied = await apply_batch(repository, batch)
        inventory.update_usage()
        content = build_push_response(repository, applied)
    if repository.saved:
        await state.publish_change(inventory, batch.device_id)
    return Response(content, media_type="application/json")


@router.get("/sync/pull")
async def pull_changes(inventory: CurrentInventory, since: str | None = None) -> Response:
    """Return all changes as one page."""
    account = inventory.account
    client_version = parse_cursor(account, since)
    changes = (
        (record.collection, record.is_purged, json.dumps(record.document))
        for record in inventory.records.values()
        if record.document["version"] > client_version
    )
    content = build_pull_response(build_sync_state(account, account.version), changes)
    return Response(content, media_type="application/json")


@router.websocket("/sync/live")
async def stream_events(websocket: WebSocket, state: State) -> None:
    await websocket.accept()
    hello = SocketHello.model_validate(await websocket.receive_json())
    if hello.token is None or hello.token not in state.inventories_by_token:
        await websocket.close(4401)
        return
    state.sockets[websocket] = (hello.token, hello.device_id)
    try:
        await websocket.send_json({"type": "ready"})
        await websocket.receive()
    finally:
        del state.sockets[websocket]


@router.post("/media")
async def upload_file(
    inventory: CurrentInventory,
    attachment_id: Annotated[str, Form(alias="attachmentId")],
    file: UploadFile,
    state: State,
) -> UploadResponse:
    data = await file.read()
    content = inspect_content(io.BytesIO(data))
    repository = MemoryRepository(inventory)
    attachment = await load_attachment(repository, attachment_id)
    key = build_remote_key(inventory.account.id, attachment_id)
    if attachment_id not in inventory.files:
        check_upload(inventory.account, attachment, content)
        inventory.files[attachment_id] = (content, data)
        inventory.update_usage()
        await repository.save_records([attachment.with_fields({"remoteKey": key})])
        await state.publish_change(inventory)
    return UploadResponse(remote_key=key, account=AccountResponse.from_account(inventory.account))


@router.get("/media/{key}")
async def download_file(
    inventory: CurrentInventory, key: RemoteKey, variant: Variant = "original"
) -> Response:
    owner_id, attachment_id = key.split(".")
    if owner_id == inventory.account.id and attachment_id in inventory.files:
        content, original = inventory.files[attachment_id]
        if data := original if variant == "original" else content.thumbnail:
            return Response(data, media_type=content.mime)
    raise ApiError(ErrorCode.NOT_FOUND, f"key has no {variant}.")


@router.get("/geocode")
async def geocode_position() -> GeocodeResponse:
    return GeocodeResponse(address=None)
