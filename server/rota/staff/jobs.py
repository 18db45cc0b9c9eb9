from rota.scheduler import Job

JOBS: list[Job] = []
