"""Refusals to save or deactivate a line."""

from maqadi.common.errors import ApiError


class RouteInvalidError(ApiError):
    code = "route_invalid"
    status_code = 400


class DriverNotAssignableError(ApiError):
    code = "driver_not_assignable"
    status_code = 409


class VehicleNotAssignableError(ApiError):
    code = "vehicle_not_assignable"
    status_code = 409


class DriverAssignmentOverlapError(ApiError):
    code = "driver_assignment_overlap"
    status_code = 409


class VehicleAssignmentOverlapError(ApiError):
    code = "vehicle_assignment_overlap"
    status_code = 409


class CapacityExceedsVehicleError(ApiError):
    code = "capacity_exceeds_vehicle"
    status_code = 409


class CapacityDropsSeatError(ApiError):
    code = "capacity_drops_seat"
    status_code = 409


class LineHasRidersError(ApiError):
    code = "line_has_riders"
    status_code = 409
