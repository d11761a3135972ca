from dev.providers import build_dev_providers
from dev.settings import DevEnvironment
from twofold.settings import Settings
from twofold.worker import run_worker


def run_dev_worker(environment: DevEnvironment, settings: Settings) -> None:
    """Runs the worker on Celery's filesystem transport, which needs no broker server."""
    broker_directory = environment.dev_state_directory / "broker"
    queue_directory = broker_directory / "queue"
    queue_directory.mkdir(parents=True, exist_ok=True)
    run_worker(
        settings,
        build_dev_providers(environment, settings),
        broker_transport_options={
            "data_folder_in": str(queue_directory),
            "data_folder_out": str(queue_directory),
            "control_folder": str(broker_directory / "control"),
            "polling_interval": 0.2,
        },
    )
