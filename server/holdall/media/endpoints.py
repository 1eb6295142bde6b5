from fastapi import APIRouter, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import StreamingResponse
from pydantic import ValidationError

from holdall.auth.dependencies import AUTH_ERRORS, CurrentPrincipal
from holdall.database import create_session
from holdall.dependencies import AutocommitEngine, Engine, Storage, UploadSemaphore
from holdall.errors import ErrorCode, document_errors
from holdall.media import service
from holdall.media.content import JPEG, PDF
from holdall.media.schemas import RemoteKey, UploadForm, UploadResponse
from holdall.media.storage import Variant
from holdall.openapi import document_request_body
from holdall.sync.record_schemas import MAX_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 16 * 1024

DOWNLOAD_HEADERS = {"Cache-Control": "private, max-age=3600", "Vary": "Authorization, Cookie"}

router = APIRouter(
    prefix="/media", tags=["media"], responses=document_errors(*AUTH_ERRORS, ErrorCode.NOT_FOUND)
)


@router.post(
    "",
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=document_errors(
        ErrorCode.TOO_LARGE, ErrorCode.OVER_QUOTA, ErrorCode.UNSUPPORTED_MEDIA
    ),
    openapi_extra=document_request_body("multipart/form-data", UploadForm),
)
async def upload_file(
    principal: CurrentPrincipal,
    request: Request,
    engine: Engine,
    storage: Storage,
    semaphore: UploadSemaphore,
) -> UploadResponse:
    """Store the file of an attachment that was already pushed. A repeat changes nothing."""
    # An UploadFile parameter would be read in full before authentication.
    async with request.form(max_files=1, max_fields=1) as fields:
        try:
            form = UploadForm.model_validate(dict(fields))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from None
        async with semaphore, create_session(engine) as session, session.begin():
            return await service.store_upload(
                session, storage, principal.account_id, form.attachment_id, form.file.file
            )


@router.get(
    "/{key}", response_class=StreamingResponse, responses={200: {"content": {JPEG: {}, PDF: {}}}}
)
async def download_file(
    principal: CurrentPrincipal,
    key: RemoteKey,
    engine: AutocommitEngine,
    storage: Storage,
    variant: Variant = "original",
) -> StreamingResponse:
    """Return an attachment's file, or a JPEG's thumbnail of at most 512 pixels a side."""
    download = await service.open_download(engine, storage, principal.account_id, key, variant)
    headers = DOWNLOAD_HEADERS | {"Content-Length": str(download.size_bytes)}
    return StreamingResponse(download.chunks, media_type=download.mime, headers=headers)
