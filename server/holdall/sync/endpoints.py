from functools import partial

from fastapi import APIRouter, Request, Response

from holdall.auth.dependencies import AUTH_ERRORS, CurrentPrincipal
from holdall.dependencies import AutocommitEngine, Storage, Transaction
from holdall.errors import ErrorCode, document_errors
from holdall.openapi import document_request_body
from holdall.sync.batch import parse_batch
from holdall.sync.pull import pull_page
from holdall.sync.push import push_batch
from holdall.sync.schemas import MAX_PUSH_BYTES, Cursor, PullResponse, PushRequest, PushResponse
from holdall.threads import run_computation

TYPICAL_RECORD_BYTES = 500

router = APIRouter(
    prefix="/sync",
    tags=["sync"],
    responses=document_errors(*AUTH_ERRORS, ErrorCode.INVALID_CURSOR, ErrorCode.EPOCH_CHANGED),
)


@router.post(
    "/push",
    max_body_size=MAX_PUSH_BYTES,
    response_model=PushResponse,
    responses=document_errors(ErrorCode.TOO_LARGE),
    openapi_extra=document_request_body("application/json", PushRequest),
)
async def push_changes(
    principal: CurrentPrincipal, request: Request, session: Transaction, storage: Storage
) -> Response:
    """Merge a batch of changed records. Each record gets a result of its own."""
    # A body parameter would be parsed before authentication, and on the event loop.
    body = await request.body()
    batch = await run_computation(partial(parse_batch, body), len(body) // TYPICAL_RECORD_BYTES)
    content = await push_batch(session, storage, principal.account_id, batch)
    return Response(content, media_type="application/json")


@router.get("/pull", response_model=PullResponse)
async def pull_changes(
    principal: CurrentPrincipal, engine: AutocommitEngine, since: Cursor | None = None
) -> Response:
    """Return one page of the changes after the cursor `since`."""
    async with engine.connect() as connection:
        content = await pull_page(connection, principal.account_id, since)
    return Response(content, media_type="application/json")
