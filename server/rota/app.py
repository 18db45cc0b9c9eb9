import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from rota.account.router import router as account_router
from rota.advisor.router import router as advisor_router
from rota.auth.router import router as auth_router
from rota.bookings.router import router as bookings_router
from rota.cache_control import DefaultNoStoreMiddleware
from rota.careers.router import router as careers_router
from rota.catalogue.router import router as catalogue_router
from rota.config import Settings
from rota.database import create_engine, create_session_factory
from rota.deadlines.router import router as deadlines_router
from rota.entitlements.router import router as entitlements_router
from rota.error_handlers import add_error_handlers
from rota.health import router as health_router
from rota.integrations.container import Integrations
from rota.jobs import ALL_JOBS
from rota.matching.router import router as matching_router
from rota.mentors.router import router as mentors_router
from rota.notifier import Notifier
from rota.questionnaire.router import router as questionnaire_router
from rota.reminders.router import router as reminders_router
from rota.reports.router import router as reports_router
from rota.resources import Resources
from rota.reviews.router import router as reviews_router
from rota.scheduler import Job, run_scheduler
from rota.schemas import ErrorResponse
from rota.shortlist.router import router as shortlist_router
from rota.sockets.router import router as sockets_router
from rota.staff.console import mount_staff_console

MAX_BODY_BYTES = 64 * 1024
# Without it, a database host that stops answering would hold every pooled connection and job.
STATEMENT_TIMEOUT_SECONDS = 120
ROUTERS = (
    health_router,
    catalogue_router,
    auth_router,
    account_router,
    questionnaire_router,
    matching_router,
    careers_router,
    entitlements_router,
    advisor_router,
    reminders_router,
    deadlines_router,
    mentors_router,
    bookings_router,
    reports_router,
    reviews_router,
    shortlist_router,
    sockets_router,
)


def create_app(
    settings: Settings, integrations: Integrations, jobs: Iterable[Job] = ALL_JOBS
) -> FastAPI:
    engine = create_engine(settings, STATEMENT_TIMEOUT_SECONDS)
    resources = Resources(
        settings=settings,
        integrations=integrations,
        engine=engine,
        session_factory=create_session_factory(engine),
        notifier=Notifier(str(settings.database_url)),
    )

    @asynccontextmanager
    async def run_background_tasks(_: FastAPI) -> AsyncIterator[None]:
        listener = asyncio.create_task(resources.notifier.listen_forever())
        async with run_scheduler(resources, jobs):
            yield
        listener.cancel()
        await asyncio.wait([listener])
        await engine.dispose()

    app = FastAPI(
        title="Rota",
        version=version("rota"),
        lifespan=run_background_tasks,
        max_body_size=MAX_BODY_BYTES,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.state.resources = resources
    add_error_handlers(app)
    app.add_middleware(DefaultNoStoreMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    mount_staff_console(app, resources)
    return app
