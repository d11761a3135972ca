"""Configuration, read from environment variables of the same names in upper case."""

from collections.abc import Callable
from typing import Annotated

from pydantic import (
    BeforeValidator,
    Field,
    HttpUrl,
    ImportString,
    IPvAnyNetwork,
    PositiveFloat,
    PositiveInt,
    StringConstraints,
    UrlConstraints,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from twofold.spark.address import SparkNetwork


def split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


CommaSeparated = BeforeValidator(split_commas)
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]
DomainName = Annotated[
    str, StringConstraints(pattern=r"^([A-Za-z0-9-]+\.)+[A-Za-z0-9-]+$", to_lower=True)
]
HttpsUrl = Annotated[HttpUrl, UrlConstraints(allowed_schemes=["https"])]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, extra="ignore", frozen=True, hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10
    database_timeout_sec: PositiveFloat = 2


class Settings(DatabaseSettings):
    api_host: str = "127.0.0.1"
    api_port: int = Field(default=8000, ge=1, le=65535)
    public_url: HttpsUrl
    lightning_address_domain: DomainName
    spark_network: SparkNetwork = "mainnet"
    celery_broker_url: str = Field(repr=False)

    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, CommaSeparated] = []
    rate_limit_per_key: PositiveInt = 60
    rate_limit_per_client_address: PositiveInt = 300

    price_source_url: str | None = Field(default=None, pattern=r"^https?://", repr=False)
    price_source_pointer: str = Field(default="", pattern=r"^(/.*)?$")
    price_currencies: Annotated[list[CurrencyCode], NoDecode, CommaSeparated] = ["USD"]
    price_refresh_interval_sec: PositiveFloat = 60

    card_provider: ImportString[Callable[[], object]] | None = None
    orchestra_url: HttpsUrl = HttpUrl("https://orchestration.flashnet.xyz/v1/orchestration")
    # A client key (fnp_) could create deposits but not read their status.
    orchestra_api_key: str | None = Field(default=None, pattern=r"^fn_\S+$", repr=False)
