from dayfold.errors import InvalidRequestError


class InvalidTimeZoneError(InvalidRequestError):
    code = "invalid_time_zone"


class InvalidHolidayRegionError(InvalidRequestError):
    code = "invalid_holiday_region"


class InvalidWorkingHoursError(InvalidRequestError):
    code = "invalid_working_hours"
