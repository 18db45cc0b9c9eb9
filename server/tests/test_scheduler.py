import asyncio

import pytest

from rota import scheduler
from rota.errors import UnavailableError
from rota.scheduler import Job, run_job, run_scheduler

INTERVAL_SECONDS = 0.02


class JobProbe:
    """A job that awaits `operation`, and records its starts and its completion."""

    def __init__(self, operation=lambda: asyncio.sleep(0)):
        self.starts = asyncio.Queue()
        self.is_completed = False
        self.job = Job(self._run_operation, INTERVAL_SECONDS)
        self._operation = operation

    async def _run_operation(self, _resources):
        self.starts.put_nowait(asyncio.current_task())
        await self._operation()
        self.is_completed = True

    async def wait_for_starts(self, start_count):
        return [await asyncio.wait_for(self.starts.get(), 20) for _ in range(start_count)]


def create_failing_probe(error):
    async def raise_error():
        raise error

    return JobProbe(raise_error)


@pytest.fixture
def blocked_probe(monkeypatch):
    monkeypatch.setattr(scheduler, "SHUTDOWN_TIMEOUT_SECONDS", 0)
    return JobProbe(asyncio.Event().wait)


async def test_a_failed_job_runs_again():
    probe = create_failing_probe(KeyError())

    async with run_scheduler(None, [probe.job]):
        first_task, second_task = await probe.wait_for_starts(2)

    assert first_task is not second_task


async def test_a_long_job_skips_its_intervals_without_a_warning(blocked_probe, caplog):
    short_probe = JobProbe()

    async with run_scheduler(None, [blocked_probe.job, short_probe.job]):
        await short_probe.wait_for_starts(3)

    assert blocked_probe.starts.qsize() == 1
    assert caplog.records == []


async def test_shutdown_waits_for_a_running_job():
    probe = JobProbe(lambda: asyncio.sleep(0.1))

    async with run_scheduler(None, [probe.job]):
        await probe.wait_for_starts(1)

    assert probe.is_completed


async def test_shutdown_cancels_a_job_after_the_timeout(blocked_probe):
    async with run_scheduler(None, [blocked_probe.job]):
        [task] = await blocked_probe.wait_for_starts(1)

    assert task.cancelled()


@pytest.mark.parametrize(
    ("error", "has_traceback"),
    [
        (ConnectionRefusedError(), False),
        (UnavailableError("store_unavailable", "The store is unreachable."), False),
        (KeyError(), True),
    ],
)
async def test_only_an_unexpected_error_logs_a_traceback(caplog, error, has_traceback):
    await run_job(None, create_failing_probe(error).job)

    assert [bool(record.exc_info) for record in caplog.records] == [has_traceback]
