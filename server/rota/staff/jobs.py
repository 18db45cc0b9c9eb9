from rota.scheduler import Job
from rota.staff.authentication import delete_expired_staff_sessions
from rota.staff.import_queue import discard_expired_imports, run_queued_imports

JOBS = [
    Job(run_queued_imports, interval_seconds=3),
    Job(discard_expired_imports, interval_seconds=3600),
    Job(delete_expired_staff_sessions, interval_seconds=3600),
]
