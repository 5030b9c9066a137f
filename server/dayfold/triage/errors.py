from dayfold.errors import InvalidRequestError, NotFoundError


class InvalidSenderPatternError(InvalidRequestError):
    code = "invalid_sender_pattern"


class SenderRuleLimitError(InvalidRequestError):
    code = "sender_rule_limit"


class SenderRuleNotFoundError(NotFoundError):
    code = "sender_rule_not_found"
