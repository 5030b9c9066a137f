from dayfold.mail.models import Priority

MIN_HIGH_SCORE = 70
MIN_NORMAL_SCORE = 30


def get_priority(score: int | None) -> Priority:
    """Return the band of `score`. An unranked message, whose score is None, is normal."""
    if score is None:
        return Priority.NORMAL
    if score >= MIN_HIGH_SCORE:
        return Priority.HIGH
    return Priority.NORMAL if score >= MIN_NORMAL_SCORE else Priority.LOW
