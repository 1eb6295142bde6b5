from collections.abc import Iterator
from threading import Thread

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Connection

from holdall.billing.app_store import AppStoreVerifier
from holdall.billing.google_play import GooglePlayVerifier
from holdall.billing.google_play_api import GooglePlayApi
from holdall.billing.verifier import PurchaseVerifiers, Store
from tests.billing.app_store_fake import FakeAppStore
from tests.billing.billing_client import BillingClient
from tests.billing.google_play_fake import FakeGooglePlay


@pytest.fixture
def app_store() -> FakeAppStore:
    return FakeAppStore()


@pytest.fixture
def google_play() -> Iterator[FakeGooglePlay]:
    with FakeGooglePlay() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def purchase_verifiers(app_store: FakeAppStore, google_play: FakeGooglePlay) -> PurchaseVerifiers:
    api = GooglePlayApi(google_play.create_service_account(), google_play.url)
    return {
        Store.APP_STORE: AppStoreVerifier(app_store.root.certificate, accepts_sandbox=False),
        Store.GOOGLE_PLAY: GooglePlayVerifier(api),
    }


@pytest.fixture
def billing(client: TestClient, database: Connection) -> BillingClient:
    return BillingClient(client, database)
