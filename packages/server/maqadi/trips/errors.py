"""API errors of schedules, trips and pickups."""

from maqadi.common.errors import ApiError


class ScheduleMissingError(ApiError):
    code = "schedule_missing"
    status_code = 409


class DayNotOperatingError(ApiError):
    code = "day_not_operating"
    status_code = 400


class RideNotChangeableError(ApiError):
    code = "ride_not_changeable"
    status_code = 409


class TripNotScheduledError(ApiError):
    code = "trip_not_scheduled"
    status_code = 409


class TripNotRunningError(ApiError):
    code = "trip_not_running"
    status_code = 409


class TripEndedError(ApiError):
    code = "trip_ended"
    status_code = 409


class TripNotTodayError(ApiError):
    code = "trip_not_today"
    status_code = 409


class TripHasNoRidersError(ApiError):
    code = "trip_has_no_riders"
    status_code = 409


class TripHasNoVehicleError(ApiError):
    code = "trip_has_no_vehicle"
    status_code = 409


class TripNotReopenableError(ApiError):
    code = "trip_not_reopenable"
    status_code = 409


class DriverHasRunningTripError(ApiError):
    code = "driver_has_running_trip"
    status_code = 409


class PickupTransitionInvalidError(ApiError):
    code = "pickup_transition_invalid"
    status_code = 409


class NoShowTooEarlyError(ApiError):
    code = "no_show_too_early"
    status_code = 409


class SubstituteUnavailableError(ApiError):
    code = "substitute_unavailable"
    status_code = 409


class SubstituteBusyError(ApiError):
    code = "substitute_busy"
    status_code = 409


class SubstituteTooSmallError(ApiError):
    code = "substitute_too_small"
    status_code = 409
