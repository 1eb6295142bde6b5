import asyncio

from celery import Celery

from holdall.database import build_url
from holdall.jobs import Job
from holdall.logs import log_failure
from holdall.settings import Settings


def run_worker(settings: Settings, jobs: dict[str, Job]) -> None:
    """Run each job once, then on its schedule, until the process is stopped."""
    celery = Celery("holdall", broker=get_broker_url(settings))
    celery.conf.update(
        beat_schedule={
            name: {"task": "run_job", "args": [name], "schedule": job.schedule}
            for name, job in jobs.items()
        },
        # The default scheduler keeps a file, which crontab schedules do not need.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )

    @celery.task(name="run_job")
    def run_job(name: str) -> None:
        # Celery would log the exception's message, which can quote user data.
        with log_failure(f"Job {name}"):
            asyncio.run(jobs[name].run())

    for name in jobs:
        run_job.delay(name)
    celery.worker_main(["--quiet", "worker", "--beat", "--pool=solo", "--without-mingle"])


def get_broker_url(settings: Settings) -> str:
    url = build_url(settings.database_url, "postgresql+psycopg")
    return settings.broker_url or f"sqla+{url.render_as_string(hide_password=False)}"
