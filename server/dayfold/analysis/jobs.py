from dayfold.jobs import Job
from dayfold.triage.jobs import ANALYZE_BACKLOG

# Takes an account ID.
ANALYZE_NEW_MAIL = Job("analyze_new_mail")


def get_analysis_job(is_backlog: bool) -> Job:
    return ANALYZE_BACKLOG if is_backlog else ANALYZE_NEW_MAIL
