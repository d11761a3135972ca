"""The dev entry: the real server on regtest, with providers backed by the simulator."""

import argparse
import json
import sys
from pathlib import Path

import asyncpg

from dev.app import create_dev_app
from dev.databases import create_database, drop_database
from dev.providers import build_dev_providers
from dev.settings import DevEnvironment, build_dev_settings
from twofold.app import create_app, serve_app
from twofold.logs import configure_logging
from twofold.providers import Providers
from twofold.worker import run_worker

COMMANDS = ["create-database", "drop-database", "api", "worker", "openapi"]
OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("command", choices=COMMANDS)
    command = parser.parse_args().command

    configure_logging()
    environment = DevEnvironment()
    settings = build_dev_settings(environment)
    match command:
        case "create-database":
            try:
                create_database(settings.database_url)
            except (OSError, asyncpg.PostgresError) as error:
                sys.exit(
                    f"Cannot create the database ({error}). Start PostgreSQL, or set DATABASE_URL "
                    "to a server and a role that may create databases."
                )
        case "drop-database":
            drop_database(settings.database_url)
        case "api":
            serve_app(create_dev_app(environment, settings), settings)
        case "worker":
            run_worker(settings, build_dev_providers(environment, settings))
        case "openapi":
            document = create_app(settings, Providers()).openapi()
            OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
