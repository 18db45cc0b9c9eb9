"""SQL conditions that relate a row of `deadlines` to a row of `users`."""

from sqlalchemy import and_, exists, or_

from rota.deadlines.models import Deadline, DeadlineCompletion
from rota.users.models import Stage, User

IS_OWN_DEADLINE = Deadline.user_id == User.id
IS_APPLICABLE_SYSTEM_DEADLINE = and_(
    Deadline.user_id.is_(None),
    or_(
        Deadline.exam_year.is_(None),
        and_(User.stage == Stage.LYCEUM, User.exam_year == Deadline.exam_year),
    ),
)
IS_APPLICABLE_DEADLINE = or_(IS_OWN_DEADLINE, IS_APPLICABLE_SYSTEM_DEADLINE)
IS_DONE = exists().where(
    DeadlineCompletion.user_id == User.id, DeadlineCompletion.deadline_id == Deadline.id
)
