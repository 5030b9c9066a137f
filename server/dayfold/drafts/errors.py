from dayfold.errors import ConflictError, InvalidRequestError, NotFoundError, UnavailableError


class DraftNotFoundError(NotFoundError):
    code = "draft_not_found"


class DraftUnavailableError(UnavailableError):
    code = "draft_unavailable"


class PrivateSenderError(InvalidRequestError):
    code = "draft_private_sender"


class NotAnswerableError(InvalidRequestError):
    code = "draft_not_answerable"


class InstructionRequiredError(InvalidRequestError):
    code = "draft_instruction_required"


class PlaceholderError(InvalidRequestError):
    code = "draft_has_placeholder"


class EmptyDraftError(InvalidRequestError):
    code = "draft_empty"


class RecipientRequiredError(InvalidRequestError):
    code = "recipient_required"


class InvalidRecipientError(InvalidRequestError):
    code = "invalid_recipient"


class TooManyRecipientsError(InvalidRequestError):
    code = "too_many_recipients"


class DraftAlreadySentError(ConflictError):
    code = "draft_already_sent"


class DraftDiscardedError(ConflictError):
    code = "draft_discarded"


class SendOutcomeUnknownError(ConflictError):
    code = "send_outcome_unknown"


class UndoTooLateError(ConflictError):
    code = "undo_too_late"


class StyleSampleNotFoundError(NotFoundError):
    code = "style_sample_not_found"


class StyleSampleLimitError(InvalidRequestError):
    code = "style_sample_limit"


class SourceMessageNotFoundError(NotFoundError):
    code = "message_not_found"
