from tests.support.calendar_fixtures import any_account, gmail, outlook, worklife_subscription

__all__ = ["any_account", "gmail", "outlook", "worklife_subscription"]
