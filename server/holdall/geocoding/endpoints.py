from typing import Annotated

from fastapi import APIRouter, Depends, Query

from holdall.errors import ErrorCode, document_errors
from holdall.geocoding.schemas import GeocodeResponse
from holdall.geocoding.service import find_address
from holdall.rate_limits import limit_client_rate

router = APIRouter(tags=["geocoding"])


# Not a coroutine, so that FastAPI runs the search in a thread.
@router.get(
    "/geocode",
    dependencies=[Depends(limit_client_rate)],
    responses=document_errors(ErrorCode.RATE_LIMITED),
)
def geocode_position(
    lat: Annotated[float, Query(ge=-90, le=90)], lng: Annotated[float, Query(ge=-180, le=180)]
) -> GeocodeResponse:
    """Name the nearest town, from GeoNames (CC BY 4.0). The position is not stored or logged."""
    return GeocodeResponse(address=find_address(lat, lng))
