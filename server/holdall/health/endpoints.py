from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from holdall.dependencies import Transaction
from holdall.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Transaction) -> HealthResponse:
    """Succeed if PostgreSQL answers."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
