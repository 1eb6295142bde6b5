from pydantic import Field

from holdall.schemas import ApiModel


class GeocodeResponse(ApiModel):
    address: str | None = Field(
        description="The nearest town, its region and its country. Null over 100 km from any town."
    )
