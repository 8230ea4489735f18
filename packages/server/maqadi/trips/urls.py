"""HTTP routes of schedules and trips."""

from django.urls import path

from maqadi.trips.views import driver, rider, schedule, staff

urlpatterns = [
    path("schedule", schedule.ScheduleView.as_view()),
    path("schedule/days/<int:weekday>", schedule.ScheduleDayView.as_view()),
    path("schedule/shift", schedule.ShiftView.as_view()),
    path("schedule/skips", schedule.SkipView.as_view()),
    path("schedule/skips/undo", schedule.UndoSkipView.as_view()),
    path("trips/today", rider.RiderTripListView.as_view()),
    path("trips/<int:trip_id>", rider.RiderTripView.as_view()),
    path("driver/trips", driver.DriverTripListView.as_view()),
    path("driver/trips/<int:trip_id>", driver.DriverTripView.as_view()),
    path("driver/trips/<int:trip_id>/start", driver.StartTripView.as_view()),
    path("driver/trips/<int:trip_id>/end", driver.EndTripView.as_view()),
    path("driver/trips/<int:trip_id>/pickups/<uuid:rider_id>", driver.PickupView.as_view()),
    path("driver/trips/<int:trip_id>/positions", driver.PositionView.as_view()),
    path("staff/trips", staff.TripListView.as_view()),
    path("staff/trips/counts", staff.TripCountsView.as_view()),
    path("staff/trips/map", staff.TripMapView.as_view()),
    path("staff/trips/<int:trip_id>", staff.TripView.as_view()),
    path("staff/trips/<int:trip_id>/cancel", staff.CancelTripView.as_view()),
    path("staff/trips/<int:trip_id>/finish", staff.FinishTripView.as_view()),
    path("staff/trips/<int:trip_id>/reopen", staff.ReopenTripView.as_view()),
    path("staff/trips/<int:trip_id>/substitution", staff.SubstitutionView.as_view()),
]
