"""The data export: a user's rows of every table that has an owner column."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Column, Label, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.database import Base
from rota.users.models import User


def select_owned_rows(owner_column: Column[UUID]) -> Label[Any]:
    """Return a subquery, named after the table, that holds the user's rows as a JSON array."""
    table = owner_column.table
    columns = [column for column in table.columns if not column.info.get("is_secret")]
    rows = select(*columns).where(owner_column == bindparam("user_id")).subquery()
    json_rows = func.coalesce(
        func.json_agg(rows.table_valued()), func.json_build_array(), type_=JSON
    )
    return select(json_rows).label(table.name)


@cache
def build_export_statement() -> Select[Any]:
    """Not a module constant, because some models are imported after this module."""
    owner_columns = [
        column
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.info.get("is_owner") or column is User.__table__.c.id
    ]
    return select(*map(select_owned_rows, owner_columns))


async def export_user_rows(session: AsyncSession, user_id: UUID) -> dict[str, list[dict[str, Any]]]:
    """Return the rows by table name. One statement reads them, so they are mutually consistent."""
    result = await session.execute(build_export_statement(), {"user_id": user_id})
    return result.one()._asdict()
