import asyncio
from collections.abc import Callable
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy.ext.asyncio import AsyncEngine

from holdall.billing.recheck import recheck_subscriptions
from holdall.billing.verifier import PurchaseVerifiers
from holdall.clock import get_now
from tests.billing.billing_client import BillingClient
from tests.billing.google_play_fake import FakeGooglePlay
from tests.support.accounts import User

RunRecheck = Callable[[timedelta], None]


@pytest.fixture
def run_recheck(job_engine: AsyncEngine, purchase_verifiers: PurchaseVerifiers) -> RunRecheck:
    def run_after_delay(delay: timedelta) -> None:
        with time_machine.travel(get_now() + delay):
            asyncio.run(recheck_subscriptions(job_engine, purchase_verifiers))

    return run_after_delay


def buy_subscription(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, lifetime: timedelta
) -> None:
    """Buy a subscription that the app has already acknowledged."""
    google_play.set_subscription("token", user.account_id, lifetime=lifetime)
    google_play.subscriptions["token"]["acknowledgementState"] = (
        "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    )
    billing.send_proof(user, "googlePlay", "token").raise_for_status()
    google_play.lookup_count = 0


def test_a_subscription_is_looked_up_once_a_day(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, run_recheck: RunRecheck
) -> None:
    buy_subscription(billing, google_play, user, timedelta(days=20))

    for hours in (23, 25, 25, 26):
        run_recheck(timedelta(hours=hours))

    assert google_play.lookup_count == 1


def test_the_daily_recheck_finds_a_refund(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, run_recheck: RunRecheck
) -> None:
    buy_subscription(billing, google_play, user, timedelta(days=20))
    google_play.set_subscription("token", user.account_id, state="EXPIRED")

    run_recheck(timedelta(days=1))

    assert billing.get_account(user).plan == "free"


def test_the_recheck_at_expiry_finds_a_renewal(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, run_recheck: RunRecheck
) -> None:
    buy_subscription(billing, google_play, user, timedelta(hours=1))
    google_play.set_subscription("token", user.account_id, lifetime=timedelta(days=30))

    run_recheck(timedelta(hours=1))

    with time_machine.travel(get_now() + timedelta(days=29)):
        assert billing.get_account(user).plan == "plus"


def test_a_failed_acknowledgement_is_retried(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, run_recheck: RunRecheck
) -> None:
    google_play.set_subscription("token", user.account_id)
    google_play.failing_methods.add("acknowledge")
    billing.send_proof(user, "googlePlay", "token").raise_for_status()
    google_play.failing_methods.clear()

    run_recheck(timedelta(minutes=5))

    assert google_play.is_acknowledged("token")


def test_a_failed_recheck_keeps_plus_and_is_retried(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, run_recheck: RunRecheck
) -> None:
    buy_subscription(billing, google_play, user, timedelta(days=20))
    google_play.failing_methods.add("get")

    run_recheck(timedelta(days=1))
    run_recheck(timedelta(days=1))

    assert (billing.get_account(user).plan, google_play.lookup_count) == ("plus", 2)


def test_an_expired_subscription_is_not_looked_up_again(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, run_recheck: RunRecheck
) -> None:
    buy_subscription(billing, google_play, user, timedelta(days=20))
    google_play.set_subscription("token", user.account_id, state="EXPIRED")

    run_recheck(timedelta(days=21))
    run_recheck(timedelta(days=23))

    assert google_play.lookup_count == 1


def test_a_token_past_its_retention_is_not_looked_up_again(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, run_recheck: RunRecheck
) -> None:
    buy_subscription(billing, google_play, user, timedelta(days=20))
    google_play.subscriptions.clear()

    run_recheck(timedelta(days=81))
    run_recheck(timedelta(days=82))

    assert google_play.lookup_count == 1
