"""Imports every model, so that `metadata` describes the whole schema."""

from holdall import rate_limits
from holdall.accounts import models as account_models
from holdall.auth import models as auth_models
from holdall.billing import models as billing_models
from holdall.database import Base
from holdall.media import models as media_models
from holdall.sync import models as sync_models

__all__ = [
    "account_models",
    "auth_models",
    "billing_models",
    "media_models",
    "metadata",
    "rate_limits",
    "sync_models",
]

metadata = Base.metadata
