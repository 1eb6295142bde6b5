from fastapi import APIRouter, Depends, Request, Response

from holdall.accounts.schemas import AccountResponse
from holdall.auth import service
from holdall.auth.cookies import check_origin, clear_session_cookie, set_session_cookie
from holdall.auth.dependencies import AUTH_ERRORS, CurrentPrincipal
from holdall.auth.schemas import CodeRequest, SignInRequest, SignInResponse
from holdall.auth.sessions import end_session
from holdall.dependencies import AppSettings, AutocommitEngine, Transaction
from holdall.errors import ErrorCode, document_errors
from holdall.mail import AppMailer
from holdall.rate_limits import HOUR, RateLimit, count_request, get_client_key

router = APIRouter(prefix="/auth", tags=["auth"])


async def limit_sign_in_rate(
    request: Request, engine: AutocommitEngine, settings: AppSettings
) -> None:
    key = f"sign-in:{get_client_key(request)}"
    limit = RateLimit(key, settings.sign_in_requests_per_client_per_hour, HOUR)
    await count_request(engine, settings, limit)


@router.post(
    "/code",
    status_code=204,
    dependencies=[Depends(limit_sign_in_rate)],
    responses=document_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_FAILED),
)
async def request_code(
    body: CodeRequest, engine: AutocommitEngine, settings: AppSettings, mailer: AppMailer
) -> None:
    """Mail a one-time code. The response is the same whether or not the account exists."""
    await service.send_code(engine, settings, mailer, body.email)


@router.post(
    "/session",
    dependencies=[Depends(limit_sign_in_rate)],
    responses=document_errors(
        ErrorCode.INVALID_CODE, ErrorCode.FORBIDDEN_ORIGIN, ErrorCode.RATE_LIMITED
    ),
)
async def sign_in(
    body: SignInRequest,
    request: Request,
    response: Response,
    session: Transaction,
    settings: AppSettings,
) -> SignInResponse:
    """Exchange a code for a session. The first sign-in creates the account."""
    uses_cookie = body.transport == "cookie"
    if uses_cookie:
        check_origin(request, settings)
    account, token = await service.sign_in(session, settings, body.email, body.code)
    if uses_cookie:
        set_session_cookie(response, settings, token)
    return SignInResponse(
        token=None if uses_cookie else token, account=AccountResponse.from_account(account)
    )


@router.delete("/session", status_code=204, responses=document_errors(*AUTH_ERRORS))
async def sign_out(
    principal: CurrentPrincipal, response: Response, session: Transaction, settings: AppSettings
) -> None:
    """End this session and close its sockets."""
    await end_session(session, principal)
    clear_session_cookie(response, settings)
