from dayfold.errors import ConflictError, InvalidRequestError, NotFoundError


class InvalidFocusDurationError(InvalidRequestError):
    code = "invalid_focus_duration"


class InvalidMeetingDurationError(InvalidRequestError):
    code = "invalid_meeting_duration"


class DateInPastError(InvalidRequestError):
    code = "date_in_past"


class DateTooFarAheadError(InvalidRequestError):
    code = "date_too_far_ahead"


class DateCrossesOccurrenceError(InvalidRequestError):
    code = "date_crosses_occurrence"


class CalendarRequiredError(ConflictError):
    code = "calendar_required"


class EventNotMovableError(ConflictError):
    code = "event_not_movable"


class CommitmentNotSchedulableError(ConflictError):
    code = "commitment_not_schedulable"


class ProposalNotFoundError(NotFoundError):
    code = "proposal_not_found"


class ProposalExpiredError(ConflictError):
    code = "proposal_expired"


class ProposalAlreadyAcceptedError(ConflictError):
    code = "proposal_already_accepted"


class ProposalUndoTooLateError(ConflictError):
    code = "proposal_undo_too_late"


class ProposalNotAppliedError(ConflictError):
    code = "proposal_not_applied"
