from dayfold.jobs import Job

REFRESH_SUBSCRIPTION = Job("billing.refresh_subscription")
