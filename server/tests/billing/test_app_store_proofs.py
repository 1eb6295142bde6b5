from collections.abc import Callable
from dataclasses import replace
from typing import Any

import jwt
import pytest
import time_machine

from holdall.billing.signed_data import LEAF_OID
from tests.billing.app_store_fake import FakeAppStore, create_identity
from tests.billing.billing_client import BillingClient
from tests.support.accounts import User


def test_a_signed_transaction_grants_plus_until_it_expires(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id))

    account = billing.get_account(user)
    assert (account.plan, account.plan_renews_at) == ("plus", app_store.get_time(20))


def test_the_response_carries_the_limits_of_plus(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    body = billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id)).json()

    assert (body["thingLimit"], body["storageQuotaBytes"]) == (None, 5_368_709_120)


def test_plus_ends_at_expiry_without_a_job(
    billing: BillingClient, app_store: FakeAppStore, user: User
) -> None:
    billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id))

    with time_machine.travel(app_store.get_time(20)):
        assert billing.get_account(user).plan == "free"


@pytest.mark.parametrize("field", ["expiresDate", "revocationDate"])
def test_an_ended_transaction_leaves_the_plan_free(
    billing: BillingClient, app_store: FakeAppStore, user: User, field: str
) -> None:
    proof = app_store.sign_transaction(user.account_id, **{field: app_store.get_epoch_ms(-1)})

    assert billing.send_proof(user, "appStore", proof).json()["plan"] == "free"


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"productId": "holdall.other"},
        {"expiresDate": None},
        {"signedDate": 1_000_000_000_000},
    ],
    ids=str,
)
def test_a_transaction_with_an_unacceptable_field_is_refused(
    billing: BillingClient, app_store: FakeAppStore, user: User, overrides: dict[str, Any]
) -> None:
    proof = app_store.sign_transaction(user.account_id, **overrides)

    assert billing.send_proof(user, "appStore", proof).json()["code"] == "purchase_invalid"


def replace_whole_chain(app_store: FakeAppStore) -> None:
    other = FakeAppStore()
    app_store.root, app_store.intermediate = other.root, other.intermediate
    app_store.leaf = other.leaf


def replace_leaf_issuer(app_store: FakeAppStore) -> None:
    app_store.leaf = FakeAppStore().leaf


def replace_signing_key(app_store: FakeAppStore) -> None:
    app_store.leaf = replace(app_store.leaf, key=FakeAppStore().leaf.key)


def remove_leaf_oid(app_store: FakeAppStore) -> None:
    app_store.leaf = create_identity("Leaf", app_store.intermediate, None)


def remove_intermediate_oid(app_store: FakeAppStore) -> None:
    app_store.intermediate = create_identity("Intermediate", app_store.root, None)
    app_store.leaf = create_identity("Leaf", app_store.intermediate, LEAF_OID.dotted_string)


def shorten_chain(app_store: FakeAppStore) -> None:
    app_store.chain_length = 2


@pytest.mark.parametrize(
    "alter_signer",
    [
        replace_whole_chain,
        replace_leaf_issuer,
        replace_signing_key,
        remove_leaf_oid,
        remove_intermediate_oid,
        shorten_chain,
    ],
)
def test_a_transaction_from_another_signer_is_refused(
    billing: BillingClient,
    app_store: FakeAppStore,
    user: User,
    alter_signer: Callable[[FakeAppStore], None],
) -> None:
    alter_signer(app_store)

    response = billing.send_proof(user, "appStore", app_store.sign_transaction(user.account_id))

    assert response.json()["code"] == "purchase_invalid"


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("0123456789abcdef" * 2, "HS256"))]
)
def test_an_algorithm_other_than_es256_is_refused(
    billing: BillingClient, app_store: FakeAppStore, user: User, algorithm: str, key: Any
) -> None:
    parts = jwt.decode_complete(
        app_store.sign_transaction(user.account_id), options={"verify_signature": False}
    )
    proof = jwt.encode(parts["payload"], key, algorithm, {"x5c": parts["header"]["x5c"]})

    assert billing.send_proof(user, "appStore", proof).json()["code"] == "purchase_invalid"


@pytest.mark.parametrize("proof", ["text", "a.b.c", "e30.e30.", "fake:1:holdall.plus.annual:1"])
def test_a_malformed_proof_is_refused(billing: BillingClient, user: User, proof: str) -> None:
    assert billing.send_proof(user, "appStore", proof).json()["code"] == "purchase_invalid"
