from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.shortlist.models import GradeSheet
from rota.shortlist.schemas import Grades
from rota.users.service import lock_user

SELECT_GRADE_SHEET = select(GradeSheet).where(GradeSheet.user_id == bindparam("user_id"))


async def get_grades(session: AsyncSession, user_id: UUID) -> Grades:
    sheet = await session.scalar(SELECT_GRADE_SHEET, {"user_id": user_id})
    return Grades.model_validate(sheet) if sheet else Grades(exam_field=None, grades={})


async def save_grades(session: AsyncSession, user_id: UUID, grades: Grades) -> None:
    await lock_user(session, user_id)
    await session.merge(GradeSheet(user_id=user_id, **vars(grades)))
