from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from twofold.schemas import ApiModel
from twofold.top_ups.amounts import DollarAmount


class TopUpResponse(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    credited_amount: DollarAmount | None = Field(description="Set once credited; rounded down.")
    spark_transaction_id: str | None = Field(description="The delivering token transaction.")
    created_at: datetime
    updated_at: datetime = Field(description="When `status` last changed.")
    expires_at: datetime = Field(description="When the top-up is abandoned if it is still unpaid.")
