from dayfold.jobs import Job

# Takes a user ID. Plans the agents' proposals again around a slot that was proposed or booked.
REFRESH_PROPOSALS = Job("refresh_proposals")
