openapi: 3.0.3
info:
  title: Baari API
  version: 1.0.0
  description: |
    The record of rotating savings committees. Amounts are integers in ISO 4217 minor units. Dates
    (`YYYY-MM-DD`) are calendar dates and are never converted through a time zone. An optional
    field without a value is omitted, unless it is nullable. PATCH changes only the fields sent.

    **Errors** are `{code, message, field?}`: 400 `validation_failed`, 401 `unauthenticated`,
    403 `forbidden`, 404 `not_found`, 409 `already_handled`, 413 `payload_too_large`,
    429 `rate_limited` with `Retry-After`, and 422 with the code of the broken business rule. For a
    well-formed request the precedence is 401, 404, 403, id replay, 409, `committee_closed`, other
    422. A caller who is not an active member gets 404 for everything in a committee.

    **Idempotency.** A request's `id` is a UUID chosen by the client. Repeating it as the same user
    on the same target changes nothing and returns the current resource. The same id from another
    user or on another target is 422 `id_conflict`.

    **Actions.** A resource's `actions` lists what the caller may do with it now.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The process is serving requests. The database is not queried.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }

  /join/{code}:
    get:
      operationId: getJoinPage
      summary: Landing page of an invite link. It does not look the code up.
      security: []
      parameters: [{ $ref: '#/components/parameters/Code' }]
      responses:
        '200':
          description: A page that shows the code and opens the app.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/channels:
    get:
      operationId: getAuthChannels
      security: []
      responses:
        '200':
          description: The channels that can deliver a sign-in code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthChannels' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/code/request:
    post:
      operationId: requestSignInCode
      summary: Send a six-digit code to exactly one of email and phone.
      description: 'Errors: 503 `delivery_failed`, `channel_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/code/verify:
    post:
      operationId: verifySignInCode
      description: 'Errors: `invalid_code`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyCodeRequest' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/refresh:
    post:
      operationId: refreshSession
      responses:
        '200':
          description: A token for the same session, valid for another 180 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionToken' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/sign-out:
    post:
      operationId: signOut
      responses:
        '204': { description: The session was revoked. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me:
    get:
      operationId: getProfile
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateProfile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateProfileRequest' }
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteAccount
      summary: Erase the account and unlink its slots. The response is the profile as it was.
      description: 'Errors: `sole_admin`.'
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /committees:
    get:
      operationId: listCommittees
      summary: The caller's committees and join requests. Also evaluates overdue contributions.
      responses:
        '200':
          description: Active committees by next due date, then drafts, then closed ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommitteeList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createCommittee
      description: 'Errors: `profile_incomplete`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCommitteeRequest' }
      responses:
        '201': { $ref: '#/components/responses/CommitteeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /committees/import:
    post:
      operationId: importCommittee
      summary: Create a committee that is already running, active at currentRound.
      description: 'Errors: `profile_incomplete`, `contribution_auto_confirmed`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportCommitteeRequest' }
      responses:
        '201': { $ref: '#/components/responses/CommitteeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /committees/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getCommittee
      responses:
        '200': { $ref: '#/components/responses/CommitteeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateCommittee
      summary: Change the terms. After Start only name, graceDays and paymentInstructions change.
      description: 'Errors: `field_locked`, `slot_count_too_low`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateCommitteeRequest' }
      responses:
        '200': { $ref: '#/components/responses/CommitteeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /committees/{id}/start:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: startCommittee
      description: 'Errors: `slots_unfilled`; 409 when repeated.'
      responses:
        '200': { $ref: '#/components/responses/CommitteeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /committees/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: cancelCommittee
      description: 'Errors: `reviews_pending`; 409 when repeated.'
      responses:
        '200': { $ref: '#/components/responses/CommitteeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /committees/{id}/payout-order:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: setPayoutOrder
      description: 'Errors: `field_locked`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutOrderRequest' }
      responses:
        '200': { $ref: '#/components/responses/CommitteeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /committees/{id}/payout-order/shuffle:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: shufflePayoutOrder
      description: 'Errors: `field_locked`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShuffleRequest' }
      responses:
        '200': { $ref: '#/components/responses/CommitteeResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /committees/{id}/ledger:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getLedger
      responses:
        '200':
          description: The member-by-round register with totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ledger' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /committees/{id}/ledger.csv:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: exportLedger
      parameters:
        - name: locale
          in: query
          description: Language of headings and states. Defaults to the caller's locale.
          schema: { $ref: '#/components/schemas/Locale' }
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /invites/{code}:
    get:
      operationId: getInvitePreview
      summary: Preview the committee of an invite code or a claim code.
      description: 'Errors: 404 `code_not_found`, `already_member`, `not_accepting_members`.'
      parameters: [{ $ref: '#/components/parameters/Code' }]
      responses:
        '200':
          description: The committee's terms.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /memberships/join:
    post:
      operationId: joinCommittee
      summary: Request membership. Repeating it while pending returns the same request.
      description: 'Errors: 404 `code_not_found`, `already_member`, `not_accepting_members`, `profile_incomplete`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinRequest' }
      responses:
        '200': { $ref: '#/components/responses/MembershipResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /memberships:
    post:
      operationId: addMember
      summary: Add a name-only member.
      description: 'Errors: `not_accepting_members`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddMemberRequest' }
      responses:
        '201': { $ref: '#/components/responses/MembershipResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /memberships/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateMembership
      description: 'Errors: `field_locked`, `sole_admin`, `slot_linked`, `slot_not_linked`, `invalid_payer`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMembershipRequest' }
      responses:
        '200': { $ref: '#/components/responses/MembershipResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteMembership
      summary: Decline or withdraw a request, or remove a member from a draft.
      description: 'Errors: `field_locked`, `member_is_admin`.'
      responses:
        '204': { description: The membership was removed. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /memberships/{id}/approve:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: approveMembership
      summary: Approve a request. For a claim the response is the claimed membership.
      description: 'Errors: `not_accepting_members`; 409 when not pending.'
      responses:
        '200': { $ref: '#/components/responses/MembershipResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /memberships/{id}/claim-code:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: issueClaimCode
      summary: Issue a single-use code for a name-only slot, replacing any earlier one.
      description: 'Errors: `slot_linked`.'
      responses:
        '200':
          description: The code, valid for 14 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimCode' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /memberships/{id}/unlink:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: unlinkMembership
      summary: Detach the account from a slot, which stays as a name-only slot.
      description: 'Errors: `member_is_admin`, `slot_not_linked`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200': { $ref: '#/components/responses/MembershipResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /rounds/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getRound
      responses:
        '200': { $ref: '#/components/responses/RoundResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rounds/{id}/payout:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: recordPayout
      description: 'Errors: `round_not_ready`, `date_in_future`, `invalid_image`; 409 when paid.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutRequest' }
      responses:
        '200': { $ref: '#/components/responses/RoundResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rounds/{id}/acknowledgement:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: acknowledgePayout
      description: 'Errors: `round_not_paid`; 409 when the answer cannot change.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcknowledgementRequest' }
      responses:
        '200': { $ref: '#/components/responses/RoundResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /contributions:
    get:
      operationId: listContributions
      description: |
        Across committees, by due date. `payable`: the caller's own unpaid contributions that are
        overdue or in a round up to the current one. `collectable`: the same for other slots, where
        the caller is an admin. `reviewable`: submitted ones that the caller may review.
      parameters:
        - name: filter
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ContributionFilter' }
      responses:
        '200':
          description: The matching contributions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContributionList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /contributions/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getContribution
      responses:
        '200': { $ref: '#/components/responses/ContributionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /rounds/{id}/contributions/{membershipId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: membershipId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Uuid' }
    get:
      operationId: getRoundContribution
      summary: A contribution addressed by round and slot, as a ledger cell identifies it.
      responses:
        '200': { $ref: '#/components/responses/ContributionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /contributions/{id}/payments:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: submitPayment
      description: 'Errors: `invalid_image`, `amount_exceeds_balance`, `date_in_future`, `contribution_auto_confirmed`.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/SubmitPaymentRequest' }
      responses:
        '201': { $ref: '#/components/responses/ContributionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /contributions/{id}/review:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: reviewPayment
      description: 'Errors: 403 `self_review_forbidden`; 409 when paymentId is not the submitted payment.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewRequest' }
      responses:
        '200': { $ref: '#/components/responses/ContributionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /contributions/{id}/cash-payments:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: recordCashPayment
      description: 'Errors: 403 `self_review_forbidden`, `amount_exceeds_balance`, `date_in_future`, `contribution_auto_confirmed`, `invalid_creditor`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CashPaymentRequest' }
      responses:
        '201': { $ref: '#/components/responses/ContributionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payments/{id}/reverse:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: reversePayment
      description: 'Errors: `round_paid`; 409 when it is not confirmed or another payment is submitted.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200': { $ref: '#/components/responses/ContributionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payments/{id}/settle:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: settleDebt
      summary: Mark the debt of a covered payment as repaid.
      description: 'Errors: `invalid_creditor`; 409 when it is settled or reversed.'
      responses:
        '200': { $ref: '#/components/responses/ContributionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /proofs:
    post:
      operationId: uploadProof
      summary: Upload a payout image.
      description: 'Errors: `invalid_image`.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/UploadProofRequest' }
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proof' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /proofs/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getProof
      parameters:
        - name: size
          in: query
          schema: { type: string, enum: [thumbnail] }
      responses:
        '200':
          description: The image, upright and without EXIF data.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /reminder-rules:
    get:
      operationId: listReminderRules
      parameters: [{ $ref: '#/components/parameters/CommitteeId' }]
      responses:
        '200':
          description: The committee-wide rules and the caller's personal ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderRuleList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createReminderRule
      description: 'Errors: `limit_exceeded`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReminderRuleRequest' }
      responses:
        '200': { $ref: '#/components/responses/ReminderRuleResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /reminder-rules/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateReminderRule
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateReminderRuleRequest' }
      responses:
        '200': { $ref: '#/components/responses/ReminderRuleResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteReminderRule
      responses:
        '200': { $ref: '#/components/responses/ReminderRuleResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /reminders:
    get:
      operationId: listUpcomingReminders
      responses:
        '200':
          description: The caller's nearest 60 reminders, earliest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpcomingReminderList' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /notifications:
    get:
      operationId: listNotifications
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the given notifications as read, or all of them without ids.
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkReadRequest' }
      responses:
        '200':
          description: The number still unread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /device-tokens:
    put:
      operationId: registerDeviceToken
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceTokenRequest' }
      responses:
        '204': { description: The token belongs to this session. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /activity:
    get:
      operationId: listActivity
      parameters:
        - $ref: '#/components/parameters/CommitteeId'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /events:
    get:
      operationId: streamEvents
      description: |
        WebSocket. The client's first message is an EventSubscription, and the server sends
        ServerEvent messages. An invalid or revoked token closes the socket with code 4401.
      security: []
      responses:
        '101': { description: The connection was upgraded. }
        default: { $ref: '#/components/responses/ErrorResponse' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    Code:
      name: code
      in: path
      required: true
      description: Case, spaces and dashes are ignored.
      schema: { type: string }
    CommitteeId:
      name: committeeId
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string }

  responses:
    ErrorResponse:
      description: The request failed and changed nothing.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UserResponse:
      description: The caller's profile.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    CommitteeResponse:
      description: The committee.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CommitteeDetail' }
    MembershipResponse:
      description: The membership.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Membership' }
    RoundResponse:
      description: The round with its contributions.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/RoundDetail' }
    ContributionResponse:
      description: The contribution with its payments.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ContributionDetail' }
    ReminderRuleResponse:
      description: The rule.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ReminderRule' }

  schemas:
    Uuid: { type: string, format: uuid, x-go-type: string }
    CalendarDate: { type: string, format: date, x-go-type: string }
    Timestamp: { type: string, format: date-time }
    Amount: { type: integer, format: int64, minimum: 1, maximum: 100000000 }
    Total: { type: integer, format: int64 }
    Currency: { type: string, minLength: 3, maxLength: 3, description: ISO 4217 code. }
    DisplayName: { type: string, minLength: 1, maxLength: 60 }
    TimeOfDay: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    OffsetDays: { type: integer, minimum: -7, maximum: 7, description: Days after the due date. }
    Locale: { type: string, enum: [en, ur] }
    AuthChannel: { type: string, enum: [email, sms] }
    Role: { type: string, enum: [admin, member] }
    Frequency: { type: string, enum: [weekly, fortnightly, monthly] }
    CommitteeStatus: { type: string, enum: [draft, active, completed, cancelled] }
    MembershipStatus: { type: string, enum: [pending, active, removed] }
    PayoutStatus: { type: string, enum: [open, ready, paid] }
    Acknowledgement: { type: string, enum: [received, not_received] }
    ContributionState: { type: string, enum: [due, submitted, confirmed, rejected, overdue] }
    ContributionFilter: { type: string, enum: [payable, collectable, reviewable] }
    PaymentStatus: { type: string, enum: [submitted, confirmed, rejected, reversed] }
    PaymentMethod: { type: string, enum: [cash, bank, wallet] }
    ReminderScope: { type: string, enum: [committee, personal] }
    CommitteeAction: { type: string, enum: [edit, invite, add_member, reorder, start, cancel] }
    MembershipAction:
      type: string
      enum:
        - approve
        - remove
        - edit
        - promote
        - demote
        - set_payout_round
        - set_payer
        - issue_claim_code
        - unlink
        - record_payout
    RoundAction: { type: string, enum: [record_payout, acknowledge] }
    ContributionAction: { type: string, enum: [submit, review, record_cash] }
    PaymentAction: { type: string, enum: [reverse, settle] }

    ErrorCode:
      type: string
      enum:
        - validation_failed
        - unauthenticated
        - forbidden
        - not_found
        - already_handled
        - payload_too_large
        - rate_limited
        - internal_error
        - storage_failed
        - delivery_failed
        - channel_unavailable
        - invalid_code
        - profile_incomplete
        - id_conflict
        - code_not_found
        - already_member
        - not_accepting_members
        - sole_admin
        - member_is_admin
        - slot_linked
        - slot_not_linked
        - invalid_payer
        - invalid_creditor
        - field_locked
        - slots_unfilled
        - slot_count_too_low
        - reviews_pending
        - committee_closed
        - round_not_ready
        - round_not_paid
        - round_paid
        - self_review_forbidden
        - contribution_auto_confirmed
        - amount_exceeds_balance
        - date_in_future
        - invalid_image
        - limit_exceeded
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For programmers. Clients translate code. }
        field: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    AuthChannels:
      type: object
      required: [channels]
      properties:
        channels: { type: array, items: { $ref: '#/components/schemas/AuthChannel' } }
    SignInCodeRequest:
      type: object
      properties:
        email: { type: string }
        phone: { type: string, description: Any common notation. The default region is PK. }
        locale: { $ref: '#/components/schemas/Locale' }
    VerifyCodeRequest:
      type: object
      required: [code]
      properties:
        email: { type: string }
        phone: { type: string }
        code: { type: string }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, address, displayName, locale, timeZone, notificationsEnabled, createdAt]
      properties:
        id: { type: string }
        address: { type: string, description: The e-mail or phone number that signs in. }
        displayName: { type: string, description: Empty before the profile step. }
        phone: { type: string, description: Contact data. It never signs anyone in. }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { type: string }
        notificationsEnabled: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    UpdateProfileRequest:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        phone: { type: string, nullable: true, description: Null or empty clears it. }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { type: string, description: IANA name. }
        notificationsEnabled: { type: boolean }

    CreateCommitteeRequest:
      type: object
      required:
        [
          id,
          name,
          currency,
          contributionMinor,
          frequency,
          startDate,
          graceDays,
          slotCount,
          timeZone,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, minLength: 3, maxLength: 60 }
        currency: { $ref: '#/components/schemas/Currency' }
        contributionMinor: { $ref: '#/components/schemas/Amount' }
        frequency: { $ref: '#/components/schemas/Frequency' }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        graceDays: { type: integer, minimum: 0, maximum: 14 }
        slotCount: { type: integer, minimum: 2, maximum: 50 }
        timeZone: { type: string, description: IANA name. }
        autoConfirmRecipient: { type: boolean, description: True when omitted. }
        paymentInstructions: { type: string, maxLength: 300 }
    ImportCommitteeRequest:
      allOf:
        - $ref: '#/components/schemas/CreateCommitteeRequest'
        - type: object
          required: [currentRound, members]
          properties:
            currentRound: { type: integer, minimum: 1, maximum: 50 }
            members:
              type: array
              description: All slots in payout order. Exactly one has isSelf.
              items: { $ref: '#/components/schemas/ImportedMember' }
            unpaidContributions:
              type: array
              items: { $ref: '#/components/schemas/UnpaidContribution' }
    ImportedMember:
      type: object
      required: [displayName]
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        isSelf: { type: boolean }
        isPaidBySelf:
          type: boolean
          description: The caller becomes this name-only slot's payer. Not together with isSelf.
    UnpaidContribution:
      type: object
      required: [payoutRound, roundNumber]
      properties:
        payoutRound: { type: integer, description: Identifies the slot that owes. }
        roundNumber: { type: integer, description: A round before currentRound. }
    UpdateCommitteeRequest:
      type: object
      properties:
        name: { type: string, minLength: 3, maxLength: 60 }
        currency: { $ref: '#/components/schemas/Currency' }
        contributionMinor: { $ref: '#/components/schemas/Amount' }
        frequency: { $ref: '#/components/schemas/Frequency' }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        graceDays: { type: integer, minimum: 0, maximum: 14 }
        slotCount: { type: integer, minimum: 2, maximum: 50 }
        timeZone: { type: string, description: IANA name. }
        autoConfirmRecipient: { type: boolean }
        paymentInstructions: { type: string, maxLength: 300 }
    PayoutOrderRequest:
      type: object
      required: [membershipIds]
      properties:
        membershipIds:
          type: array
          description: Every active membership once. They get payout rounds 1, 2, and so on.
          items: { $ref: '#/components/schemas/Uuid' }
    ShuffleRequest:
      type: object
      required: [pinnedMembershipIds]
      properties:
        pinnedMembershipIds: { type: array, items: { $ref: '#/components/schemas/Uuid' } }

    CommitteeList:
      type: object
      required: [items, pendingRequests]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CommitteeSummary' } }
        pendingRequests: { type: array, items: { $ref: '#/components/schemas/PendingRequest' } }
    CommitteeBase:
      type: object
      required:
        [id, name, status, role, currency, contributionMinor, potMinor, currentRound, slotCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        status: { $ref: '#/components/schemas/CommitteeStatus' }
        role: { $ref: '#/components/schemas/Role' }
        currency: { $ref: '#/components/schemas/Currency' }
        contributionMinor: { $ref: '#/components/schemas/Amount' }
        potMinor: { $ref: '#/components/schemas/Total' }
        currentRound: { type: integer, description: 0 before Start. }
        slotCount: { type: integer }
        nextDueDate: { $ref: '#/components/schemas/CalendarDate' }
    CommitteeSummary:
      description: |
        nextDueDate is the current round's due date while the committee is active. contributionState
        is the most urgent state of the caller's own slots in the current round. balanceMinor is the
        sum of the caller's payable contributions, arrears included. readyRoundId is the round
        whose payout the caller may record now.
      allOf:
        - $ref: '#/components/schemas/CommitteeBase'
        - type: object
          required: [balanceMinor, pendingReviewCount, pendingRequestCount, ownPayoutRounds]
          properties:
            contributionState: { $ref: '#/components/schemas/ContributionState' }
            balanceMinor: { $ref: '#/components/schemas/Total' }
            pendingReviewCount: { type: integer, description: Proofs that the caller may review. }
            pendingRequestCount: { type: integer, description: Join requests. 0 for a member. }
            ownPayoutRounds: { type: array, items: { type: integer } }
            nextPayoutDate: { $ref: '#/components/schemas/CalendarDate' }
            readyRoundId: { $ref: '#/components/schemas/Uuid' }
    CommitteeDetail:
      allOf:
        - $ref: '#/components/schemas/CommitteeBase'
        - type: object
          required:
            - frequency
            - startDate
            - graceDays
            - timeZone
            - autoConfirmRecipient
            - paymentInstructions
            - onboarded
            - createdBy
            - createdAt
            - actions
            - memberships
            - rounds
          properties:
            frequency: { $ref: '#/components/schemas/Frequency' }
            startDate: { $ref: '#/components/schemas/CalendarDate' }
            graceDays: { type: integer }
            timeZone: { type: string }
            autoConfirmRecipient: { type: boolean }
            paymentInstructions: { type: string }
            onboarded: { type: boolean }
            inviteCode: { type: string, description: Admins only. }
            createdBy: { type: string }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            actions:
              type: array
              description: A draft lists start for an admin also while slots are unfilled.
              items: { $ref: '#/components/schemas/CommitteeAction' }
            memberships:
              type: array
              description: Active ones by slot number, then, for admins, pending ones.
              items: { $ref: '#/components/schemas/Membership' }
            rounds: { type: array, items: { $ref: '#/components/schemas/Round' } }

    InvitePreview:
      type: object
      required: [name, currency, contributionMinor, frequency, adminName]
      properties:
        name: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        contributionMinor: { $ref: '#/components/schemas/Amount' }
        frequency: { $ref: '#/components/schemas/Frequency' }
        adminName: { type: string }
        slotName: { type: string, description: The slot's name when the code is a claim code. }
    PendingRequest:
      description: The caller's own join request. id is the pending membership's.
      allOf:
        - $ref: '#/components/schemas/InvitePreview'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
    JoinRequest:
      type: object
      required: [code]
      properties:
        code: { type: string }
    AddMemberRequest:
      type: object
      required: [id, committeeId, displayName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        contactPhone: { type: string }
    UpdateMembershipRequest:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        contactPhone: { type: string, nullable: true, description: Null or empty clears it. }
        role: { $ref: '#/components/schemas/Role' }
        payoutRound: { type: integer, description: Swaps with the round's holder. Draft only. }
        payerMembershipId: { type: string, nullable: true, description: Null or empty clears it. }
    ReasonRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 300 }
    ClaimCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    Membership:
      type: object
      required:
        [
          id,
          committeeId,
          displayName,
          role,
          status,
          joinedAt,
          paidCount,
          overdueCount,
          isOwn,
          actions,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        userId: { type: string, nullable: true, description: Null for a name-only member. }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        slotNumber: { type: integer }
        payoutRound: { type: integer }
        joinedAt: { $ref: '#/components/schemas/Timestamp' }
        paidCount: { type: integer }
        overdueCount: { type: integer }
        payerMembershipId: { $ref: '#/components/schemas/Uuid' }
        claimedMembershipId: { $ref: '#/components/schemas/Uuid' }
        claimCode: { $ref: '#/components/schemas/ClaimCode' }
        contactPhone: { type: string }
        isOwn: { type: boolean, description: The caller holds the slot or is its payer. }
        actions: { type: array, items: { $ref: '#/components/schemas/MembershipAction' } }
      description: |
        claimedMembershipId is the slot that a pending request claims. Only admins get contactPhone
        and the slot's valid claimCode.

    Round:
      type: object
      description: handoverMinor is the pot less the recipient's auto-confirmed share.
      required:
        - id
        - committeeId
        - number
        - dueDate
        - recipientMembershipId
        - recipientName
        - payoutStatus
        - onboarded
        - collectedMinor
        - handoverMinor
        - confirmedCount
        - submittedCount
        - overdueCount
        - pendingReviewCount
        - actions
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        number: { type: integer }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        recipientMembershipId: { $ref: '#/components/schemas/Uuid' }
        recipientName: { type: string }
        payoutStatus: { $ref: '#/components/schemas/PayoutStatus' }
        onboarded: { type: boolean }
        paidOutAt: { $ref: '#/components/schemas/CalendarDate' }
        payoutProofId: { $ref: '#/components/schemas/Uuid' }
        acknowledgement: { $ref: '#/components/schemas/Acknowledgement' }
        acknowledgedByName: { type: string }
        collectedMinor: { $ref: '#/components/schemas/Total' }
        handoverMinor: { $ref: '#/components/schemas/Total' }
        confirmedCount: { type: integer }
        submittedCount: { type: integer }
        overdueCount: { type: integer }
        pendingReviewCount: { type: integer, description: Proofs that the caller may review. }
        actions: { type: array, items: { $ref: '#/components/schemas/RoundAction' } }
    RoundDetail:
      allOf:
        - $ref: '#/components/schemas/Round'
        - type: object
          required: [contributions]
          properties:
            contributions:
              type: array
              description: By slot number.
              items: { $ref: '#/components/schemas/Contribution' }
    PayoutRequest:
      type: object
      required: [paidOutAt]
      properties:
        paidOutAt: { $ref: '#/components/schemas/CalendarDate' }
        proofId: { $ref: '#/components/schemas/Uuid' }
    AcknowledgementRequest:
      type: object
      required: [received]
      properties:
        received: { type: boolean }

    Contribution:
      type: object
      required:
        - id
        - roundId
        - membershipId
        - memberName
        - amountMinor
        - paidMinor
        - state
        - autoConfirmed
        - isOwn
        - actions
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        roundId: { $ref: '#/components/schemas/Uuid' }
        membershipId: { $ref: '#/components/schemas/Uuid' }
        memberName: { type: string }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        paidMinor: { $ref: '#/components/schemas/Total' }
        state: { $ref: '#/components/schemas/ContributionState' }
        autoConfirmed:
          type: boolean
          description: The recipient's share, which is confirmed when the round becomes current.
        isOwn: { type: boolean, description: The caller holds the slot or is its payer. }
        latestPayment: { $ref: '#/components/schemas/Payment' }
        actions: { type: array, items: { $ref: '#/components/schemas/ContributionAction' } }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    ContributionSummary:
      description: A contribution with the context to show it outside its round.
      allOf:
        - $ref: '#/components/schemas/Contribution'
        - type: object
          required:
            [committeeId, committeeName, currency, paymentInstructions, roundNumber, dueDate]
          properties:
            committeeId: { $ref: '#/components/schemas/Uuid' }
            committeeName: { type: string }
            currency: { $ref: '#/components/schemas/Currency' }
            paymentInstructions: { type: string }
            roundNumber: { type: integer }
            dueDate: { $ref: '#/components/schemas/CalendarDate' }
    ContributionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ContributionSummary' } }
    ContributionDetail:
      description: duplicate is the payment that latestPayment.duplicateOfPaymentId names.
      allOf:
        - $ref: '#/components/schemas/ContributionSummary'
        - type: object
          required: [payments]
          properties:
            payments:
              type: array
              description: Oldest first.
              items: { $ref: '#/components/schemas/Payment' }
            duplicate: { $ref: '#/components/schemas/DuplicatePayment' }
    DuplicatePayment:
      type: object
      required: [payment, memberName, roundNumber, sameImage]
      properties:
        payment: { $ref: '#/components/schemas/Payment' }
        memberName: { type: string }
        roundNumber: { type: integer }
        sameImage: { type: boolean, description: False when only the reference matches. }
    Payment:
      type: object
      required:
        [
          id,
          status,
          amountMinor,
          paidDate,
          method,
          recordedByAdmin,
          selfConfirmed,
          actions,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        paidDate: { $ref: '#/components/schemas/CalendarDate' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        reference: { type: string }
        proofId: { $ref: '#/components/schemas/Uuid' }
        rejectReason: { type: string, description: The reason for a rejection or a reversal. }
        reviewedBy: { type: string, description: The user who reviewed or recorded it. }
        reviewedByName: { type: string }
        reversedByName: { type: string }
        recordedByAdmin: { type: boolean, description: Cash recorded without a proof. }
        selfConfirmed: { type: boolean }
        duplicateOfPaymentId: { $ref: '#/components/schemas/Uuid' }
        creditorMembershipId: { $ref: '#/components/schemas/Uuid' }
        creditorName: { type: string }
        settledAt: { $ref: '#/components/schemas/Timestamp' }
        actions: { type: array, items: { $ref: '#/components/schemas/PaymentAction' } }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    SubmitPaymentRequest:
      type: object
      required: [id, amountMinor, paidDate, method, image]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        paidDate: { $ref: '#/components/schemas/CalendarDate' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        reference: { type: string, maxLength: 60 }
        image: { type: string, format: binary, description: 'JPEG or PNG, 5 MiB, 25 megapixels.' }
    ReviewRequest:
      type: object
      required: [paymentId, decision]
      properties:
        paymentId: { $ref: '#/components/schemas/Uuid' }
        decision: { type: string, enum: [confirm, reject] }
        reason: { type: string, maxLength: 300, description: Required to reject. }
    CashPaymentRequest:
      type: object
      required: [id, amountMinor, paidDate]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        paidDate: { $ref: '#/components/schemas/CalendarDate' }
        creditorMembershipId: { $ref: '#/components/schemas/Uuid' }
    UploadProofRequest:
      type: object
      required: [committeeId, image]
      properties:
        committeeId: { $ref: '#/components/schemas/Uuid' }
        image: { type: string, format: binary }
    Proof:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }

    Ledger:
      type: object
      description: |
        collectedMinor sums paidMinor of all contributions, paidOutMinor that of paid rounds, and
        cashBalanceMinor the confirmed payments of unpaid rounds.
      required: [collectedMinor, paidOutMinor, cashBalanceMinor, rows, debts]
      properties:
        collectedMinor: { $ref: '#/components/schemas/Total' }
        paidOutMinor: { $ref: '#/components/schemas/Total' }
        cashBalanceMinor: { $ref: '#/components/schemas/Total' }
        rows:
          type: array
          description: In payout order.
          items: { $ref: '#/components/schemas/LedgerRow' }
        debts:
          type: array
          description: Unsettled covers.
          items: { $ref: '#/components/schemas/Debt' }
    LedgerRow:
      type: object
      description: |
        remainingMinor is what the slot has still to pay over all rounds, 0 once cancelled. netMinor
        is paidMinor less receivedMinor: after a cancellation, what the slot is owed (positive) or
        owes (negative).
      required:
        [
          membershipId,
          paidMinor,
          receivedMinor,
          remainingMinor,
          netMinor,
          contributionStates,
          partPayments,
        ]
      properties:
        membershipId: { $ref: '#/components/schemas/Uuid' }
        paidMinor: { $ref: '#/components/schemas/Total' }
        receivedMinor: { $ref: '#/components/schemas/Total' }
        remainingMinor: { $ref: '#/components/schemas/Total' }
        netMinor: { $ref: '#/components/schemas/Total' }
        contributionStates:
          type: array
          description: By round number.
          items: { $ref: '#/components/schemas/ContributionState' }
        partPayments: { type: array, items: { $ref: '#/components/schemas/PartPayment' } }
    PartPayment:
      type: object
      description: An unconfirmed contribution with paidMinor above 0.
      required: [roundNumber, paidMinor]
      properties:
        roundNumber: { type: integer }
        paidMinor: { $ref: '#/components/schemas/Total' }
    Debt:
      type: object
      required:
        [paymentId, debtorMembershipId, creditorMembershipId, amountMinor, roundNumber, actions]
      properties:
        paymentId: { $ref: '#/components/schemas/Uuid' }
        debtorMembershipId: { $ref: '#/components/schemas/Uuid' }
        creditorMembershipId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        roundNumber: { type: integer }
        actions: { type: array, items: { $ref: '#/components/schemas/PaymentAction' } }

    ReminderRule:
      type: object
      required: [id, committeeId, scope, offsetDays, timeOfDay, enabled]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        scope: { $ref: '#/components/schemas/ReminderScope' }
        ownerUserId: { type: string, nullable: true, description: Null for a committee-wide rule. }
        offsetDays: { $ref: '#/components/schemas/OffsetDays' }
        timeOfDay: { $ref: '#/components/schemas/TimeOfDay' }
        enabled: { type: boolean }
    ReminderRuleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReminderRule' } }
    CreateReminderRuleRequest:
      type: object
      required: [id, committeeId, scope, offsetDays, timeOfDay]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        scope: { $ref: '#/components/schemas/ReminderScope' }
        offsetDays: { $ref: '#/components/schemas/OffsetDays' }
        timeOfDay: { $ref: '#/components/schemas/TimeOfDay' }
        enabled: { type: boolean, description: True when omitted. }
    UpdateReminderRuleRequest:
      type: object
      properties:
        offsetDays: { $ref: '#/components/schemas/OffsetDays' }
        timeOfDay: { $ref: '#/components/schemas/TimeOfDay' }
        enabled: { type: boolean }
    UpcomingReminder:
      type: object
      description: id equals the id of the notification that the server stores when it is sent.
      required: [id, scheduledAt, kind, committeeId, payload]
      properties:
        id: { type: string }
        scheduledAt: { $ref: '#/components/schemas/Timestamp' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        payload: { $ref: '#/components/schemas/EventPayload' }
    UpcomingReminderList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UpcomingReminder' } }

    EventPayload:
      type: object
      description: |
        The values for the text of an activity entry or a notification, as they were at that time.

        | Kinds | Fields |
        | --- | --- |
        | all | committeeName, currency; actorName and actorMembershipId unless it is a reminder |
        | about a member or a join request | membershipId, memberName |
        | member_renamed, slot_claimed; join_requested for a claim | also previousName |
        | slot_unlinked | also reason |
        | role_changed | also role |
        | payer_changed | also payerName, absent when the payer was cleared |
        | committee_updated, terms_changed | changedFields |
        | committee_imported | roundNumber |
        | committee_started | dueDate, amountMinor |
        | payout_order_changed, payout_order_shuffled | order, pinnedNames |
        | about a payment | roundId, roundNumber, contributionId, membershipId, memberName, amountMinor; reason, selfConfirmed and creditorName where they apply |
        | round_ready, payout_recorded, payout_acknowledged | roundId, roundNumber, membershipId and memberName of the recipient, amountMinor (the pot), received |
        | payment_reminder, payment_overdue | roundId, roundNumber, dueDate, contributionIds, amountMinor (their balance) |
      required: [committeeName, currency]
      properties:
        committeeName: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        actorName: { type: string }
        actorMembershipId: { $ref: '#/components/schemas/Uuid' }
        membershipId: { $ref: '#/components/schemas/Uuid' }
        memberName: { type: string }
        previousName: { type: string }
        payerName: { type: string }
        creditorName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        reason: { type: string }
        changedFields:
          type: array
          description: Property names of UpdateCommitteeRequest.
          items: { type: string }
        order: { type: array, description: Names by payout round., items: { type: string } }
        pinnedNames: { type: array, items: { type: string } }
        roundId: { $ref: '#/components/schemas/Uuid' }
        roundNumber: { type: integer }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        contributionId: { $ref: '#/components/schemas/Uuid' }
        contributionIds: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        amountMinor: { $ref: '#/components/schemas/Total' }
        selfConfirmed: { type: boolean }
        received: { type: boolean }
    ActivityKind:
      type: string
      enum:
        - committee_created
        - committee_imported
        - committee_updated
        - committee_started
        - committee_completed
        - committee_cancelled
        - member_joined
        - member_added
        - member_removed
        - member_renamed
        - slot_claimed
        - slot_unlinked
        - account_deleted
        - role_changed
        - payer_changed
        - payout_order_changed
        - payout_order_shuffled
        - payment_submitted
        - payment_confirmed
        - payment_rejected
        - payment_reversed
        - cash_recorded
        - payment_covered
        - debt_settled
        - payout_recorded
        - payout_acknowledged
    ActivityEntry:
      type: object
      required: [id, committeeId, actorUserId, kind, payload, at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        actorUserId: { type: string }
        kind: { $ref: '#/components/schemas/ActivityKind' }
        payload: { $ref: '#/components/schemas/EventPayload' }
        at: { $ref: '#/components/schemas/Timestamp' }
    ActivityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ActivityEntry' } }
        nextCursor: { type: string }
    NotificationKind:
      type: string
      enum:
        - payment_reminder
        - payment_overdue
        - join_requested
        - join_approved
        - join_declined
        - member_removed
        - slot_unlinked
        - role_changed
        - payer_changed
        - committee_started
        - committee_completed
        - committee_cancelled
        - terms_changed
        - payment_instructions_changed
        - payment_submitted
        - payment_confirmed
        - payment_rejected
        - payment_reversed
        - cash_recorded
        - payment_covered
        - debt_settled
        - round_ready
        - payout_recorded
        - payout_acknowledged
    Notification:
      type: object
      required: [id, kind, committeeId, payload, createdAt]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        payload: { $ref: '#/components/schemas/EventPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        readAt: { type: string, format: date-time, nullable: true, description: Null while unread. }
    NotificationList:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        unreadCount: { type: integer }
        nextCursor: { type: string }
    MarkReadRequest:
      type: object
      properties:
        ids: { type: array, items: { type: string } }
    UnreadCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    DeviceTokenRequest:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, maxLength: 200, description: Identifies the installation. }
        platform: { type: string, enum: [ios, android] }

    EventSubscription:
      type: object
      required: [token]
      properties:
        token: { type: string, description: The session token. }
        deviceToken: { type: string, description: Receive this installation's pushes. }
    ServerEvent:
      type: object
      description: committee_changed has committeeId. push has payload.
      required: [type]
      properties:
        type: { type: string, enum: [ready, committee_changed, push] }
        committeeId: { $ref: '#/components/schemas/Uuid' }
        payload: { $ref: '#/components/schemas/Notification' }
