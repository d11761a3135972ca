from dataclasses import dataclass

from twofold.database import Database
from twofold.providers import Providers
from twofold.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The process-wide dependencies of routes and worker jobs."""

    settings: Settings
    providers: Providers
    database: Database
