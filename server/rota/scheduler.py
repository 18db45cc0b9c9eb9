"""Periodic jobs. Every process runs them, so a job claims its rows with SKIP LOCKED."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from rota.clock import get_now
from rota.resources import Resources


@dataclass(frozen=True)
class Job:
    function: Callable[[Resources], Awaitable[object]]
    interval_seconds: float


def create_scheduler(resources: Resources, jobs: Iterable[Job]) -> AsyncIOScheduler:
    """Schedule each job at start-up and then at its interval, never overlapping itself."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.function,
            "interval",
            args=[resources],
            seconds=job.interval_seconds,
            next_run_time=get_now(),
            misfire_grace_time=None,
        )
    return scheduler
