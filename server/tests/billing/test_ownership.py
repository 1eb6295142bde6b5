from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from tests.billing.app_store_fake import FakeAppStore
from tests.billing.billing_client import BillingClient
from tests.billing.google_play_fake import FakeGooglePlay
from tests.support.accounts import User


def test_a_purchase_needs_a_session(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    signed_out_user = User(user.account_id, user.email, token="expired")

    response = billing.send_proof(
        signed_out_user, "appStore", app_store.sign_transaction(user.account_id)
    )

    assert response.status_code == 401


def test_another_account_cannot_redeem_the_buyers_proof(
    billing: BillingClient, app_store: FakeAppStore, user: User, other_user: User
) -> None:
    response = billing.send_proof(
        other_user, "appStore", app_store.sign_transaction(user.account_id)
    )

    assert response.json()["code"] == "purchase_owned_by_other_account"
    assert billing.get_account(other_user).plan == "free"


def test_a_subscription_moves_after_its_account_is_deleted(
    billing: BillingClient, app_store: FakeAppStore, user: User, other_user: User
) -> None:
    proof = app_store.sign_transaction(user.account_id)
    billing.send_proof(user, "appStore", proof)
    billing.delete_account(user)

    assert billing.send_proof(other_user, "appStore", proof).json()["plan"] == "plus"


def test_a_new_purchase_moves_the_subscription_to_its_buyer(
    billing: BillingClient, app_store: FakeAppStore, user: User, other_user: User
) -> None:
    billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id))
    proof = app_store.sign_transaction(
        other_user.account_id, purchaseDate=app_store.get_epoch_ms(0)
    )

    billing.send_proof(other_user, "appStore", proof)

    assert [billing.get_account(each).plan for each in (user, other_user)] == ["free", "plus"]


def test_parallel_restores_give_plus_to_one_account(
    billing: BillingClient, app_store: FakeAppStore, user: User, other_user: User
) -> None:
    proof = app_store.sign_transaction(user.account_id, appAccountToken=None)
    users = [user, other_user]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda each: billing.send_proof(each, "appStore", proof), users)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert sorted(billing.get_account(each).plan for each in users) == ["free", "plus"]


def test_plus_lasts_until_the_later_of_two_subscriptions_ends(
    billing: BillingClient, app_store: FakeAppStore, user: User, google_play: FakeGooglePlay
) -> None:
    google_play.set_subscription("token", user.account_id, lifetime=timedelta(days=2))
    billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id))

    billing.send_proof(user, "googlePlay", "token").raise_for_status()

    assert billing.get_account(user).plan_expires_at == app_store.get_time(20)
