"""Every periodic job of a server process."""

from rota.auth.service import delete_expired_credentials
from rota.calls.jobs import JOBS as CALL_JOBS
from rota.deadlines.jobs import JOBS as DEADLINE_JOBS
from rota.entitlements.jobs import JOBS as ENTITLEMENT_JOBS
from rota.mail.outbox import send_queued_mails
from rota.rate_limits.service import delete_expired_counters
from rota.scheduler import Job
from rota.staff.jobs import JOBS as STAFF_JOBS

ALL_JOBS = (
    Job(send_queued_mails, interval_seconds=5),
    Job(delete_expired_credentials, interval_seconds=3600),
    Job(delete_expired_counters, interval_seconds=3600),
    *CALL_JOBS,
    *DEADLINE_JOBS,
    *ENTITLEMENT_JOBS,
    *STAFF_JOBS,
)
