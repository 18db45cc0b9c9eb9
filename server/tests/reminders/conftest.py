"""Every test starts on 1 May 2027 at noon in Athens. `deadline` is due on 20 May at 18:00."""

from datetime import UTC, datetime

import pytest

from dev.factories.deadlines import create_deadline, create_system_deadline
from dev.fakes.push_gateway import RecordingPushGateway
from rota.clock import ATHENS
from rota.reminders.jobs import JOBS

DUE_AT = datetime(2027, 5, 20, 18, tzinfo=ATHENS)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """`set_clock(day, hour, minute, second)` freezes the time at that Athens time of May 2027."""

    def freeze_time(day, hour=10, minute=0, second=0):
        athens_time = datetime(2027, 5, day, hour, minute, second, tzinfo=ATHENS)
        time_machine.move_to(athens_time.astimezone(UTC), tick=False)

    freeze_time(day=1, hour=12)
    return freeze_time


@pytest.fixture
def run_jobs(resources):
    async def run_each_job():
        for job in JOBS:
            await job.function(resources)

    return run_each_job


@pytest.fixture
def run_jobs_at(set_clock, run_jobs):
    async def set_clock_and_run_jobs(**athens_time):
        set_clock(**athens_time)
        await run_jobs()

    return set_clock_and_run_jobs


@pytest.fixture
def gateway(resources):
    resources.integrations.push_gateway = RecordingPushGateway()
    return resources.integrations.push_gateway


@pytest.fixture
async def deadline(session, student):
    async with session.begin():
        return await create_deadline(session, student.user, title="Αίτηση", due_at=DUE_AT)


@pytest.fixture
async def system_deadline(session):
    async with session.begin():
        return await create_system_deadline(session, title="Δήλωση", title_en="Form", due_at=DUE_AT)
