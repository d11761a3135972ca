"""The Celery worker and its schedule."""

import asyncio
from collections.abc import Awaitable, Callable

import structlog
from celery import Celery
from celery.beat import EmbeddedService, Scheduler

from twofold.cleanup import delete_expired_rows
from twofold.context import AppContext
from twofold.database import Database
from twofold.prices.service import refresh_prices
from twofold.providers import Providers
from twofold.settings import Settings
from twofold.top_ups.jobs import WATCH_INTERVAL_SEC, watch_top_ups

logger = structlog.get_logger(__name__)

Job = Callable[[AppContext], Awaitable[None]]

CLEANUP_INTERVAL_SEC = 60
JOB_TIMEOUT_SEC = 60


def build_schedule(settings: Settings) -> dict[Job, float]:
    """Returns the interval of each job in seconds.

    Every worker schedules every job, so none is a single point of failure. A job must therefore
    tolerate concurrent runs, and being killed at any point.
    """
    return {
        watch_top_ups: WATCH_INTERVAL_SEC,
        refresh_prices: settings.price_refresh_interval_sec,
        delete_expired_rows: CLEANUP_INTERVAL_SEC,
    }


async def run_job(job: Job, context: AppContext) -> None:
    try:
        await asyncio.wait_for(job(context), JOB_TIMEOUT_SEC)
    except Exception as error:
        # Celery would log the exception's message, which can quote user data.
        logger.error("job_failed", job=job.__name__, exc_info=error)


def create_celery_app(context: AppContext, runner: asyncio.Runner) -> Celery:
    celery_app = Celery("twofold", broker=context.settings.celery_broker_url)
    celery_app.conf.update(
        task_default_queue="twofold",
        task_ignore_result=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )

    def schedule_job(job: Job, interval_sec: float) -> None:
        def run_task() -> None:
            runner.run(run_job(job, context))

        task = celery_app.task(run_task, name=job.__name__, shared=False, lazy=False)
        # A delayed run expires, because its successors are already queued.
        celery_app.add_periodic_task(interval_sec, task.s(), expires=2 * interval_sec)

    for job, interval_sec in build_schedule(context.settings).items():
        schedule_job(job, interval_sec)
    return celery_app


def run_worker(settings: Settings, providers: Providers) -> None:
    logger.info("worker_starting")
    context = AppContext(settings, providers, Database(settings))
    # Pooled connections belong to one event loop, so all tasks share one runner and one thread.
    with asyncio.Runner() as runner:
        # The schedule first fires after one interval, and a new database has no price until then.
        runner.run(run_job(refresh_prices, context))
        celery_app = create_celery_app(context, runner)
        # A scheduler process would outlive a killed worker, and its tasks do not pickle on macOS.
        EmbeddedService(celery_app, thread=True, scheduler_cls=Scheduler).start()
        celery_app.Worker(pool_cls="solo", quiet=True).start()
