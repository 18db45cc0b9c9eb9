from datetime import datetime
from enum import StrEnum

import asyncpg
from sqlalchemy import DateTime, Enum, ExceptionContext, MetaData, Text, event, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

from rota.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
        },
    )


def remove_error_detail(context: ExceptionContext) -> None:
    """Keep row values out of logs: PostgreSQL quotes them in the detail of a violation."""
    driver_error = context.original_exception.__cause__
    if isinstance(driver_error, asyncpg.IntegrityConstraintViolationError):
        driver_error.detail = None


def create_engine(
    settings: DatabaseSettings, statement_timeout_seconds: float | None = None
) -> AsyncEngine:
    # asyncpg parses the DSN itself, so libpq parameters such as sslmode keep their meaning.
    engine = create_async_engine(
        make_url("postgresql+asyncpg://"),
        connect_args={
            "dsn": str(settings.database_url),
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": statement_timeout_seconds,
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "handle_error", remove_error_detail)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
