"""Periodic jobs. Every process runs them, so a job claims its rows with SKIP LOCKED."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from rota.clock import get_now
from rota.error_handlers import is_database_outage
from rota.errors import UnavailableError
from rota.resources import Resources

logger = logging.getLogger(__name__)

SHUTDOWN_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Job:
    function: Callable[[Resources], Awaitable[object]]
    interval_seconds: float


async def run_job(resources: Resources, job: Job) -> None:
    """Run `job` once. An outage is logged in one line, and any other error with its traceback."""
    try:
        await job.function(resources)
    except Exception as error:
        if isinstance(error, UnavailableError) or is_database_outage(error):
            logger.warning("Job %s is postponed: %r", job.function.__name__, error)
        else:
            logger.exception("Job %s failed.", job.function.__name__)


@asynccontextmanager
async def run_scheduler(resources: Resources, jobs: Iterable[Job]) -> AsyncIterator[None]:
    """Run each job at start-up and then at its interval, never overlapping itself.

    On exit, running jobs get SHUTDOWN_TIMEOUT_SECONDS to finish and are then cancelled.
    """
    # APScheduler only starts these tasks, because its asyncio executor cannot await them on exit.
    tasks: dict[Job, asyncio.Task[None]] = {}

    async def start_unless_running(job: Job) -> None:
        if job not in tasks or tasks[job].done():
            tasks[job] = asyncio.create_task(run_job(resources, job))

    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            start_unless_running,
            "interval",
            args=[job],
            seconds=job.interval_seconds,
            next_run_time=get_now(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        # A start that APScheduler has already submitted runs in the next loop iteration.
        await asyncio.sleep(0)
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                await asyncio.gather(*tasks.values(), return_exceptions=True)
        scheduler.shutdown()
