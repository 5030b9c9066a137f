"""Jobs that follow a change of a user's settings or tier. Each takes the user's ID."""

from dayfold.jobs import Job, Queue

REFRESH_PROPOSALS = Job("refresh_proposals")
QUEUE_UNRANKED_MESSAGES = Job("queue_unranked_messages", Queue.IMPORT)
