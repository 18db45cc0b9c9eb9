"""Every periodic job of a server process."""

from rota.auth.service import delete_expired_credentials
from rota.bookings.jobs import JOBS as BOOKING_JOBS
from rota.calls.jobs import JOBS as CALL_JOBS
from rota.entitlements.jobs import JOBS as ENTITLEMENT_JOBS
from rota.mail.outbox import send_queued_mails
from rota.mentors.proofs import delete_orphaned_proofs
from rota.rate_limits.service import delete_expired_counters
from rota.reminders.jobs import JOBS as REMINDER_JOBS
from rota.scheduler import Job
from rota.staff.jobs import JOBS as STAFF_JOBS

ALL_JOBS = (
    Job(send_queued_mails, interval_seconds=5),
    Job(delete_expired_credentials, interval_seconds=3600),
    Job(delete_expired_counters, interval_seconds=3600),
    Job(delete_orphaned_proofs, interval_seconds=3600),
    *BOOKING_JOBS,
    *CALL_JOBS,
    *ENTITLEMENT_JOBS,
    *REMINDER_JOBS,
    *STAFF_JOBS,
)
