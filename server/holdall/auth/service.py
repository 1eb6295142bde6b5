from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from holdall.accounts.models import Account
from holdall.accounts.service import get_or_create_account
from holdall.auth.codes import generate_code, redeem_code, store_code
from holdall.auth.messages import build_code_message
from holdall.auth.sessions import start_session
from holdall.mail import Mailer
from holdall.rate_limits import HOUR, RateLimit, count_request
from holdall.settings import Settings


async def send_code(engine: AsyncEngine, settings: Settings, mailer: Mailer, email: str) -> None:
    """`engine` must autocommit: the code must work when the mail arrives, and SMTP can be slow."""
    limit = RateLimit(f"address:{email}", settings.codes_per_address_per_hour, HOUR)
    await count_request(engine, settings, limit)

    code = generate_code()
    async with engine.connect() as connection:
        await store_code(connection, settings, email, code)
    await mailer.send_message(build_code_message(settings, email, code), email)


async def sign_in(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> tuple[Account, str]:
    """Return the account of `email`, which the first sign-in creates, and a session token."""
    await redeem_code(session, settings, email, code)
    account = await get_or_create_account(session, email)
    return account, await start_session(session, settings, account.id)
