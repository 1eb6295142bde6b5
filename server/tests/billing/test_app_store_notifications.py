from tests.billing.app_store_fake import FakeAppStore
from tests.billing.billing_client import BillingClient
from tests.support.accounts import User


def sign_refund(app_store: FakeAppStore, user: User) -> str:
    transaction = app_store.sign_transaction(
        user.account_id, revocationDate=app_store.get_epoch_ms(0)
    )
    return app_store.sign_notification("REFUND", transaction)


def sign_renewal(app_store: FakeAppStore, user: User) -> str:
    transaction = app_store.sign_transaction(
        user.account_id,
        purchaseDate=app_store.get_epoch_ms(0),
        expiresDate=app_store.get_epoch_ms(50),
    )
    return app_store.sign_notification("DID_RENEW", transaction)


def sign_grace_period(app_store: FakeAppStore, expired_transaction: str) -> str:
    return app_store.sign_notification(
        "DID_FAIL_TO_RENEW", expired_transaction, gracePeriodExpiresDate=app_store.get_epoch_ms(15)
    )


def test_a_notification_grants_plus_before_the_app_sends_its_proof(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    transaction = app_store.sign_transaction(user.account_id)

    billing.send_app_store_notification(app_store.sign_notification("SUBSCRIBED", transaction))

    assert billing.get_account(user).plan == "plus"


def test_a_renewal_extends_plus(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id))

    billing.send_app_store_notification(sign_renewal(app_store, user))

    assert billing.get_account(user).plan_expires_at == app_store.get_time(50)


def test_a_cancelled_subscription_lasts_until_it_expires(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    transaction = app_store.sign_transaction(user.account_id)

    billing.send_app_store_notification(
        app_store.sign_notification("DID_CHANGE_RENEWAL_STATUS", transaction, autoRenewStatus=0)
    )

    account = billing.get_account(user)
    assert (account.plan_expires_at, account.plan_renews_at) == (app_store.get_time(20), None)


def test_a_grace_period_keeps_plus(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    expired = app_store.sign_transaction(user.account_id, expiresDate=app_store.get_epoch_ms(-1))

    billing.send_app_store_notification(sign_grace_period(app_store, expired))

    assert billing.get_account(user).plan_expires_at == app_store.get_time(15)


def test_a_later_proof_keeps_the_grace_period(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    expiry = {"expiresDate": app_store.get_epoch_ms(-1)}
    expired = app_store.sign_transaction(user.account_id, **expiry)
    billing.send_app_store_notification(sign_grace_period(app_store, expired))

    billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id, **expiry))

    assert billing.get_account(user).plan == "plus"


def test_a_refund_ends_plus(billing: BillingClient, app_store: FakeAppStore, user: User) -> None:
    billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id))

    billing.send_app_store_notification(sign_refund(app_store, user))

    assert billing.get_account(user).plan == "free"


def test_a_replayed_proof_does_not_undo_a_refund(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    proof = app_store.sign_transaction(user.account_id)
    billing.send_app_store_notification(sign_refund(app_store, user))

    assert billing.send_proof(user, "appStore", proof).json()["plan"] == "free"


def test_a_refund_survives_account_deletion(
    billing: BillingClient, app_store: FakeAppStore, user: User, other_user: User
) -> None:
    proof = app_store.sign_transaction(user.account_id)
    billing.send_app_store_notification(sign_refund(app_store, user))
    billing.delete_account(user)

    assert billing.send_proof(other_user, "appStore", proof).json()["plan"] == "free"


def test_a_delayed_notification_does_not_undo_a_refund(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    delayed = app_store.sign_notification("SUBSCRIBED", app_store.sign_transaction(user.account_id))
    billing.send_app_store_notification(sign_refund(app_store, user))

    billing.send_app_store_notification(delayed).raise_for_status()

    assert billing.get_account(user).plan == "free"


def test_the_refund_of_a_past_period_keeps_the_current_one(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    billing.send_app_store_notification(sign_renewal(app_store, user))

    billing.send_app_store_notification(sign_refund(app_store, user)).raise_for_status()

    assert billing.get_account(user).plan == "plus"


def test_a_notification_from_another_signer_is_refused(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    payload = FakeAppStore().sign_notification(
        "REFUND", app_store.sign_transaction(user.account_id)
    )

    assert billing.send_app_store_notification(payload).json()["code"] == "purchase_invalid"


def test_a_test_notification_is_accepted(billing: BillingClient, app_store: FakeAppStore) -> None:
    payload = app_store.sign_payload(
        {"notificationType": "TEST", "data": {"bundleId": "app.holdall"}}
    )

    assert billing.send_app_store_notification(payload).status_code == 204
