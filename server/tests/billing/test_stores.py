import json
from pathlib import Path

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from fastapi import FastAPI

from dev.server.fake_purchases import create_fake_verifiers
from holdall.billing.stores import create_purchase_verifiers
from holdall.billing.verifier import Store
from holdall.settings import Settings
from tests.billing.app_store_fake import FakeAppStore
from tests.billing.billing_client import BillingClient
from tests.billing.google_play_fake import FakeGooglePlay
from tests.support.accounts import User


@pytest.mark.parametrize("store", Store)
def test_an_unconfigured_store_refuses_purchases(
    app: FastAPI, settings: Settings, billing: BillingClient, user: User, store: Store
) -> None:
    app.state.purchase_verifiers = create_purchase_verifiers(settings)

    assert billing.send_proof(user, store, "proof").json() == {
        "code": "store_not_configured",
        "message": f"This server is not configured for store {store}.",
    }


def test_the_app_store_settings_can_accept_the_sandbox(
    billing: BillingClient,
    app_store: FakeAppStore,
    user: User,
    app: FastAPI,
    settings: Settings,
    tmp_path: Path,
) -> None:
    settings.app_store_root_certificate = tmp_path / "root.cer"
    settings.app_store_root_certificate.write_bytes(
        app_store.root.certificate.public_bytes(Encoding.DER)
    )
    settings.app_store_accepts_sandbox = True
    app.state.purchase_verifiers = create_purchase_verifiers(settings)
    proof = app_store.sign_transaction(user.account_id, environment="Sandbox")

    assert billing.send_proof(user, "appStore", proof).json()["plan"] == "plus"


def test_a_service_account_key_configures_google_play(
    settings: Settings, google_play: FakeGooglePlay, tmp_path: Path
) -> None:
    account = google_play.create_service_account()
    key = account.model_dump() | {"private_key": account.private_key.get_secret_value()}
    settings.google_play_service_account = tmp_path / "key.json"
    settings.google_play_service_account.write_text(json.dumps(key))

    assert set(create_purchase_verifiers(settings)) == {Store.GOOGLE_PLAY}


def test_the_development_verifier_accepts_the_previews_proof(
    app: FastAPI, billing: BillingClient, user: User
) -> None:
    app.state.purchase_verifiers = create_fake_verifiers()
    proof = f"fake:{user.account_id}:holdall.plus.annual:1"

    assert billing.send_proof(user, "googlePlay", proof).json()["plan"] == "plus"
