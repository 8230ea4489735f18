openapi: 3.0.3
info:
  title: Maqadi API
  version: 1.0.0
  description: Weekdays run from 0 (Sunday) to 6 (Saturday). Times of day are in city
    time.
paths:
  /auth/request-code:
    post:
      operationId: requestCode
      description: A view that needs no token.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/sign-out:
    post:
      operationId: signOut
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: delaySeconds
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
        description: Time since the user signed out on the phone, such as offline.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: A view that needs no token.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /config:
    get:
      operationId: getCityConfig
      description: A view that needs no token.
      tags:
      - server
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CityConfig'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /driver/trips:
    get:
      operationId: getDriverTrips
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverDays'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /driver/trips/{tripId}:
    get:
      operationId: getDriverTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /driver/trips/{tripId}/end:
    post:
      operationId: endTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /driver/trips/{tripId}/pickups/{riderId}:
    post:
      operationId: markPickup
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: riderId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PickupMarkRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /driver/trips/{tripId}/positions:
    post:
      operationId: sendTripPosition
      description: For the time that the driver's socket is down.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /driver/trips/{tripId}/start:
    post:
      operationId: startTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /emergencies:
    get:
      operationId: listEmergencies
      description: List the user's own reports, newest first.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - emergencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencyPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createEmergency
      description: Store a report, or add the position to one that was sent without
        it.
      tags:
      - emergencies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEmergencyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Emergency'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /health:
    get:
      operationId: checkHealth
      description: Respond with 204 if PostgreSQL and Redis answer, and with 503 otherwise.
      tags:
      - server
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /home:
    get:
      operationId: getHome
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - subscriptions
      - requests
      - schedule
      - trips
      - ratings
      - notifications
      - support
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /me:
    get:
      operationId: getProfile
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: updateProfile
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /me/deletion:
    get:
      operationId: getDeletionPreview
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - subscriptions
      - requests
      - payments
      - emergencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: deleteAccount
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /me/push-token:
    put:
      operationId: registerPushToken
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /notifications:
    get:
      operationId: listNotifications
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /notifications/{notificationId}/read:
    post:
      operationId: markNotificationRead
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: notificationId
        schema:
          type: integer
        required: true
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /payments:
    get:
      operationId: listReceipts
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: startPayment
      description: Opens a gateway session, or returns the one that is already open.
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckoutPayment'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /payments/{paymentId}:
    get:
      operationId: getPayment
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: paymentId
        schema:
          type: integer
        required: true
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckoutPayment'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /ratings/{ratingId}/photo:
    get:
      operationId: getRatingPhoto
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: isThumbnail
        schema:
          type: boolean
          default: false
      - in: path
        name: ratingId
        schema:
          type: integer
        required: true
      tags:
      - ratings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /requests:
    get:
      operationId: listRequests
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeatRequestPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: submitRequest
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - requests
      - subscriptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RideDetailsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeatRequest'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /requests/{requestId}:
    get:
      operationId: getRequest
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeatRequest'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /requests/{requestId}/cancel:
    post:
      operationId: cancelRequest
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - requests
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeatRequest'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /requests/{requestId}/pending-subscription:
    put:
      operationId: preparePayment
      description: Creates the pending subscription of a first month or a renewal.
        Idempotent.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentTerms'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /requests/eligibility:
    get:
      operationId: getRequestEligibility
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - requests
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestEligibility'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /schedule:
    get:
      operationId: getSchedule
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - schedule
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /schedule/days/{weekday}:
    put:
      operationId: updateScheduleDay
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: weekday
        schema:
          type: integer
        required: true
      tags:
      - schedule
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduleDayUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /schedule/shift:
    put:
      operationId: saveShift
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - schedule
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /schedule/skips:
    post:
      operationId: skipRides
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - schedule
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RideSkipRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /schedule/skips/undo:
    post:
      operationId: undoSkippedRides
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - schedule
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RideSkipRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/accounts:
    get:
      operationId: listStaffAccounts
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - fleet
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAccountPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createStaffAccount
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - fleet
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkAccountInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAccount'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/accounts/{userId}/activation:
    put:
      operationId: setStaffAccountActive
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fleet
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAccount'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/announcements:
    get:
      operationId: listAnnouncements
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: lineId
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: Lists only this line's records and those of all lines.
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - lines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnnouncementPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: sendAnnouncement
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - lines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/closures:
    get:
      operationId: listClosures
      description: The closures from today on, earliest first.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: lineId
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: Lists only this line's records and those of all lines.
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - lines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClosurePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createClosures
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - lines
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClosureInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Closure'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/closures/{closureId}:
    delete:
      operationId: deleteClosure
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: closureId
        schema:
          type: integer
        required: true
      tags:
      - lines
      - trips
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/drivers:
    get:
      operationId: listDrivers
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: isAssignable
        schema:
          type: boolean
          default: false
        description: True lists only those that can be assigned to a line.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - fleet
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetDriverPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createDriver
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - fleet
      - lines
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DriverInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetDriver'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/drivers/{driverId}:
    get:
      operationId: getDriver
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: driverId
        schema:
          type: integer
        required: true
      tags:
      - fleet
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetDriver'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: updateDriver
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: driverId
        schema:
          type: integer
        required: true
      tags:
      - fleet
      - lines
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DriverInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetDriver'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/drivers/{driverId}/activation:
    put:
      operationId: setDriverActive
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: driverId
        schema:
          type: integer
        required: true
      tags:
      - fleet
      - lines
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetDriver'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/emergencies:
    get:
      operationId: listStaffEmergencies
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: isClosed
        schema:
          type: boolean
          default: false
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - emergencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffEmergencyPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/emergencies/{emergencyId}:
    get:
      operationId: getStaffEmergency
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: emergencyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - emergencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffEmergency'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/emergencies/{emergencyId}/acknowledge:
    post:
      operationId: acknowledgeEmergency
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: emergencyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - emergencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffEmergency'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/emergencies/{emergencyId}/close:
    post:
      operationId: closeEmergency
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: emergencyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - emergencies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmergencyClosingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffEmergency'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/emergencies/summary:
    get:
      operationId: getEmergencySummary
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - emergencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencySummary'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/history:
    get:
      operationId: listHistory
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: query
        name: recordId
        schema:
          type: string
          minLength: 1
          maxLength: 36
        required: true
      - in: query
        name: subject
        schema:
          enum:
          - line
          - pickup
          - driver
          - vehicle
          - refund
          - emergency
          type: string
          minLength: 1
        required: true
      tags:
      - lines
      - fleet
      - payments
      - emergencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryEntryPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/lines:
    get:
      operationId: listLines
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      - in: query
        name: subset
        schema:
          enum:
          - active
          - has_free_seats
          - needs_assignment
          - inactive
          type: string
          default: active
          minLength: 1
      tags:
      - lines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffLinePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createLine
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - lines
      - fleet
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LineInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffLineDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/lines/{lineId}:
    get:
      operationId: getLine
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: lineId
        schema:
          type: integer
        required: true
      tags:
      - lines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffLineDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: updateLine
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: lineId
        schema:
          type: integer
        required: true
      tags:
      - lines
      - fleet
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LineInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffLineDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/lines/{lineId}/activation:
    put:
      operationId: setLineActive
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: lineId
        schema:
          type: integer
        required: true
      tags:
      - lines
      - fleet
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffLineDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/lines/{lineId}/route:
    put:
      operationId: saveLineRoute
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: lineId
        schema:
          type: integer
        required: true
      tags:
      - lines
      - fleet
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffLineDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/lines/{lineId}/seats:
    get:
      operationId: listLineSeats
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: lineId
        schema:
          type: integer
        required: true
      tags:
      - lines
      - schedule
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PlannedSeat'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/lines/{lineId}/traces:
    get:
      operationId: listLineTraces
      description: The traces of the latest five finished trips, which staff can adopt
        as the route.
      parameters:
      - in: query
        name: direction
        schema:
          enum:
          - to_dest
          - home
          type: string
          minLength: 1
        required: true
      - in: path
        name: lineId
        schema:
          type: integer
        required: true
      tags:
      - lines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TripTrace'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/lines/counts:
    get:
      operationId: getLineCounts
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - lines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LineCounts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/ratings:
    get:
      operationId: listRatings
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: driverId
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: lineId
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - ratings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffRatingPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/ratings/averages:
    get:
      operationId: getRatingAverages
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: driverId
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      - in: query
        name: lineId
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      tags:
      - ratings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RatingAverages'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/ratings/groups:
    get:
      operationId: listRatingGroups
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: group
        schema:
          enum:
          - line
          - driver
          type: string
          minLength: 1
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - ratings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RatingGroupPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/refunds:
    get:
      operationId: listRefunds
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: isSettled
        schema:
          type: boolean
          default: false
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefundPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/refunds/{paymentId}/settlement:
    post:
      operationId: settleRefund
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: paymentId
        schema:
          type: integer
        required: true
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests:
    get:
      operationId: listRequestQueue
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: query
        name: queue
        schema:
          enum:
          - waiting
          - awaiting_payment
          type: string
          default: waiting
          minLength: 1
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSeatRequestPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/{requestId}:
    get:
      operationId: getStaffRequest
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSeatRequest'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/{requestId}/assign:
    post:
      operationId: assignSeat
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - requests
      - lines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeatAssignmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSeatRequest'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/{requestId}/lines:
    get:
      operationId: listLineCandidates
      description: The ten active lines with a free seat that fit the request best,
        best first.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - lines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LineCandidate'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/{requestId}/move:
    post:
      operationId: moveRider
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - lines
      - requests
      - subscriptions
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/{requestId}/note:
    post:
      operationId: saveReviewNote
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSeatRequest'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/{requestId}/pickup:
    put:
      operationId: updatePickup
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - lines
      - requests
      - subscriptions
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PickupInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/{requestId}/reject:
    post:
      operationId: rejectRequest
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - requests
      - lines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSeatRequest'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/{requestId}/review:
    post:
      operationId: startReview
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: requestId
        schema:
          type: integer
        required: true
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSeatRequest'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/requests/counts:
    get:
      operationId: getRequestCounts
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestCounts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/riders:
    get:
      operationId: listRiders
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RiderSummaryPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/riders/{riderId}:
    get:
      operationId: getRider
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: riderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RiderDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/riders/{riderId}/payments:
    get:
      operationId: listRiderPayments
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: path
        name: riderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/riders/{riderId}/requests:
    get:
      operationId: listRiderRequests
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: path
        name: riderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeatRequestPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/support/counts:
    get:
      operationId: getSupportCounts
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - support
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportCounts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/support/threads:
    get:
      operationId: listStaffSupportThreads
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - question
          - complaint
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: query
        name: riderId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      - in: query
        name: status
        schema:
          enum:
          - open
          - answered
          - closed
          type: string
          minLength: 1
      tags:
      - support
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSupportThreadPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/support/threads/{threadId}:
    get:
      operationId: getStaffSupportThread
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: threadId
        schema:
          type: integer
        required: true
      tags:
      - support
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSupportThread'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/support/threads/{threadId}/close:
    post:
      operationId: closeSupportThread
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: threadId
        schema:
          type: integer
        required: true
      tags:
      - support
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/support/threads/{threadId}/reopen:
    post:
      operationId: reopenSupportThread
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: threadId
        schema:
          type: integer
        required: true
      tags:
      - support
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/trips:
    get:
      operationId: listStaffTrips
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: filter
        schema:
          enum:
          - all
          - attention
          - running
          - scheduled
          - ended
          type: string
          default: all
          minLength: 1
      - in: query
        name: includesTomorrow
        schema:
          type: boolean
          default: false
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: lineId
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTripRowPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/trips/{tripId}:
    get:
      operationId: getStaffTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/trips/{tripId}/cancel:
    post:
      operationId: cancelTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripCancellationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/trips/{tripId}/finish:
    post:
      operationId: finishTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/trips/{tripId}/reopen:
    post:
      operationId: reopenTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/trips/{tripId}/substitution:
    post:
      operationId: substituteTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripSubstitutionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/trips/counts:
    get:
      operationId: getStaffTripCounts
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripCounts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/trips/map:
    get:
      operationId: listMapTrips
      description: At most 100 running trips, exceptions first.
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StaffTripRow'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/vehicles:
    get:
      operationId: listVehicles
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: isAssignable
        schema:
          type: boolean
          default: false
        description: True lists only those that can be assigned to a line.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - fleet
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetVehiclePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createVehicle
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - fleet
      - lines
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetVehicle'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/vehicles/{vehicleId}:
    get:
      operationId: getVehicle
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: integer
        required: true
      tags:
      - fleet
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetVehicle'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: updateVehicle
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: integer
        required: true
      tags:
      - fleet
      - lines
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetVehicle'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /staff/vehicles/{vehicleId}/activation:
    put:
      operationId: setVehicleActive
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: integer
        required: true
      tags:
      - fleet
      - lines
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetVehicle'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /subscriptions/{subscriptionId}/leave:
    post:
      operationId: leaveLine
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: subscriptionId
        schema:
          type: integer
        required: true
      tags:
      - subscriptions
      - requests
      - schedule
      - trips
      - ratings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /subscriptions/{subscriptionId}/rating:
    get:
      operationId: getRatableSubscription
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: subscriptionId
        schema:
          type: integer
        required: true
      tags:
      - ratings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RatableSubscription'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createRating
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: subscriptionId
        schema:
          type: integer
        required: true
      tags:
      - ratings
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewRatingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rating'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /subscriptions/{subscriptionId}/rating/skip:
    post:
      operationId: skipRating
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: subscriptionId
        schema:
          type: integer
        required: true
      tags:
      - ratings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /subscriptions/current:
    get:
      operationId: getSubscriptionOverview
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubscriptionOverview'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /support/threads:
    get:
      operationId: listSupportThreads
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      tags:
      - support
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportThreadPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createSupportThread
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - support
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSupportThreadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportThread'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /support/threads/{threadId}:
    get:
      operationId: getSupportThread
      description: Base of the views that address one thread. Another rider's thread
        answers 404.
      parameters:
      - in: path
        name: threadId
        schema:
          type: integer
        required: true
      tags:
      - support
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportThread'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /support/threads/{threadId}/messages:
    get:
      operationId: listSupportMessages
      description: List the thread's messages, newest first.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      - in: path
        name: threadId
        schema:
          type: integer
        required: true
      tags:
      - support
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportMessagePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: sendSupportMessage
      description: Base of the views that address one thread. Another rider's thread
        answers 404.
      parameters:
      - in: path
        name: threadId
        schema:
          type: integer
        required: true
      tags:
      - support
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSupportMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportMessage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /support/threads/{threadId}/read:
    post:
      operationId: markSupportThreadRead
      description: Base of the views that address one thread. Another rider's thread
        answers 404.
      parameters:
      - in: path
        name: threadId
        schema:
          type: integer
        required: true
      tags:
      - support
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupportReadMarkRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /trips/{tripId}:
    get:
      operationId: getRiderTrip
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RiderTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /trips/{tripId}/share-link:
    get:
      operationId: getShareLink
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - share_links
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentShareLink'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createShareLink
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - share_links
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: revokeShareLink
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      parameters:
      - in: path
        name: tripId
        schema:
          type: integer
        required: true
      tags:
      - share_links
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /trips/today:
    get:
      operationId: listRiderTrips
      description: A view for the roles in `allowed_roles`. Staff writes name their
        user in the history.
      tags:
      - trips
      - subscriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RiderTrip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
components:
  schemas:
    ActivationRequest:
      type: object
      properties:
        isActive:
          type: boolean
      required:
      - isActive
    Announcement:
      type: object
      properties:
        id:
          type: integer
        lineName:
          type: string
          nullable: true
        text:
          type: string
        senderName:
          type: string
        riderCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - lineName
      - riderCount
      - senderName
      - text
    AnnouncementInputRequest:
      type: object
      properties:
        lineId:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
          description: Null means all lines.
        text:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - lineId
      - text
    AnnouncementPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    AssignedPickup:
      type: object
      properties:
        point:
          $ref: '#/components/schemas/Point'
        note:
          type: string
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
      required:
      - note
      - point
      - time
    AssignedSeat:
      type: object
      properties:
        line:
          $ref: '#/components/schemas/LineSummary'
        seatNumber:
          type: integer
        pickup:
          $ref: '#/components/schemas/AssignedPickup'
      required:
      - line
      - pickup
      - seatNumber
    ChangedMessage:
      type: object
      description: The results of the operations that are tagged with `topics` are
        out of date.
      properties:
        type:
          $ref: '#/components/schemas/ChangedMessageType'
        topics:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
      required:
      - topics
      - type
    ChangedMessageType:
      enum:
      - changed
      type: string
    CheckoutPayment:
      type: object
      properties:
        id:
          type: integer
        requestId:
          type: integer
        subscriptionId:
          type: integer
        status:
          $ref: '#/components/schemas/PaymentStatus'
        amountIqd:
          type: integer
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        lineName:
          type: string
        seatNumber:
          type: integer
        isRenewal:
          type: boolean
        reference:
          type: string
        createdAt:
          type: string
          format: date-time
        paidAt:
          type: string
          format: date-time
          nullable: true
        refundReason:
          allOf:
          - $ref: '#/components/schemas/RefundReason'
          nullable: true
        refundSettledAt:
          type: string
          format: date-time
          nullable: true
        gatewayUrl:
          type: string
        returnUrl:
          type: string
          readOnly: true
          description: The gateway's page navigates here when the payer has finished.
        expiresAt:
          type: string
          format: date-time
      required:
      - amountIqd
      - createdAt
      - endDate
      - expiresAt
      - gatewayUrl
      - id
      - isRenewal
      - lineName
      - paidAt
      - reference
      - refundReason
      - refundSettledAt
      - requestId
      - returnUrl
      - seatNumber
      - startDate
      - status
      - subscriptionId
    CityConfig:
      type: object
      properties:
        serverTime:
          type: string
          format: date-time
        today:
          type: string
          format: date
        timeZone:
          type: string
        policeNumber:
          type: string
      required:
      - policeNumber
      - serverTime
      - timeZone
      - today
    Closure:
      type: object
      properties:
        id:
          type: integer
        lineName:
          type: string
          nullable: true
        date:
          type: string
          format: date
        reason:
          type: string
      required:
      - date
      - id
      - lineName
      - reason
    ClosureInputRequest:
      type: object
      properties:
        lineId:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
          description: Null means all lines.
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
          description: Inclusive.
        reason:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - firstDate
      - lastDate
      - lineId
      - reason
    ClosurePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Closure'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    CurrentShareLink:
      type: object
      properties:
        link:
          allOf:
          - $ref: '#/components/schemas/ShareLink'
          nullable: true
      required:
      - link
    DeletionPreview:
      type: object
      properties:
        lostPeriods:
          type: array
          items:
            $ref: '#/components/schemas/Subscription'
        hasOpenRequest:
          type: boolean
        pendingRefundIqd:
          type: integer
        hasUnclosedEmergency:
          type: boolean
          description: Deletion is refused while true.
      required:
      - hasOpenRequest
      - hasUnclosedEmergency
      - lostPeriods
      - pendingRefundIqd
    DestinationType:
      enum:
      - university
      - school
      - work
      type: string
    Direction:
      enum:
      - to_dest
      - home
      type: string
    Driver:
      type: object
      properties:
        id:
          type: integer
        displayName:
          type: string
        isVerified:
          type: boolean
      required:
      - displayName
      - id
      - isVerified
    DriverDays:
      type: object
      properties:
        today:
          type: array
          items:
            $ref: '#/components/schemas/DriverTrip'
        tomorrow:
          type: array
          items:
            $ref: '#/components/schemas/DriverTrip'
        onCallPhone:
          type: string
          description: The number at which drivers reach staff.
      required:
      - onCallPhone
      - today
      - tomorrow
    DriverInputRequest:
      type: object
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 80
        phone:
          type: string
          minLength: 1
          maxLength: 40
        isVerified:
          type: boolean
      required:
      - fullName
      - isVerified
      - phone
    DriverTrip:
      type: object
      description: Serializes an object that has a `trip` attribute.
      properties:
        id:
          type: integer
        lineId:
          type: integer
        lineName:
          type: string
        direction:
          $ref: '#/components/schemas/Direction'
        status:
          $ref: '#/components/schemas/TripStatus'
        plannedStartAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
          nullable: true
        finishedAt:
          type: string
          format: date-time
          nullable: true
        cancelReason:
          allOf:
          - $ref: '#/components/schemas/TripCancelReason'
          nullable: true
        serviceDate:
          type: string
          format: date
        plannedEndAt:
          type: string
          format: date-time
        cancelNote:
          type: string
        destinationName:
          type: string
        destination:
          $ref: '#/components/schemas/Point'
        routePolyline:
          type: string
          description: Empty when the direction has no route.
        driver:
          allOf:
          - $ref: '#/components/schemas/TripDriver'
          nullable: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/Vehicle'
          nullable: true
        pickups:
          type: array
          items:
            $ref: '#/components/schemas/TripPickup'
        progress:
          $ref: '#/components/schemas/TripProgress'
        handoverPoint:
          allOf:
          - $ref: '#/components/schemas/Point'
          nullable: true
          description: The previous driver's last position, until the substitute marks
            a pickup.
      required:
      - cancelNote
      - cancelReason
      - destination
      - destinationName
      - direction
      - driver
      - finishedAt
      - handoverPoint
      - id
      - lineId
      - lineName
      - pickups
      - plannedEndAt
      - plannedStartAt
      - progress
      - routePolyline
      - serviceDate
      - startedAt
      - status
      - vehicle
    Emergency:
      type: object
      description: What the reporter sees.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/EmergencyStatus'
        position:
          allOf:
          - $ref: '#/components/schemas/Point'
          nullable: true
        reportedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - acknowledgedAt
      - closedAt
      - createdAt
      - id
      - position
      - reportedAt
      - status
    EmergencyClosingRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - note
    EmergencyDriver:
      type: object
      properties:
        id:
          type: integer
        displayName:
          type: string
        phone:
          type: string
      required:
      - displayName
      - id
      - phone
    EmergencyPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Emergency'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    EmergencyReporter:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
          description: Empty once the account is deleted.
        role:
          $ref: '#/components/schemas/Role'
      required:
      - fullName
      - id
      - phone
      - role
    EmergencyStatus:
      enum:
      - open
      - acknowledged
      - closed
      type: string
    EmergencySummary:
      type: object
      properties:
        openCount:
          type: integer
        acknowledgedCount:
          type: integer
        oldestOpen:
          allOf:
          - $ref: '#/components/schemas/StaffEmergency'
          nullable: true
      required:
      - acknowledgedCount
      - oldestOpen
      - openCount
    EmergencyTrip:
      type: object
      properties:
        id:
          type: integer
        lineName:
          type: string
      required:
      - id
      - lineName
    ErrorBody:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English; not for users.
        field:
          type: string
          nullable: true
        retryAfterSeconds:
          type: integer
          nullable: true
      required:
      - code
      - field
      - message
      - retryAfterSeconds
    ErrorCode:
      enum:
      - account_deactivated
      - already_rated
      - body_too_large
      - capacity_drops_seat
      - capacity_exceeds_vehicle
      - closure_date_invalid
      - closure_exists
      - code_expired
      - code_incorrect
      - code_resend_too_soon
      - code_send_limit
      - day_not_operating
      - driver_assignment_overlap
      - driver_has_running_trip
      - driver_not_assignable
      - emergency_already_closed
      - emergency_in_progress
      - emergency_not_acknowledged
      - field_invalid
      - field_required
      - field_too_long
      - gateway_unavailable
      - hold_expired
      - last_staff_account
      - line_has_riders
      - line_unavailable
      - malformed_request
      - method_not_allowed
      - next_day_requires_shift
      - no_show_too_early
      - not_authenticated
      - not_found
      - notice_not_accepted
      - permission_denied
      - phone_in_use
      - phone_invalid
      - phone_not_iraqi
      - phone_not_mobile
      - photo_invalid
      - photo_too_large
      - photo_too_many_pixels
      - pickup_time_invalid
      - pickup_transition_invalid
      - plate_in_use
      - points_too_close
      - profile_incomplete
      - rating_not_allowed
      - renewal_in_progress
      - renewal_unavailable
      - request_already_open
      - request_status_changed
      - request_too_early
      - return_not_after_arrival
      - ride_not_changeable
      - ride_too_long
      - rider_has_booking
      - rider_not_seated
      - route_invalid
      - schedule_missing
      - seat_count_below_capacity
      - seat_taken
      - server_error
      - service_unavailable
      - sign_in_locked
      - sms_unavailable
      - start_date_invalid
      - subscription_not_active
      - subscription_not_payable
      - substitute_busy
      - substitute_too_small
      - substitute_unavailable
      - too_many_support_threads
      - trip_ended
      - trip_has_no_riders
      - trip_has_no_vehicle
      - trip_not_reopenable
      - trip_not_running
      - trip_not_scheduled
      - trip_not_today
      - vehicle_assignment_overlap
      - vehicle_not_assignable
      - webhook_invalid
      type: string
    FieldChange:
      type: object
      properties:
        field:
          $ref: '#/components/schemas/HistoryField'
        previousValue:
          type: string
          nullable: true
          description: Booleans are true or false, lists are comma-separated, references
            are names.
        value:
          type: string
          nullable: true
          description: Booleans are true or false, lists are comma-separated, references
            are names.
      required:
      - field
      - previousValue
      - value
    FleetDriver:
      type: object
      properties:
        id:
          type: integer
        displayName:
          type: string
        isVerified:
          type: boolean
        phone:
          type: string
        isActive:
          type: boolean
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ServedLine'
      required:
      - displayName
      - id
      - isActive
      - isVerified
      - lines
      - phone
    FleetDriverPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FleetDriver'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    FleetVehicle:
      type: object
      properties:
        id:
          type: integer
        plate:
          type: string
        model:
          type: string
        colour:
          type: string
        seatCount:
          type: integer
        isActive:
          type: boolean
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ServedLine'
      required:
      - colour
      - id
      - isActive
      - lines
      - model
      - plate
      - seatCount
    FleetVehiclePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FleetVehicle'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    HeartbeatMessage:
      type: object
      description: Sent after about 20 seconds without another message.
      properties:
        type:
          $ref: '#/components/schemas/HeartbeatMessageType'
      required:
      - type
    HeartbeatMessageType:
      enum:
      - heartbeat
      type: string
    HistoryEntry:
      type: object
      properties:
        id:
          type: string
        changedAt:
          type: string
          format: date-time
        staffName:
          type: string
        seatNumber:
          type: integer
          nullable: true
        changes:
          type: array
          items:
            $ref: '#/components/schemas/FieldChange'
          description: Empty when the record was created.
      required:
      - changedAt
      - changes
      - id
      - seatNumber
      - staffName
    HistoryEntryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    HistoryField:
      enum:
      - name
      - price_iqd
      - arrival_time
      - return_time
      - operating_days
      - capacity
      - driver_id
      - vehicle_id
      - rider_id
      - pickup_lat
      - pickup_lng
      - pickup_time
      - pickup_note
      - is_active
      - display_name
      - phone
      - is_verified
      - plate
      - seat_count
      - refund_settled_at
      - status
      type: string
    Home:
      type: object
      properties:
        today:
          type: string
          format: date
        periods:
          type: array
          items:
            $ref: '#/components/schemas/PaidPeriod'
          description: The current period, then prepaid ones.
        request:
          allOf:
          - $ref: '#/components/schemas/SeatRequest'
          nullable: true
          description: The open request, or a rejection that left no seat.
        renewal:
          allOf:
          - $ref: '#/components/schemas/RenewalOffer'
          nullable: true
        ratingOffer:
          allOf:
          - $ref: '#/components/schemas/RatingOffer'
          nullable: true
        trips:
          type: array
          items:
            $ref: '#/components/schemas/RiderTrip'
          description: 'Today''s trips: running first, then by time.'
        rideDays:
          type: array
          items:
            $ref: '#/components/schemas/RideDay'
          description: 15 days, from the Friday before the current week.
        unreadNotificationCount:
          type: integer
        unreadReplyCount:
          type: integer
      required:
      - periods
      - ratingOffer
      - renewal
      - request
      - rideDays
      - today
      - trips
      - unreadNotificationCount
      - unreadReplyCount
    LeaveResult:
      type: object
      properties:
        ratableSubscriptionId:
          type: integer
          nullable: true
          description: Null when no lost period had started.
      required:
      - ratableSubscriptionId
    LineCandidate:
      type: object
      properties:
        line:
          $ref: '#/components/schemas/LineSummary'
        seats:
          type: array
          items:
            $ref: '#/components/schemas/Seat'
        startDistanceMeters:
          type: integer
        destinationDistanceMeters:
          type: integer
        arrivalDifferenceMinutes:
          type: integer
          description: Negative when the line is earlier.
        returnDifferenceMinutes:
          type: integer
          description: Negative when the line is earlier.
        suggestedPickupTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
      required:
      - arrivalDifferenceMinutes
      - destinationDistanceMeters
      - line
      - returnDifferenceMinutes
      - seats
      - startDistanceMeters
      - suggestedPickupTime
    LineCounts:
      type: object
      properties:
        activeCount:
          type: integer
        hasFreeSeatsCount:
          type: integer
        needsAssignmentCount:
          type: integer
        inactiveCount:
          type: integer
        assignableDriverCount:
          type: integer
        assignableVehicleCount:
          type: integer
      required:
      - activeCount
      - assignableDriverCount
      - assignableVehicleCount
      - hasFreeSeatsCount
      - inactiveCount
      - needsAssignmentCount
    LineDriver:
      type: object
      properties:
        id:
          type: integer
        displayName:
          type: string
        isVerified:
          type: boolean
        phone:
          type: string
        isActive:
          type: boolean
      required:
      - displayName
      - id
      - isActive
      - isVerified
      - phone
    LineInputRequest:
      type: object
      properties:
        name:
          type: string
          description: Blank names the line after its neighbourhood and destination.
          maxLength: 170
        neighbourhood:
          type: string
          minLength: 1
          maxLength: 80
        start:
          $ref: '#/components/schemas/PointRequest'
        destinationName:
          type: string
          minLength: 1
          maxLength: 80
        destination:
          $ref: '#/components/schemas/PointRequest'
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        operatingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday and 6 is Saturday.
          maxItems: 7
        driverId:
          type: integer
          maximum: 2147483647
          minimum: 0
        vehicleId:
          type: integer
          maximum: 2147483647
          minimum: 0
        capacity:
          type: integer
          maximum: 50
          minimum: 1
        priceIqd:
          type: integer
          maximum: 5000000
          minimum: 1000
      required:
      - arrivalTime
      - capacity
      - destination
      - destinationName
      - driverId
      - endsNextDay
      - neighbourhood
      - operatingDays
      - priceIqd
      - returnTime
      - start
      - vehicleId
    LineSummary:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        neighbourhood:
          type: string
        destinationName:
          type: string
        start:
          $ref: '#/components/schemas/Point'
        destination:
          $ref: '#/components/schemas/Point'
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        operatingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday and 6 is Saturday.
          maxItems: 7
        capacity:
          type: integer
        priceIqd:
          type: integer
      required:
      - arrivalTime
      - capacity
      - destination
      - destinationName
      - endsNextDay
      - id
      - name
      - neighbourhood
      - operatingDays
      - priceIqd
      - returnTime
      - start
    LineVehicle:
      type: object
      properties:
        id:
          type: integer
        plate:
          type: string
        model:
          type: string
        colour:
          type: string
        seatCount:
          type: integer
        isActive:
          type: boolean
      required:
      - colour
      - id
      - isActive
      - model
      - plate
      - seatCount
    MoveInputRequest:
      type: object
      properties:
        lineId:
          type: integer
          maximum: 2147483647
          minimum: 0
        seatNumber:
          type: integer
          maximum: 50
          minimum: 1
        pickup:
          allOf:
          - $ref: '#/components/schemas/PickupInputRequest'
          description: Required for another line.
      required:
      - lineId
      - seatNumber
    NewEmergencyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeat is the same report.
        reportedAt:
          type: string
          format: date-time
        tripId:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        position:
          allOf:
          - $ref: '#/components/schemas/PointRequest'
          nullable: true
        accuracyMeters:
          type: number
          format: double
          maximum: 40000000
          minimum: 0
          nullable: true
      required:
      - id
      - reportedAt
    NewPaymentRequest:
      type: object
      properties:
        subscriptionId:
          type: integer
          maximum: 2147483647
          minimum: 0
        startDate:
          type: string
          format: date
        acceptsNoRefund:
          type: boolean
      required:
      - acceptsNoRefund
      - startDate
      - subscriptionId
    NewRatingRequest:
      type: object
      properties:
        punctuality:
          type: integer
          maximum: 5
          minimum: 1
        conduct:
          type: integer
          maximum: 5
          minimum: 1
        cleanliness:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          maxLength: 1000
        photo:
          type: string
          format: binary
          description: JPEG, PNG or WebP of at most 5 MB.
      required:
      - cleanliness
      - conduct
      - punctuality
    NewSupportMessageRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeat with the same id stores nothing new.
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - clientId
      - text
    NewSupportThreadRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeat with the same id stores nothing new.
        text:
          type: string
          minLength: 1
          maxLength: 2000
        subject:
          type: string
          minLength: 1
          maxLength: 100
        category:
          $ref: '#/components/schemas/SupportCategory'
      required:
      - category
      - clientId
      - subject
      - text
    Notification:
      type: object
      properties:
        id:
          type: integer
        type:
          $ref: '#/components/schemas/NotificationType'
        payload:
          $ref: '#/components/schemas/NotificationPayload'
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - id
      - payload
      - readAt
      - type
    NotificationMessage:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/NotificationMessageType'
        notification:
          $ref: '#/components/schemas/Notification'
      required:
      - notification
      - type
    NotificationMessageType:
      enum:
      - notification
      type: string
    NotificationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    NotificationPayload:
      type: object
      description: The ids of the target screen and the values from which the app
        writes the text.
      properties:
        requestId:
          type: integer
        paymentId:
          type: integer
        subscriptionId:
          type: integer
        tripId:
          type: integer
        emergencyId:
          type: string
          format: uuid
        threadId:
          type: integer
        lineName:
          type: string
        seatNumber:
          type: integer
        etaMinutes:
          type: integer
        plate:
          type: string
        personName:
          type: string
        date:
          type: string
          format: date
        deadline:
          type: string
          format: date-time
        dayCount:
          type: integer
        text:
          type: string
    NotificationType:
      enum:
      - seat_assigned
      - request_rejected
      - request_note
      - hold_expiring
      - hold_expired
      - payment_succeeded
      - payment_failed
      - refund_flagged
      - refund_settled
      - renewal_reminder
      - subscription_expired
      - seat_moved
      - pickup_changed
      - trip_started
      - driver_near
      - driver_arrived
      - no_show
      - trip_cancelled
      - trip_reopened
      - trip_substituted
      - trip_assigned
      - line_closure
      - line_reopened
      - announcement
      - support_reply
      - support_message
      - emergency_raised
      - emergency_acknowledged
      - refund_required
      type: string
    PaidPeriod:
      type: object
      properties:
        id:
          type: integer
        requestId:
          type: integer
        status:
          $ref: '#/components/schemas/SubscriptionStatus'
        isRenewal:
          type: boolean
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: The first day that is not covered.
        line:
          $ref: '#/components/schemas/LineSummary'
        seatNumber:
          type: integer
        driver:
          $ref: '#/components/schemas/Driver'
        vehicle:
          $ref: '#/components/schemas/Vehicle'
        pickup:
          $ref: '#/components/schemas/AssignedPickup'
      required:
      - driver
      - endDate
      - id
      - isRenewal
      - line
      - pickup
      - requestId
      - seatNumber
      - startDate
      - status
      - vehicle
    Payment:
      type: object
      properties:
        id:
          type: integer
        requestId:
          type: integer
        subscriptionId:
          type: integer
        status:
          $ref: '#/components/schemas/PaymentStatus'
        amountIqd:
          type: integer
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        lineName:
          type: string
        seatNumber:
          type: integer
        isRenewal:
          type: boolean
        reference:
          type: string
        createdAt:
          type: string
          format: date-time
        paidAt:
          type: string
          format: date-time
          nullable: true
        refundReason:
          allOf:
          - $ref: '#/components/schemas/RefundReason'
          nullable: true
        refundSettledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amountIqd
      - createdAt
      - endDate
      - id
      - isRenewal
      - lineName
      - paidAt
      - reference
      - refundReason
      - refundSettledAt
      - requestId
      - seatNumber
      - startDate
      - status
      - subscriptionId
    PaymentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    PaymentStatus:
      enum:
      - created
      - succeeded
      - failed
      - expired
      type: string
    PaymentTerms:
      type: object
      properties:
        subscriptionId:
          type: integer
        isRenewal:
          type: boolean
        line:
          $ref: '#/components/schemas/LineSummary'
        seatNumber:
          type: integer
        amountIqd:
          type: integer
        today:
          type: string
          format: date
        earliestStartDate:
          type: string
          format: date
        latestStartDate:
          type: string
          format: date
        holdExpiresAt:
          type: string
          format: date-time
          nullable: true
        openPayment:
          allOf:
          - $ref: '#/components/schemas/CheckoutPayment'
          nullable: true
      required:
      - amountIqd
      - earliestStartDate
      - holdExpiresAt
      - isRenewal
      - latestStartDate
      - line
      - openPayment
      - seatNumber
      - subscriptionId
      - today
    PickupEvent:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/PickupEventKind'
        at:
          type: string
          format: date-time
      required:
      - at
      - kind
    PickupEventKind:
      enum:
      - near
      - arrived
      - boarded
      - no_show
      - dropped_off
      type: string
    PickupInputRequest:
      type: object
      properties:
        pickup:
          $ref: '#/components/schemas/PointRequest'
        pickupTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        pickupNote:
          type: string
          maxLength: 120
      required:
      - pickup
      - pickupNote
      - pickupTime
    PickupMarkRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/PickupEventKind'
      required:
      - kind
    PickupProgress:
      type: object
      properties:
        countdownEndsAt:
          type: string
          format: date-time
          nullable: true
        etaMinutes:
          type: integer
          nullable: true
          description: To the pickup, or to the drop-off after boarding.
        expectedAt:
          type: string
          format: date-time
          nullable: true
        stopsBefore:
          type: integer
        isPassed:
          type: boolean
          description: The vehicle drove past the unresolved stop.
        riderId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/PickupStatus'
      required:
      - countdownEndsAt
      - etaMinutes
      - expectedAt
      - isPassed
      - riderId
      - status
      - stopsBefore
    PickupStatus:
      enum:
      - waiting
      - near
      - arrived
      - boarded
      - no_show
      - dropped_off
      - skipped
      - left
      type: string
    PlannedSeat:
      type: object
      properties:
        number:
          type: integer
        status:
          $ref: '#/components/schemas/SeatStatus'
        holder:
          allOf:
          - $ref: '#/components/schemas/SeatHolder'
          nullable: true
      required:
      - holder
      - number
      - status
    Point:
      type: object
      description: A WGS 84 position.
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    PointRequest:
      type: object
      description: A WGS 84 position.
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    PositionReportRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        recordedAt:
          type: string
          format: date-time
          nullable: true
        accuracy:
          type: number
          format: double
          nullable: true
          description: In meters.
      required:
      - lat
      - lng
    ProfileRequest:
      type: object
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 80
        riderType:
          $ref: '#/components/schemas/RiderType'
      required:
      - fullName
    PushTokenRequest:
      type: object
      properties:
        pushToken:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - pushToken
    RatableSubscription:
      type: object
      properties:
        subscriptionId:
          type: integer
        lineName:
          type: string
        driverName:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        isRated:
          type: boolean
          readOnly: true
      required:
      - driverName
      - endDate
      - isRated
      - lineName
      - startDate
      - subscriptionId
    Rating:
      type: object
      properties:
        id:
          type: integer
        punctuality:
          type: integer
        conduct:
          type: integer
        cleanliness:
          type: integer
        comment:
          type: string
        hasPhoto:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - cleanliness
      - comment
      - conduct
      - createdAt
      - hasPhoto
      - id
      - punctuality
    RatingAverages:
      type: object
      properties:
        ratingCount:
          type: integer
        overallAverage:
          type: number
          format: double
          description: Averages are 0 without a rating.
        punctualityAverage:
          type: number
          format: double
        conductAverage:
          type: number
          format: double
        cleanlinessAverage:
          type: number
          format: double
      required:
      - cleanlinessAverage
      - conductAverage
      - overallAverage
      - punctualityAverage
      - ratingCount
    RatingGroup:
      type: object
      properties:
        ratingCount:
          type: integer
        overallAverage:
          type: number
          format: double
          description: Averages are 0 without a rating.
        punctualityAverage:
          type: number
          format: double
        conductAverage:
          type: number
          format: double
        cleanlinessAverage:
          type: number
          format: double
        id:
          type: integer
        name:
          type: string
      required:
      - cleanlinessAverage
      - conductAverage
      - id
      - name
      - overallAverage
      - punctualityAverage
      - ratingCount
    RatingGroupPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RatingGroup'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    RatingOffer:
      type: object
      properties:
        subscriptionId:
          type: integer
        lineName:
          type: string
        driverName:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - driverName
      - endDate
      - lineName
      - startDate
      - subscriptionId
    ReadyMessage:
      type: object
      description: The token is accepted and the socket receives its groups' messages.
      properties:
        type:
          $ref: '#/components/schemas/ReadyMessageType'
      required:
      - type
    ReadyMessageType:
      enum:
      - ready
      type: string
    Refund:
      type: object
      properties:
        id:
          type: integer
        requestId:
          type: integer
        subscriptionId:
          type: integer
        status:
          $ref: '#/components/schemas/PaymentStatus'
        amountIqd:
          type: integer
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        lineName:
          type: string
        seatNumber:
          type: integer
        isRenewal:
          type: boolean
        reference:
          type: string
        createdAt:
          type: string
          format: date-time
        paidAt:
          type: string
          format: date-time
          nullable: true
        refundReason:
          allOf:
          - $ref: '#/components/schemas/RefundReason'
          nullable: true
        refundSettledAt:
          type: string
          format: date-time
          nullable: true
        rider:
          $ref: '#/components/schemas/RequestRider'
        settledByName:
          type: string
          nullable: true
      required:
      - amountIqd
      - createdAt
      - endDate
      - id
      - isRenewal
      - lineName
      - paidAt
      - reference
      - refundReason
      - refundSettledAt
      - requestId
      - rider
      - seatNumber
      - settledByName
      - startDate
      - status
      - subscriptionId
    RefundPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    RefundReason:
      enum:
      - seat_released
      - request_closed
      - period_already_paid
      type: string
    RenewalOffer:
      type: object
      properties:
        requestId:
          type: integer
        subscriptionId:
          type: integer
        startDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
          description: The last day on which it can be paid.
      required:
      - lastDate
      - requestId
      - startDate
      - subscriptionId
    RequestBlocker:
      enum:
      - open_request
      - paid_period
      - renewal_in_progress
      type: string
    RequestCounts:
      type: object
      properties:
        submittedCount:
          type: integer
        waitingCount:
          type: integer
          description: Submitted or under review.
        awaitingPaymentCount:
          type: integer
      required:
      - awaitingPaymentCount
      - submittedCount
      - waitingCount
    RequestEligibility:
      type: object
      properties:
        blocker:
          allOf:
          - $ref: '#/components/schemas/RequestBlocker'
          nullable: true
        openRequestId:
          type: integer
          nullable: true
        paidUntilDate:
          type: string
          format: date
          nullable: true
        allowedFromDate:
          type: string
          format: date
          nullable: true
      required:
      - allowedFromDate
      - blocker
      - openRequestId
      - paidUntilDate
    RequestRider:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
        riderType:
          allOf:
          - $ref: '#/components/schemas/RiderType'
          nullable: true
      required:
      - fullName
      - id
      - phone
      - riderType
    RequestStatus:
      enum:
      - submitted
      - under_review
      - seat_assigned
      - awaiting_payment
      - active
      - rejected
      - cancelled
      type: string
    RideDay:
      type: object
      properties:
        date:
          type: string
          format: date
        weekday:
          type: integer
        state:
          $ref: '#/components/schemas/RideDayState'
        skippedDirections:
          type: array
          items:
            $ref: '#/components/schemas/Direction'
        changeableDirections:
          type: array
          items:
            $ref: '#/components/schemas/Direction'
      required:
      - changeableDirections
      - date
      - skippedDirections
      - state
      - weekday
    RideDayState:
      enum:
      - riding
      - skipped
      - 'off'
      - closed
      - not_covered
      type: string
    RideDetailsRequest:
      type: object
      properties:
        start:
          $ref: '#/components/schemas/PointRequest'
        startLabel:
          type: string
          minLength: 1
          maxLength: 80
        destination:
          $ref: '#/components/schemas/PointRequest'
        destinationType:
          $ref: '#/components/schemas/DestinationType'
        destinationName:
          type: string
          minLength: 1
          maxLength: 80
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        scheduleMode:
          $ref: '#/components/schemas/ScheduleMode'
      required:
      - arrivalTime
      - destination
      - destinationName
      - destinationType
      - endsNextDay
      - returnTime
      - scheduleMode
      - start
      - startLabel
    RideSkipRequest:
      type: object
      properties:
        date:
          type: string
          format: date
          description: The service date.
        directions:
          type: array
          items:
            $ref: '#/components/schemas/Direction'
          maxItems: 2
      required:
      - date
      - directions
    RiderDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
        riderType:
          allOf:
          - $ref: '#/components/schemas/RiderType'
          nullable: true
        periods:
          type: array
          items:
            $ref: '#/components/schemas/PaidPeriod'
          readOnly: true
          description: The current period, then prepaid ones.
      required:
      - fullName
      - id
      - periods
      - phone
      - riderType
    RiderProgress:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/TripStatus'
        position:
          allOf:
          - $ref: '#/components/schemas/VehiclePosition'
          nullable: true
        staleAt:
          type: string
          format: date-time
          nullable: true
          description: The ETA is void from this time unless a position follows.
        isStale:
          type: boolean
        isLate:
          type: boolean
        delayMinutes:
          type: integer
        serverTime:
          type: string
          format: date-time
        countdownEndsAt:
          type: string
          format: date-time
          nullable: true
        etaMinutes:
          type: integer
          nullable: true
          description: To the pickup, or to the drop-off after boarding.
        expectedAt:
          type: string
          format: date-time
          nullable: true
        stopsBefore:
          type: integer
        isPassed:
          type: boolean
          description: The vehicle drove past the unresolved stop.
        pickupStatus:
          $ref: '#/components/schemas/PickupStatus'
      required:
      - countdownEndsAt
      - delayMinutes
      - etaMinutes
      - expectedAt
      - isLate
      - isPassed
      - isStale
      - pickupStatus
      - position
      - serverTime
      - staleAt
      - status
      - stopsBefore
    RiderProgressMessage:
      type: object
      description: 'To a rider: on connect, for each position and for each change
        of state.'
      properties:
        type:
          $ref: '#/components/schemas/RiderProgressMessageType'
        tripId:
          type: integer
        progress:
          $ref: '#/components/schemas/RiderProgress'
      required:
      - progress
      - tripId
      - type
    RiderProgressMessageType:
      enum:
      - rider_progress
      type: string
    RiderSeat:
      type: object
      properties:
        number:
          type: integer
        status:
          $ref: '#/components/schemas/SeatStatus'
        lineName:
          type: string
      required:
      - lineName
      - number
      - status
    RiderSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
        riderType:
          allOf:
          - $ref: '#/components/schemas/RiderType'
          nullable: true
        seats:
          type: array
          items:
            $ref: '#/components/schemas/RiderSeat'
          description: Taken seats, then held ones.
      required:
      - fullName
      - id
      - phone
      - riderType
      - seats
    RiderSummaryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RiderSummary'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    RiderTrip:
      type: object
      description: Serializes an object that has a `trip` attribute.
      properties:
        id:
          type: integer
        lineId:
          type: integer
        lineName:
          type: string
        direction:
          $ref: '#/components/schemas/Direction'
        status:
          $ref: '#/components/schemas/TripStatus'
        plannedStartAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
          nullable: true
        finishedAt:
          type: string
          format: date-time
          nullable: true
        cancelReason:
          allOf:
          - $ref: '#/components/schemas/TripCancelReason'
          nullable: true
        serviceDate:
          type: string
          format: date
        plannedEndAt:
          type: string
          format: date-time
        cancelNote:
          type: string
        destinationName:
          type: string
        destination:
          $ref: '#/components/schemas/Point'
        routePolyline:
          type: string
          description: Empty when the direction has no route.
        driver:
          allOf:
          - $ref: '#/components/schemas/TripDriver'
          nullable: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/Vehicle'
          nullable: true
        seatNumber:
          type: integer
        pickupPoint:
          $ref: '#/components/schemas/Point'
        pickupNote:
          type: string
          description: The rider's own stop; the drop-off on the trip home.
        pickupAt:
          type: string
          format: date-time
        dropoffPoint:
          $ref: '#/components/schemas/Point'
        progress:
          $ref: '#/components/schemas/RiderProgress'
      required:
      - cancelNote
      - cancelReason
      - destination
      - destinationName
      - direction
      - driver
      - dropoffPoint
      - finishedAt
      - id
      - lineId
      - lineName
      - pickupAt
      - pickupNote
      - pickupPoint
      - plannedEndAt
      - plannedStartAt
      - progress
      - routePolyline
      - seatNumber
      - serviceDate
      - startedAt
      - status
      - vehicle
    RiderType:
      enum:
      - student
      - pupil
      - employee
      type: string
    Role:
      enum:
      - rider
      - staff
      - driver
      type: string
    RouteInputRequest:
      type: object
      properties:
        direction:
          $ref: '#/components/schemas/Direction'
        shape:
          type: string
          description: Blank removes the route.
          maxLength: 12000
      required:
      - direction
      - shape
    Schedule:
      type: object
      properties:
        mode:
          $ref: '#/components/schemas/ScheduleMode'
        shift:
          allOf:
          - $ref: '#/components/schemas/Shift'
          nullable: true
        line:
          allOf:
          - $ref: '#/components/schemas/ScheduleLine'
          nullable: true
        days:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleDay'
          description: Saturday first; empty without a paid period.
        upcoming:
          type: array
          items:
            $ref: '#/components/schemas/RideDay'
      required:
      - days
      - line
      - mode
      - shift
      - upcoming
    ScheduleDay:
      type: object
      properties:
        weekday:
          type: integer
        isEnabled:
          type: boolean
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        isOperatingDay:
          type: boolean
        differsFromLine:
          type: boolean
      required:
      - arrivalTime
      - differsFromLine
      - endsNextDay
      - isEnabled
      - isOperatingDay
      - returnTime
      - weekday
    ScheduleDayUpdateRequest:
      type: object
      properties:
        isEnabled:
          type: boolean
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
          default: false
      required:
      - arrivalTime
      - isEnabled
      - returnTime
    ScheduleDifference:
      type: object
      properties:
        weekday:
          type: integer
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
      required:
      - arrivalTime
      - returnTime
      - weekday
    ScheduleLine:
      type: object
      properties:
        name:
          type: string
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        operatingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday and 6 is Saturday.
          maxItems: 7
      required:
      - arrivalTime
      - endsNextDay
      - name
      - operatingDays
      - returnTime
    ScheduleMode:
      enum:
      - weekly
      - shift
      type: string
    Seat:
      type: object
      properties:
        number:
          type: integer
        status:
          $ref: '#/components/schemas/SeatStatus'
      required:
      - number
      - status
    SeatAssignmentRequest:
      type: object
      properties:
        lineId:
          type: integer
          maximum: 2147483647
          minimum: 0
        seatNumber:
          type: integer
          maximum: 50
          minimum: 1
        pickup:
          $ref: '#/components/schemas/PointRequest'
        pickupTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        pickupNote:
          type: string
          maxLength: 120
        staffNote:
          type: string
          maxLength: 300
      required:
      - lineId
      - pickup
      - pickupTime
      - seatNumber
    SeatHolder:
      type: object
      properties:
        requestId:
          type: integer
        rider:
          $ref: '#/components/schemas/RequestRider'
        pickup:
          $ref: '#/components/schemas/AssignedPickup'
        holdExpiresAt:
          type: string
          format: date-time
          nullable: true
        paidStartDate:
          type: string
          format: date
          nullable: true
        paidEndDate:
          type: string
          format: date
          nullable: true
        scheduleDifferences:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleDifference'
      required:
      - holdExpiresAt
      - paidEndDate
      - paidStartDate
      - pickup
      - requestId
      - rider
      - scheduleDifferences
    SeatRequest:
      type: object
      properties:
        start:
          $ref: '#/components/schemas/Point'
        startLabel:
          type: string
          maxLength: 80
        destination:
          $ref: '#/components/schemas/Point'
        destinationType:
          $ref: '#/components/schemas/DestinationType'
        destinationName:
          type: string
          maxLength: 80
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        scheduleMode:
          $ref: '#/components/schemas/ScheduleMode'
        id:
          type: integer
        status:
          $ref: '#/components/schemas/RequestStatus'
        subscriptionStatus:
          allOf:
          - $ref: '#/components/schemas/SubscriptionStatus'
          nullable: true
          description: Status of the latest paid subscription; null before payment.
        assignment:
          allOf:
          - $ref: '#/components/schemas/AssignedSeat'
          nullable: true
          readOnly: true
        staffNote:
          type: string
        holdExpiresAt:
          type: string
          format: date-time
          nullable: true
        holdReleasedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        assignedAt:
          type: string
          format: date-time
          nullable: true
        activatedAt:
          type: string
          format: date-time
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - activatedAt
      - arrivalTime
      - assignedAt
      - assignment
      - closedAt
      - createdAt
      - destination
      - destinationName
      - destinationType
      - endsNextDay
      - holdExpiresAt
      - holdReleasedAt
      - id
      - returnTime
      - reviewedAt
      - scheduleMode
      - staffNote
      - start
      - startLabel
      - status
      - subscriptionStatus
    SeatRequestPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SeatRequest'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    SeatStatus:
      enum:
      - free
      - held
      - taken
      type: string
    SendCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - phone
    SentCode:
      type: object
      properties:
        phone:
          type: string
          description: The number in E.164.
        resendAfterSeconds:
          type: integer
      required:
      - phone
      - resendAfterSeconds
    ServedLine:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
      required:
      - arrivalTime
      - endsNextDay
      - id
      - name
      - returnTime
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    ShareLink:
      type: object
      properties:
        url:
          type: string
      required:
      - url
    Shift:
      type: object
      properties:
        startTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday and 6 is Saturday.
          maxItems: 7
      required:
      - endTime
      - endsNextDay
      - startTime
      - weekdays
    ShiftRequest:
      type: object
      properties:
        startTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday and 6 is Saturday.
          maxItems: 7
      required:
      - endTime
      - endsNextDay
      - startTime
      - weekdays
    SocketMessage:
      oneOf:
      - $ref: '#/components/schemas/ChangedMessage'
      - $ref: '#/components/schemas/HeartbeatMessage'
      - $ref: '#/components/schemas/NotificationMessage'
      - $ref: '#/components/schemas/ReadyMessage'
      - $ref: '#/components/schemas/RiderProgressMessage'
      - $ref: '#/components/schemas/SupportMessageEvent'
      - $ref: '#/components/schemas/TripProgressMessage'
      discriminator:
        propertyName: type
        mapping:
          changed: '#/components/schemas/ChangedMessage'
          heartbeat: '#/components/schemas/HeartbeatMessage'
          notification: '#/components/schemas/NotificationMessage'
          ready: '#/components/schemas/ReadyMessage'
          rider_progress: '#/components/schemas/RiderProgressMessage'
          support_message: '#/components/schemas/SupportMessageEvent'
          trip_progress: '#/components/schemas/TripProgressMessage'
    StaffAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
        isActive:
          type: boolean
      required:
      - fullName
      - id
      - isActive
      - phone
    StaffAccountPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffAccount'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    StaffEmergency:
      type: object
      description: What the reporter sees.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/EmergencyStatus'
        position:
          allOf:
          - $ref: '#/components/schemas/Point'
          nullable: true
        reportedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
        reporter:
          $ref: '#/components/schemas/EmergencyReporter'
        accuracyMeters:
          type: number
          format: double
          nullable: true
        trip:
          allOf:
          - $ref: '#/components/schemas/EmergencyTrip'
          nullable: true
        driver:
          allOf:
          - $ref: '#/components/schemas/EmergencyDriver'
          nullable: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/Vehicle'
          nullable: true
        isEscalated:
          type: boolean
        acknowledgedByName:
          type: string
          nullable: true
        closingNote:
          type: string
      required:
      - accuracyMeters
      - acknowledgedAt
      - acknowledgedByName
      - closedAt
      - closingNote
      - createdAt
      - driver
      - id
      - isEscalated
      - position
      - reportedAt
      - reporter
      - status
      - trip
      - vehicle
    StaffEmergencyPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffEmergency'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    StaffLine:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        neighbourhood:
          type: string
        destinationName:
          type: string
        start:
          $ref: '#/components/schemas/Point'
        destination:
          $ref: '#/components/schemas/Point'
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        operatingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday and 6 is Saturday.
          maxItems: 7
        capacity:
          type: integer
        priceIqd:
          type: integer
        isActive:
          type: boolean
        driver:
          $ref: '#/components/schemas/LineDriver'
        vehicle:
          $ref: '#/components/schemas/LineVehicle'
        occupiedSeatCount:
          type: integer
          description: Held and taken seats.
      required:
      - arrivalTime
      - capacity
      - destination
      - destinationName
      - driver
      - endsNextDay
      - id
      - isActive
      - name
      - neighbourhood
      - occupiedSeatCount
      - operatingDays
      - priceIqd
      - returnTime
      - start
      - vehicle
    StaffLineDetail:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        neighbourhood:
          type: string
        destinationName:
          type: string
        start:
          $ref: '#/components/schemas/Point'
        destination:
          $ref: '#/components/schemas/Point'
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        operatingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday and 6 is Saturday.
          maxItems: 7
        capacity:
          type: integer
        priceIqd:
          type: integer
        isActive:
          type: boolean
        driver:
          $ref: '#/components/schemas/LineDriver'
        vehicle:
          $ref: '#/components/schemas/LineVehicle'
        occupiedSeatCount:
          type: integer
          description: Held and taken seats.
        routeToDest:
          type: string
          description: An encoded polyline; empty without a route.
        routeHome:
          type: string
          description: An encoded polyline; empty without a route.
      required:
      - arrivalTime
      - capacity
      - destination
      - destinationName
      - driver
      - endsNextDay
      - id
      - isActive
      - name
      - neighbourhood
      - occupiedSeatCount
      - operatingDays
      - priceIqd
      - returnTime
      - routeHome
      - routeToDest
      - start
      - vehicle
    StaffLinePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffLine'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    StaffNoteRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - text
    StaffRating:
      type: object
      properties:
        id:
          type: integer
        punctuality:
          type: integer
        conduct:
          type: integer
        cleanliness:
          type: integer
        comment:
          type: string
        hasPhoto:
          type: boolean
        createdAt:
          type: string
          format: date-time
        riderId:
          type: string
          format: uuid
        riderName:
          type: string
          description: Empty once the account is deleted.
        lineName:
          type: string
        driverName:
          type: string
      required:
      - cleanliness
      - comment
      - conduct
      - createdAt
      - driverName
      - hasPhoto
      - id
      - lineName
      - punctuality
      - riderId
      - riderName
    StaffRatingPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffRating'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    StaffSeatRequest:
      type: object
      properties:
        start:
          $ref: '#/components/schemas/Point'
        startLabel:
          type: string
          maxLength: 80
        destination:
          $ref: '#/components/schemas/Point'
        destinationType:
          $ref: '#/components/schemas/DestinationType'
        destinationName:
          type: string
          maxLength: 80
        arrivalTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        returnTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          example: 07:30
        endsNextDay:
          type: boolean
        scheduleMode:
          $ref: '#/components/schemas/ScheduleMode'
        id:
          type: integer
        status:
          $ref: '#/components/schemas/RequestStatus'
        subscriptionStatus:
          allOf:
          - $ref: '#/components/schemas/SubscriptionStatus'
          nullable: true
          description: Status of the latest paid subscription; null before payment.
        assignment:
          allOf:
          - $ref: '#/components/schemas/AssignedSeat'
          nullable: true
          readOnly: true
        staffNote:
          type: string
        holdExpiresAt:
          type: string
          format: date-time
          nullable: true
        holdReleasedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        assignedAt:
          type: string
          format: date-time
          nullable: true
        activatedAt:
          type: string
          format: date-time
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
        rider:
          $ref: '#/components/schemas/RequestRider'
      required:
      - activatedAt
      - arrivalTime
      - assignedAt
      - assignment
      - closedAt
      - createdAt
      - destination
      - destinationName
      - destinationType
      - endsNextDay
      - holdExpiresAt
      - holdReleasedAt
      - id
      - returnTime
      - reviewedAt
      - rider
      - scheduleMode
      - staffNote
      - start
      - startLabel
      - status
      - subscriptionStatus
    StaffSeatRequestPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffSeatRequest'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    StaffSupportThread:
      type: object
      properties:
        id:
          type: integer
        subject:
          type: string
        category:
          $ref: '#/components/schemas/SupportCategory'
        status:
          $ref: '#/components/schemas/SupportStatus'
        lastMessageAt:
          type: string
          format: date-time
        lastMessageText:
          type: string
        unreadCount:
          type: integer
        rider:
          $ref: '#/components/schemas/SupportRider'
      required:
      - category
      - id
      - lastMessageAt
      - lastMessageText
      - rider
      - status
      - subject
      - unreadCount
    StaffSupportThreadPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffSupportThread'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    StaffTrip:
      type: object
      description: Serializes an object that has a `trip` attribute.
      properties:
        id:
          type: integer
        lineId:
          type: integer
        lineName:
          type: string
        direction:
          $ref: '#/components/schemas/Direction'
        status:
          $ref: '#/components/schemas/TripStatus'
        plannedStartAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
          nullable: true
        finishedAt:
          type: string
          format: date-time
          nullable: true
        cancelReason:
          allOf:
          - $ref: '#/components/schemas/TripCancelReason'
          nullable: true
        serviceDate:
          type: string
          format: date
        plannedEndAt:
          type: string
          format: date-time
        cancelNote:
          type: string
        destinationName:
          type: string
        destination:
          $ref: '#/components/schemas/Point'
        routePolyline:
          type: string
          description: Empty when the direction has no route.
        driver:
          allOf:
          - $ref: '#/components/schemas/TripDriver'
          nullable: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/Vehicle'
          nullable: true
        pickups:
          type: array
          items:
            $ref: '#/components/schemas/TripPickup'
        progress:
          $ref: '#/components/schemas/TripProgress'
        handoverPoint:
          allOf:
          - $ref: '#/components/schemas/Point'
          nullable: true
          description: The previous driver's last position, until the substitute marks
            a pickup.
        exception:
          allOf:
          - $ref: '#/components/schemas/TripException'
          nullable: true
        canReopen:
          type: boolean
        otherTripId:
          type: integer
          nullable: true
          description: The line's other trip of that service date, if unstarted.
        isSubstituted:
          type: boolean
      required:
      - canReopen
      - cancelNote
      - cancelReason
      - destination
      - destinationName
      - direction
      - driver
      - exception
      - finishedAt
      - handoverPoint
      - id
      - isSubstituted
      - lineId
      - lineName
      - otherTripId
      - pickups
      - plannedEndAt
      - plannedStartAt
      - progress
      - routePolyline
      - serviceDate
      - startedAt
      - status
      - vehicle
    StaffTripRow:
      type: object
      description: Serializes an object that has a `trip` attribute.
      properties:
        id:
          type: integer
        lineId:
          type: integer
        lineName:
          type: string
        direction:
          $ref: '#/components/schemas/Direction'
        status:
          $ref: '#/components/schemas/TripStatus'
        plannedStartAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
          nullable: true
        finishedAt:
          type: string
          format: date-time
          nullable: true
        cancelReason:
          allOf:
          - $ref: '#/components/schemas/TripCancelReason'
          nullable: true
        driverName:
          type: string
          nullable: true
        riderCount:
          type: integer
        boardedCount:
          type: integer
        exception:
          allOf:
          - $ref: '#/components/schemas/TripException'
          nullable: true
        delayMinutes:
          type: integer
        position:
          allOf:
          - $ref: '#/components/schemas/Point'
          nullable: true
        positionUpdatedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - boardedCount
      - cancelReason
      - delayMinutes
      - direction
      - driverName
      - exception
      - finishedAt
      - id
      - lineId
      - lineName
      - plannedStartAt
      - position
      - positionUpdatedAt
      - riderCount
      - startedAt
      - status
    StaffTripRowPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffTripRow'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    Subscription:
      type: object
      properties:
        id:
          type: integer
        requestId:
          type: integer
        status:
          $ref: '#/components/schemas/SubscriptionStatus'
        isRenewal:
          type: boolean
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: The first day that is not covered.
        line:
          $ref: '#/components/schemas/LineSummary'
        seatNumber:
          type: integer
        driver:
          $ref: '#/components/schemas/Driver'
        vehicle:
          $ref: '#/components/schemas/Vehicle'
      required:
      - driver
      - endDate
      - id
      - isRenewal
      - line
      - requestId
      - seatNumber
      - startDate
      - status
      - vehicle
    SubscriptionOverview:
      type: object
      properties:
        today:
          type: string
          format: date
        periods:
          type: array
          items:
            $ref: '#/components/schemas/PaidPeriod'
          description: The current period, then prepaid ones.
        renewal:
          allOf:
          - $ref: '#/components/schemas/RenewalOffer'
          nullable: true
        renewalOpensDate:
          type: string
          format: date
          nullable: true
      required:
      - periods
      - renewal
      - renewalOpensDate
      - today
    SubscriptionStatus:
      enum:
      - pending_activation
      - active
      - expired
      - left
      - cancelled
      type: string
    SupportCategory:
      enum:
      - question
      - complaint
      type: string
    SupportCounts:
      type: object
      properties:
        openCount:
          type: integer
        answeredCount:
          type: integer
        closedCount:
          type: integer
      required:
      - answeredCount
      - closedCount
      - openCount
    SupportMessage:
      type: object
      properties:
        id:
          type: integer
        threadId:
          type: integer
        clientId:
          type: string
          format: uuid
        isFromStaff:
          type: boolean
        senderName:
          type: string
        text:
          type: string
        sentAt:
          type: string
          format: date-time
      required:
      - clientId
      - id
      - isFromStaff
      - senderName
      - sentAt
      - text
      - threadId
    SupportMessageEvent:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/SupportMessageEventType'
        message:
          $ref: '#/components/schemas/SupportMessage'
      required:
      - message
      - type
    SupportMessageEventType:
      enum:
      - support_message
      type: string
    SupportMessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SupportMessage'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    SupportReadMarkRequest:
      type: object
      properties:
        lastMessageId:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - lastMessageId
    SupportRider:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
        paidPeriods:
          type: array
          items:
            $ref: '#/components/schemas/SupportRiderPeriod'
          description: The current one is first.
      required:
      - fullName
      - id
      - paidPeriods
      - phone
    SupportRiderPeriod:
      type: object
      properties:
        lineName:
          type: string
        seatNumber:
          type: integer
        driverName:
          type: string
      required:
      - driverName
      - lineName
      - seatNumber
    SupportStatus:
      enum:
      - open
      - answered
      - closed
      type: string
    SupportThread:
      type: object
      properties:
        id:
          type: integer
        subject:
          type: string
        category:
          $ref: '#/components/schemas/SupportCategory'
        status:
          $ref: '#/components/schemas/SupportStatus'
        lastMessageAt:
          type: string
          format: date-time
        lastMessageText:
          type: string
        unreadCount:
          type: integer
      required:
      - category
      - id
      - lastMessageAt
      - lastMessageText
      - status
      - subject
      - unreadCount
    SupportThreadPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SupportThread'
        nextOffset:
          type: integer
          nullable: true
      required:
      - nextOffset
      - results
    Topic:
      enum:
      - account
      - notifications
      - requests
      - subscriptions
      - payments
      - schedule
      - trips
      - share_links
      - emergencies
      - support
      - ratings
      - lines
      - fleet
      type: string
    TripCancelReason:
      enum:
      - staff
      - not_started
      - closure
      - not_operating
      type: string
    TripCancellationRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - note
    TripCounts:
      type: object
      properties:
        all:
          type: integer
        attention:
          type: integer
        running:
          type: integer
        scheduled:
          type: integer
        ended:
          type: integer
      required:
      - all
      - attention
      - ended
      - running
      - scheduled
    TripDriver:
      type: object
      properties:
        id:
          type: integer
        displayName:
          type: string
        isVerified:
          type: boolean
        phone:
          type: string
          nullable: true
          description: A rider gets it only while the trip runs.
      required:
      - displayName
      - id
      - isVerified
      - phone
    TripException:
      enum:
      - not_started
      - unassigned
      - stale
      - late
      - not_ended
      type: string
    TripPickup:
      type: object
      properties:
        riderId:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
        seatNumber:
          type: integer
        point:
          $ref: '#/components/schemas/Point'
        dropoffPoint:
          $ref: '#/components/schemas/Point'
        note:
          type: string
        plannedAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/PickupStatus'
        countdownEndsAt:
          type: string
          format: date-time
          nullable: true
        noShowAllowedAt:
          type: string
          format: date-time
          nullable: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/PickupEvent'
      required:
      - countdownEndsAt
      - dropoffPoint
      - events
      - fullName
      - noShowAllowedAt
      - note
      - phone
      - plannedAt
      - point
      - riderId
      - seatNumber
      - status
    TripProgress:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/TripStatus'
        position:
          allOf:
          - $ref: '#/components/schemas/VehiclePosition'
          nullable: true
        staleAt:
          type: string
          format: date-time
          nullable: true
          description: The ETA is void from this time unless a position follows.
        isStale:
          type: boolean
        isLate:
          type: boolean
        delayMinutes:
          type: integer
        serverTime:
          type: string
          format: date-time
        pickups:
          type: array
          items:
            $ref: '#/components/schemas/PickupProgress'
      required:
      - delayMinutes
      - isLate
      - isStale
      - pickups
      - position
      - serverTime
      - staleAt
      - status
    TripProgressMessage:
      type: object
      description: 'To the driver and staff: on connect, for each position and for
        each change of state.'
      properties:
        type:
          $ref: '#/components/schemas/TripProgressMessageType'
        tripId:
          type: integer
        progress:
          $ref: '#/components/schemas/TripProgress'
      required:
      - progress
      - tripId
      - type
    TripProgressMessageType:
      enum:
      - trip_progress
      type: string
    TripStatus:
      enum:
      - scheduled
      - running
      - finished
      - cancelled
      type: string
    TripSubstitutionRequest:
      type: object
      properties:
        driverId:
          type: integer
          maximum: 2147483647
          minimum: 0
        vehicleId:
          type: integer
          maximum: 2147483647
          minimum: 0
        includesOtherTrip:
          type: boolean
          default: false
      required:
      - driverId
      - vehicleId
    TripTrace:
      type: object
      properties:
        tripId:
          type: integer
        serviceDate:
          type: string
          format: date
        shape:
          type: string
          readOnly: true
          description: The simplified trace, encoded.
      required:
      - serviceDate
      - shape
      - tripId
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        phone:
          type: string
          maxLength: 16
        fullName:
          type: string
          maxLength: 80
        firstName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        riderType:
          allOf:
          - $ref: '#/components/schemas/RiderType'
          nullable: true
        isProfileComplete:
          type: boolean
      required:
      - firstName
      - fullName
      - id
      - isProfileComplete
      - phone
      - riderType
      - role
    Vehicle:
      type: object
      properties:
        id:
          type: integer
        plate:
          type: string
        model:
          type: string
        colour:
          type: string
        seatCount:
          type: integer
      required:
      - colour
      - id
      - model
      - plate
      - seatCount
    VehicleInputRequest:
      type: object
      properties:
        plate:
          type: string
          minLength: 1
          maxLength: 30
        model:
          type: string
          minLength: 1
          maxLength: 80
        colour:
          type: string
          minLength: 1
          maxLength: 30
        seatCount:
          type: integer
          maximum: 50
          minimum: 1
      required:
      - colour
      - model
      - plate
      - seatCount
    VehiclePosition:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        updatedAt:
          type: string
          format: date-time
      required:
      - lat
      - lng
      - updatedAt
    VerifyCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
      - phone
    WorkAccountInputRequest:
      type: object
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 80
        phone:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - fullName
      - phone
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
