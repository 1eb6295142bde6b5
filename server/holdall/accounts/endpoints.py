from fastapi import APIRouter, Request, Response

from holdall.accounts import service
from holdall.accounts.schemas import AccountResponse
from holdall.auth.cookies import clear_session_cookie, renew_session_cookie
from holdall.auth.dependencies import AUTH_ERRORS, CurrentPrincipal
from holdall.dependencies import AppSettings, Transaction
from holdall.errors import document_errors

router = APIRouter(prefix="/account", tags=["account"], responses=document_errors(*AUTH_ERRORS))


@router.get("")
async def get_account(
    principal: CurrentPrincipal,
    request: Request,
    response: Response,
    session: Transaction,
    settings: AppSettings,
) -> AccountResponse:
    """Return the plan, the usage and the quota."""
    renew_session_cookie(request, response, settings)
    return AccountResponse.from_account(await service.get_account(session, principal.account_id))


@router.delete("", status_code=204)
async def delete_account(
    principal: CurrentPrincipal, response: Response, session: Transaction, settings: AppSettings
) -> None:
    """Delete the account and its cloud data. Every session ends at once."""
    await service.delete_account(session, principal.account_id)
    clear_session_cookie(response, settings)
