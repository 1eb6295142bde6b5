"""Routes for the preview's panel and for tests. The production app does not have them."""

from pathlib import Path

from fastapi import APIRouter, Request
from pydantic import Field

from dev.server.backups import AccountBackup
from dev.server.inbox import Inbox
from dev.server.seeds import AccountSeed, PlanName, Seeder
from holdall.accounts.schemas import AccountResponse
from holdall.accounts.service import lock_account
from holdall.auth.schemas import Email, SignInResponse
from holdall.auth.sessions import start_session
from holdall.clock import get_now
from holdall.database import create_id
from holdall.dependencies import AppSettings, Engine, Storage, Transaction
from holdall.errors import ApiError, ErrorCode
from holdall.jobs import create_jobs
from holdall.schemas import ApiModel, Id
from holdall.sync.tasks import purge_account_records


class MailedCode(ApiModel):
    email: str
    code: str


class AccountRequest(ApiModel):
    email: Email = Field(default_factory=lambda: f"{create_id()[:13]}@example.com")
    plan: PlanName = "free"
    has_household: bool = False
    used_megabytes: int = Field(0, ge=0, le=6_000)


class PlanRequest(ApiModel):
    plan: PlanName


def create_dev_router(inbox: Inbox, media_directory: Path) -> APIRouter:
    router = APIRouter(prefix="/dev")
    backups: dict[str, AccountBackup] = {}

    @router.get("/sign-in-code")
    async def get_latest_code(email: str | None = None) -> MailedCode | None:
        address = email.lower() if email else next(reversed(inbox.messages), None)
        if address is None or address not in inbox.messages:
            return None
        return MailedCode(email=address, code=inbox.get_code(address))

    @router.post("/accounts")
    async def create_account(
        body: AccountRequest, session: Transaction, storage: Storage, settings: AppSettings
    ) -> SignInResponse:
        """Create the account unless it exists, and start a session."""
        seed = AccountSeed(body.plan, body.has_household, body.used_megabytes)
        account = await Seeder(session, storage, media_directory).create_account(body.email, seed)
        token = await start_session(session, settings, account.id)
        return SignInResponse(token=token, account=AccountResponse.from_account(account))

    @router.put("/accounts/{account_id}/plan")
    async def set_plan(
        account_id: Id, body: PlanRequest, session: Transaction, storage: Storage
    ) -> AccountResponse:
        account = await Seeder(session, storage, media_directory).set_plan(account_id, body.plan)
        return AccountResponse.from_account(account)

    @router.post("/accounts/{account_id}/backup", status_code=204)
    async def back_up_account(account_id: Id, session: Transaction) -> None:
        await backups.setdefault(account_id, AccountBackup(account_id)).save_rows(session)

    @router.post("/accounts/{account_id}/restore", status_code=204)
    async def restore_account(account_id: Id, session: Transaction, storage: Storage) -> None:
        if account_id not in backups:
            raise ApiError(ErrorCode.NOT_FOUND, "account_id has no backup.")
        await backups[account_id].restore_rows(session, storage)

    @router.post("/accounts/{account_id}/purge", status_code=204)
    async def purge_deleted_records(account_id: Id, session: Transaction) -> None:
        """Purge as the job would 30 days from now."""
        await purge_account_records(session, await lock_account(session, account_id), get_now())

    @router.post("/jobs", status_code=204)
    async def run_jobs(request: Request, engine: Engine, storage: Storage) -> None:
        for job in create_jobs(engine, storage, request.app.state.purchase_verifiers).values():
            await job.run()

    return router
