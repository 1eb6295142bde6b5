"""The base model and the field types that all requests and responses share."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

from holdall.clock import format_timestamp

UUID_PATTERN = r"[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"
TIMESTAMP_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$"
# PostgreSQL cannot store NUL in text or jsonb.
TEXT_PATTERN = r"^[^\x00]*$"
# Also needs a character that the app does not trim.
REQUIRED_TEXT_PATTERN = r"^[^\x00]*(?:[^\x00\s\ufeff]|\x85)[^\x00]*$"


class ApiModel(BaseModel):
    """A model whose JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        allow_inf_nan=False,
    )


def check_iso_format(value: str) -> str:
    datetime.fromisoformat(value)
    return value


Id = Annotated[str, Field(pattern=f"^{UUID_PATTERN}$")]
Text = Annotated[str, Field(pattern=TEXT_PATTERN)]
RequiredText = Annotated[str, Field(pattern=REQUIRED_TEXT_PATTERN)]
CalendarDate = Annotated[
    str, Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"), AfterValidator(check_iso_format)
]
# A client's timestamp, which the server stores and compares as text.
Timestamp = Annotated[str, Field(pattern=TIMESTAMP_PATTERN), AfterValidator(check_iso_format)]
# A datetime in a response, serialized in the format of `Timestamp`.
ResponseTime = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIMESTAMP_PATTERN}),
]
