"""SQL conditions on a row of `reminders` that is joined to its deadline and its user."""

from sqlalchemy import Date, and_, bindparam, cast, func

from rota.clock import ATHENS
from rota.deadlines.conditions import IS_APPLICABLE_DEADLINE, IS_DONE
from rota.deadlines.models import Deadline
from rota.reminders.models import Channel, Reminder
from rota.users.models import User

# Evaluated on every read and before every send, so an edit or "done" needs no write to reminders.
IS_CURRENT_REMINDER = and_(
    IS_APPLICABLE_DEADLINE,
    ~IS_DONE,
    Deadline.due_at > bindparam("now"),
    Reminder.due_date == cast(func.timezone(ATHENS.key, Deadline.due_at), Date),
)
IS_ENABLED_BY_CHANNEL = {
    Channel.PUSH: and_(User.push_reminders, User.push_token.is_not(None)),
    # The SQL form of `User.receives_email_reminders`.
    Channel.EMAIL: func.coalesce(User.email_reminders, User.push_token.is_(None)),
}
