from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field

from holdall.accounts.schemas import AccountResponse
from holdall.schemas import ApiModel


def normalize_email(email: str) -> str:
    # Mail headers decode "=?charset?...?=", which would turn the address into another one.
    if "=?" in email:
        raise ValueError("the address must not contain an encoded word")
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: Email


class SignInRequest(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    transport: Literal["bearer", "cookie"]


class SignInResponse(ApiModel):
    token: str | None = Field(description="Null when the transport is the cookie.")
    account: AccountResponse
