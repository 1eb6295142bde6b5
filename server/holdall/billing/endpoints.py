from typing import Annotated

from fastapi import APIRouter, Depends, Request

from holdall.accounts.schemas import AccountResponse
from holdall.auth.dependencies import AUTH_ERRORS, CurrentPrincipal
from holdall.billing import service
from holdall.billing.schemas import AppStoreNotification, GooglePlayNotification, PurchaseRequest
from holdall.billing.verifier import PurchaseVerifiers, Store, get_verifier
from holdall.dependencies import Engine
from holdall.errors import ErrorCode, document_errors
from holdall.rate_limits import limit_client_rate

STORE_ERRORS = (
    ErrorCode.PURCHASE_INVALID,
    ErrorCode.STORE_NOT_CONFIGURED,
    ErrorCode.STORE_UNAVAILABLE,
)

router = APIRouter(prefix="/billing", tags=["billing"], dependencies=[Depends(limit_client_rate)])


async def get_verifiers(request: Request) -> PurchaseVerifiers:
    verifiers: PurchaseVerifiers = request.app.state.purchase_verifiers
    return verifiers


Verifiers = Annotated[PurchaseVerifiers, Depends(get_verifiers)]


@router.post(
    "/purchases",
    responses=document_errors(
        *AUTH_ERRORS,
        *STORE_ERRORS,
        ErrorCode.PURCHASE_PENDING,
        ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT,
    ),
)
async def verify_purchase(
    body: PurchaseRequest, principal: CurrentPrincipal, engine: Engine, verifiers: Verifiers
) -> AccountResponse:
    """Credit a purchase or a restore. The app finishes the store's transaction after a 200.

    The plan stays Free if the subscription has expired or was refunded.
    """
    verifier = get_verifier(verifiers, body.store)
    account = await service.redeem_proof(engine, verifier, principal.account_id, body.proof)
    return AccountResponse.from_account(account)


@router.post(
    "/notifications/app-store",
    status_code=204,
    responses=document_errors(*STORE_ERRORS, ErrorCode.RATE_LIMITED),
)
async def receive_app_store_notification(
    body: AppStoreNotification, engine: Engine, verifiers: Verifiers
) -> None:
    """Receive an App Store Server Notification, version 2."""
    verifier = get_verifier(verifiers, Store.APP_STORE)
    await service.process_notification(engine, verifier, body.signed_payload)


@router.post(
    "/notifications/google-play",
    status_code=204,
    responses=document_errors(*STORE_ERRORS, ErrorCode.RATE_LIMITED),
)
async def receive_google_play_notification(
    body: GooglePlayNotification, engine: Engine, verifiers: Verifiers
) -> None:
    """Receive a real-time developer notification from a Pub/Sub push subscription."""
    verifier = get_verifier(verifiers, Store.GOOGLE_PLAY)
    await service.process_notification(engine, verifier, body.message.data)
