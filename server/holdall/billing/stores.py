from cryptography import x509

from holdall.billing.app_store import AppStoreVerifier
from holdall.billing.google_play import GooglePlayVerifier
from holdall.billing.google_play_api import GooglePlayApi, ServiceAccount
from holdall.billing.verifier import PurchaseVerifier, PurchaseVerifiers, Store
from holdall.settings import Settings


def create_purchase_verifiers(settings: Settings) -> PurchaseVerifiers:
    """Return a verifier for each store that `settings` configures."""
    verifiers: dict[Store, PurchaseVerifier] = {}
    if settings.app_store_root_certificate:
        root = x509.load_der_x509_certificate(settings.app_store_root_certificate.read_bytes())
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            root, accepts_sandbox=settings.app_store_accepts_sandbox
        )
    if settings.google_play_service_account:
        key_json = settings.google_play_service_account.read_bytes()
        api = GooglePlayApi(ServiceAccount.model_validate_json(key_json))
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(api)
    return verifiers
