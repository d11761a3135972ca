from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from twofold.settings import Settings


class DevEnvironment(BaseSettings):
    """The environment variables of the dev entry, apart from API_HOST and API_PORT."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    # With no host or user, the URL names the local server and the operating system's user.
    database_url: str = "postgresql:///twofold_dev"
    simulator_url: str = "http://127.0.0.1:8100"
    dev_state_directory: Path = Path("../.dev-state")


def build_dev_settings(environment: DevEnvironment) -> Settings:
    return Settings(
        database_url=environment.database_url,
        database_pool_size=4,
        # A bundler build can starve the machine for longer than the production timeout.
        database_timeout_sec=20,
        # The app's dev entry routes this host to loopback.
        public_url="https://twofold.example",
        lightning_address_domain="twofold.example",
        spark_network="regtest",
        celery_broker_url="memory://localhost",
        # Parallel end-to-end tests all come from one client address.
        rate_limit_per_key=100_000,
        rate_limit_per_client_address=1_000_000,
        price_source_url=f"{environment.simulator_url}/backend/ticker/{{currency}}",
        price_source_pointer="/price",
        price_currencies=["USD", "EUR", "GBP", "JPY", "BRL", "NGN"],
        price_refresh_interval_sec=3,
    )
