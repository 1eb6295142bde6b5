from typing import Annotated

from fastapi import Path
from pydantic import ConfigDict, WithJsonSchema
from starlette.datastructures import UploadFile

from holdall.accounts.schemas import AccountResponse
from holdall.schemas import UUID_PATTERN, ApiModel, Id

RemoteKey = Annotated[str, Path(pattern=rf"^{UUID_PATTERN}\.{UUID_PATTERN}$")]


class UploadForm(ApiModel):
    model_config = ConfigDict(arbitrary_types_allowed=True)

    attachment_id: Id
    file: Annotated[UploadFile, WithJsonSchema({"type": "string", "format": "binary"})]


class UploadResponse(ApiModel):
    remote_key: str
    account: AccountResponse
