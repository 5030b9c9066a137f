from dayfold.jobs import Job

REFRESH_SUBSCRIPTION = Job("refresh_subscription")
