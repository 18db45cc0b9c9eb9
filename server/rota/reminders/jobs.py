from rota.reminders.channels import send_email_reminders, send_push_reminders
from rota.reminders.creation import create_due_reminders
from rota.scheduler import Job

JOBS = [
    Job(create_due_reminders, interval_seconds=10),
    Job(send_push_reminders, interval_seconds=5),
    Job(send_email_reminders, interval_seconds=5),
]
