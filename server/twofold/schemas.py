"""Base class and field types shared by request and response bodies."""

from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, ConfigDict, PlainSerializer, StringConstraints, WithJsonSchema
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Has snake_case attributes in Python and camelCase fields in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True
    )


# `str(Decimal)` can give exponent notation, such as 1E+2, which clients do not parse.
DecimalString = Annotated[
    Decimal,
    PlainSerializer(lambda value: f"{value:f}", when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal"}),
]

SparkAddress = Annotated[str, StringConstraints(strip_whitespace=True, max_length=128)]
