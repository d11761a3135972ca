import asyncio

import pytest
from structlog.testing import capture_logs

from twofold.context import AppContext
from twofold.database import Database
from twofold.worker import build_schedule, create_celery_app, run_job


@pytest.fixture
def celery_app(settings, providers):
    context = AppContext(settings, providers, Database(settings))
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        yield create_celery_app(context, runner)
        runner.run(context.database.close_pools())


def test_every_job_is_scheduled_at_its_interval(celery_app, settings):
    entries = celery_app.conf.beat_schedule.values()

    assert {entry["task"]: entry["schedule"] for entry in entries} == {
        job.__name__: interval_sec for job, interval_sec in build_schedule(settings).items()
    }


def test_tasks_run_repeatedly_on_pooled_connections(celery_app):
    with capture_logs() as log_entries:
        for entry in [*celery_app.conf.beat_schedule.values()] * 3:
            celery_app.tasks[entry["task"]].apply(throw=True)

    assert [entry for entry in log_entries if entry["event"] == "job_failed"] == []


async def test_failed_job_is_logged_and_not_raised(context):
    async def raise_error(_context):
        raise RuntimeError("defect")

    with capture_logs() as log_entries:
        await run_job(raise_error, context)

    assert [(entry["event"], entry["job"]) for entry in log_entries] == [
        ("job_failed", "raise_error")
    ]
