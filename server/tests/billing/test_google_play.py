import pytest

from tests.billing.billing_client import BillingClient
from tests.billing.google_play_fake import FakeGooglePlay
from tests.support.accounts import User


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("ACTIVE", "plus"),
        ("IN_GRACE_PERIOD", "plus"),
        ("CANCELED", "plus"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("EXPIRED", "free"),
    ],
)
def test_the_plan_follows_the_subscription_state(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, state: str, expected_plan: str
) -> None:
    google_play.set_subscription("token", user.account_id, state=state)

    assert billing.send_proof(user, "googlePlay", "token").json()["plan"] == expected_plan


def test_a_cancelled_subscription_has_an_expiry_but_no_renewal(
    billing: BillingClient, google_play: FakeGooglePlay, user: User
) -> None:
    google_play.set_subscription("token", user.account_id, state="CANCELED")

    body = billing.send_proof(user, "googlePlay", "token").json()

    expiry_time = google_play.subscriptions["token"]["lineItems"][0]["expiryTime"]
    assert (body["planExpiresAt"], body["planRenewsAt"]) == (expiry_time, None)


def test_a_credited_purchase_is_acknowledged(
    billing: BillingClient, google_play: FakeGooglePlay, user: User
) -> None:
    google_play.set_subscription("token", user.account_id)

    billing.send_proof(user, "googlePlay", "token")

    assert google_play.is_acknowledged("token")


def test_a_pending_purchase_is_neither_granted_nor_acknowledged(
    billing: BillingClient, google_play: FakeGooglePlay, user: User
) -> None:
    google_play.set_subscription("token", user.account_id, state="PENDING")

    response = billing.send_proof(user, "googlePlay", "token")

    assert response.json()["code"] == "purchase_pending"
    assert billing.get_account(user).plan == "free"
    assert not google_play.is_acknowledged("token")


def test_another_account_cannot_redeem_the_buyers_token(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, other_user: User
) -> None:
    google_play.set_subscription("token", user.account_id)

    assert (
        billing.send_proof(other_user, "googlePlay", "token").json()["code"]
        == "purchase_owned_by_other_account"
    )


def test_another_product_is_refused(
    billing: BillingClient, google_play: FakeGooglePlay, user: User
) -> None:
    google_play.set_subscription("token", user.account_id, product_id="holdall.other")

    assert billing.send_proof(user, "googlePlay", "token").json()["code"] == "purchase_invalid"


@pytest.mark.parametrize("proof", ["unknown", "..", "token?x", "other/../token"])
def test_an_unknown_token_is_refused(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, proof: str
) -> None:
    google_play.set_subscription("token", user.account_id)

    assert billing.send_proof(user, "googlePlay", proof).json()["code"] == "purchase_invalid"


def test_an_outage_is_reported_and_keeps_the_plan(
    billing: BillingClient, google_play: FakeGooglePlay, user: User
) -> None:
    google_play.set_subscription("token", user.account_id)
    billing.send_proof(user, "googlePlay", "token")
    google_play.failing_methods.add("get")

    response = billing.send_proof(user, "googlePlay", "token")

    assert response.json()["code"] == "store_unavailable"
    assert billing.get_account(user).plan == "plus"


def test_a_notification_credits_a_purchase_while_the_app_is_closed(
    billing: BillingClient, google_play: FakeGooglePlay, user: User
) -> None:
    google_play.set_subscription("token", user.account_id)

    billing.send_google_play_notification({"subscriptionNotification": {"purchaseToken": "token"}})

    assert billing.get_account(user).plan == "plus"
    assert google_play.is_acknowledged("token")


def test_a_purchase_without_an_account_is_not_acknowledged(
    billing: BillingClient, google_play: FakeGooglePlay
) -> None:
    google_play.set_subscription("token", "not an account id")

    response = billing.send_google_play_notification(
        {"subscriptionNotification": {"purchaseToken": "token"}}
    )

    assert response.status_code == 204
    assert not google_play.is_acknowledged("token")


@pytest.mark.parametrize(("state", "expected_plan"), [("EXPIRED", "free"), ("ACTIVE", "plus")])
def test_a_voided_notification_counts_only_if_the_api_agrees(
    billing: BillingClient, google_play: FakeGooglePlay, user: User, state: str, expected_plan: str
) -> None:
    google_play.set_subscription("token", user.account_id)
    billing.send_proof(user, "googlePlay", "token")
    google_play.set_subscription("token", user.account_id, state=state)

    billing.send_google_play_notification(
        {"voidedPurchaseNotification": {"purchaseToken": "token"}}
    )

    assert billing.get_account(user).plan == expected_plan


@pytest.mark.parametrize(("failing_methods", "expected_status"), [(set(), 204), ({"get"}, 503)])
def test_only_an_outage_asks_for_redelivery(
    billing: BillingClient,
    google_play: FakeGooglePlay,
    failing_methods: set[str],
    expected_status: int,
) -> None:
    google_play.failing_methods = failing_methods

    response = billing.send_google_play_notification(
        {"subscriptionNotification": {"purchaseToken": "unknown"}}
    )

    assert response.status_code == expected_status
