from dataclasses import dataclass
from functools import cached_property

from twofold.addresses.loader import SparkAddressLoader
from twofold.database import Database
from twofold.providers import Providers
from twofold.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The process-wide dependencies of routes and worker jobs."""

    settings: Settings
    providers: Providers
    database: Database

    @cached_property
    def spark_address_loader(self) -> SparkAddressLoader:
        return SparkAddressLoader(self.database)
