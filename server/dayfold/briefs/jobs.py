from dayfold.jobs import Job, Queue

# Many users share a brief hour, so these jobs stay off the queue that ranks new mail.
# Takes a user ID.
GENERATE_BRIEF = Job("generate_brief", queue=Queue.IMPORT)
# Takes a brief ID.
SUMMARIZE_BRIEF = Job("summarize_brief", queue=Queue.IMPORT)
