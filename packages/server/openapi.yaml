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
components:
  schemas:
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
      - body_too_large
      - code_expired
      - code_incorrect
      - code_resend_too_soon
      - code_send_limit
      - field_invalid
      - field_required
      - field_too_long
      - malformed_request
      - method_not_allowed
      - not_authenticated
      - not_found
      - permission_denied
      - phone_invalid
      - phone_not_iraqi
      - phone_not_mobile
      - profile_incomplete
      - server_error
      - service_unavailable
      - sign_in_locked
      - sms_unavailable
      type: string
    HeartbeatMessage:
      type: object
      description: Sent every 20 seconds.
      properties:
        type:
          $ref: '#/components/schemas/HeartbeatMessageType'
      required:
      - type
    HeartbeatMessageType:
      enum:
      - heartbeat
      type: string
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
      - announcement
      - support_reply
      - support_message
      - emergency_raised
      - emergency_acknowledged
      - refund_required
      type: string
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
    SocketMessage:
      oneOf:
      - $ref: '#/components/schemas/ChangedMessage'
      - $ref: '#/components/schemas/HeartbeatMessage'
      - $ref: '#/components/schemas/NotificationMessage'
      - $ref: '#/components/schemas/ReadyMessage'
      discriminator:
        propertyName: type
        mapping:
          changed: '#/components/schemas/ChangedMessage'
          heartbeat: '#/components/schemas/HeartbeatMessage'
          notification: '#/components/schemas/NotificationMessage'
          ready: '#/components/schemas/ReadyMessage'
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
          description: The first word of `full_name`, or the first two for a compound
            name with "عبد".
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
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
