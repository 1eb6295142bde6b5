"""Imports every model, so that `metadata` describes the whole schema."""

from holdall import rate_limits
from holdall.accounts import models as account_models
from holdall.auth import models as auth_models
from holdall.billing import models as billing_models
from holdall.database import Base

__all__ = ["account_models", "auth_models", "billing_models", "metadata", "rate_limits"]

metadata = Base.metadata
