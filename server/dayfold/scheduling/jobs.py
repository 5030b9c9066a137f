from dayfold.jobs import Job

# Takes a user ID.
REFRESH_PROPOSALS = Job("refresh_proposals")
