from dataclasses import dataclass
from enum import IntEnum


class TopUpStage(IntEnum):
    """The lifecycle that card purchases and chain deposits share. A stage only ever increases."""

    AWAITING_PAYMENT = 1
    # Cancelled or expired. A late payment still moves the top-up on.
    ABANDONED = 2
    PROCESSING = 3
    FAILED = 4
    CREDITED = 5


@dataclass(frozen=True)
class TopUpProgress:
    """A provider's report on one top-up."""

    stage: TopUpStage
    # What a chain deposit received, in base units of its own token.
    received_base_units: int | None = None
    # The USDB amount and the transaction that delivered it. Both are required with CREDITED.
    credited_base_units: int | None = None
    spark_transaction_id: str | None = None
