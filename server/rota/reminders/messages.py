"""The text of a reminder, in its user's language and as of the day it is sent."""

from uuid import UUID

from rota.clock import ATHENS, get_athens_date
from rota.deadlines.schedule import convert_to_athens_date
from rota.integrations.push_gateway import PushMessage
from rota.integrations.smtp import Mail
from rota.mail.rendering import render_mail
from rota.reminders.schemas import ReminderItem
from rota.users.models import Language

# Indexed by the number of days left; the last one serves every greater number.
RELATIVE_DAY_TEMPLATES = {
    Language.GREEK: ("Σήμερα", "Αύριο", "Σε {day_count} ημέρες"),
    Language.ENGLISH: ("Today", "Tomorrow", "In {day_count} days"),
}
PUSH_BODY_TEMPLATES = {
    Language.GREEK: "{relative_day}, {due_at:%d/%m} στις {due_at:%H:%M} (ώρα Ελλάδας)",
    Language.ENGLISH: "{relative_day}, {due_at:%d/%m} at {due_at:%H:%M} (Athens time)",
}


class OutgoingReminder(ReminderItem):
    user_id: UUID
    email: str
    language: Language
    push_token: str | None


def get_localized_title(reminder: OutgoingReminder) -> str:
    if reminder.language == Language.ENGLISH and reminder.title_en:
        return reminder.title_en
    return reminder.title


def format_relative_day(reminder: OutgoingReminder) -> str:
    day_count = max(0, (convert_to_athens_date(reminder.due_at) - get_athens_date()).days)
    templates = RELATIVE_DAY_TEMPLATES[reminder.language]
    return templates[min(day_count, len(templates) - 1)].format(day_count=day_count)


def build_push_message(reminder: OutgoingReminder) -> PushMessage:
    return PushMessage(
        idempotency_key=reminder.id,
        token=reminder.push_token,
        title=get_localized_title(reminder),
        body=PUSH_BODY_TEMPLATES[reminder.language].format(
            relative_day=format_relative_day(reminder), due_at=reminder.due_at.astimezone(ATHENS)
        ),
        data={"deadlineId": str(reminder.deadline_id)},
        expires_at=reminder.due_at,
    )


def build_mail(reminder: OutgoingReminder) -> Mail:
    context = {
        "title": get_localized_title(reminder),
        "relative_day": format_relative_day(reminder),
        "due_at": reminder.due_at,
    }
    return render_mail(reminder.email, "deadline_reminder", reminder.language, context)
