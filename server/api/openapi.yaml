openapi: 3.0.3
info:
  title: Pentad API
  version: 1.0.0
  description: |
    Continuing-education records, the course catalog and accreditation support.

    A change feed returns live and deleted rows in `updatedAt` order. Pass `nextUpdatedSince` back unchanged until
    `hasMore` is false. A PUT upserts all of its items or none. An optional field that is absent is the same as its
    empty value.

    Statuses: 400 malformed request, 401 no valid token, 403 wrong role, 404 unknown or another user's record,
    409 broken rule, 410 deleted record, 413 body over its limit, 422 invalid field, 429 rate limit,
    503 dependency unavailable.

    The server enforces two extensions of an operation: `x-roles` lists the roles that may call it (by default, all),
    and `x-max-body-bytes` limits its body (by default, to 1 MB). UUIDs are lowercase. No text may contain U+0000.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running.
      security: []
      responses:
        '204':
          description: Running.
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether the database is reachable.
      security: []
      responses:
        '204':
          description: Ready.
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestCode
      x-max-body-bytes: 4096
      summary: Email a six-digit sign-in code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204':
          description: The code was sent.
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      x-max-body-bytes: 4096
      summary: Exchange a sign-in code for a token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: A new auth session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerifyResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshToken
      summary: Issue a newer token for the same auth session.
      responses:
        '200':
          description: The new token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefreshResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the token's auth session.
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      summary: Get the signed-in user.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putAccount
      x-roles: [specialist, hr]
      summary: Change the role.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: End access now and queue erasure of the user's records.
      responses:
        '202':
          description: Erasure is queued.
        default: { $ref: '#/components/responses/Error' }
  /specialties:
    get:
      operationId: listSpecialties
      summary: List all specialties.
      responses:
        '200':
          description: The specialties.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpecialtyList' }
        default: { $ref: '#/components/responses/Error' }
  /courses:
    get:
      operationId: listCourses
      summary: Read the change feed of courses, archived ones included.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A feed page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoursePage' }
        default: { $ref: '#/components/responses/Error' }
  /people:
    get:
      operationId: listPeople
      x-roles: [specialist, hr]
      summary: Read the change feed of people.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A feed page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonPage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putPeople
      x-roles: [specialist, hr]
      summary: Create or update people.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PersonUpsert' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /people/{id}:
    delete:
      operationId: deletePerson
      x-roles: [specialist, hr]
      summary: Delete a person and their records. An unknown id succeeds.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /credits:
    get:
      operationId: listCredits
      x-roles: [specialist, hr]
      summary: Read the change feed of credit entries.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A feed page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreditEntryPage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putCredits
      x-roles: [specialist, hr]
      summary: Create or update credit entries.
      description: >-
        A credit of over 50 points is sent whole, as parts whose `splitGroupId` is the id of the first. The later parts
        always take the first part's kind, date, certificate, provider and document number. An update of `title`,
        `points` or `splitGroupId` changes all three and replaces the stored later parts with those sent. Any other
        update keeps the stored ones.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreditEntryUpsert' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /credits/{id}:
    delete:
      operationId: deleteCreditEntry
      x-roles: [specialist, hr]
      summary: Delete one of the credit entries, with its later parts. An unknown id succeeds.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /plan:
    get:
      operationId: listPlanItems
      x-roles: [specialist, hr]
      summary: Read the change feed of plan items.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A feed page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanItemPage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putPlanItems
      x-roles: [specialist, hr]
      summary: Create or update plan items.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlanItemUpsert' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /plan/{id}:
    delete:
      operationId: deletePlanItem
      x-roles: [specialist, hr]
      summary: Delete one of the plan items. An unknown id succeeds.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /reminders:
    get:
      operationId: listReminders
      x-roles: [specialist, hr]
      summary: Read the change feed of reminders.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A feed page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderPage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putReminders
      x-roles: [specialist, hr]
      summary: Create or update reminders.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderUpsert' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /reminders/{id}:
    delete:
      operationId: deleteReminder
      x-roles: [specialist, hr]
      summary: Delete one of the reminders. An unknown id succeeds.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /education:
    get:
      operationId: listEducationRecords
      x-roles: [specialist, hr]
      summary: Read the change feed of education records.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A feed page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EducationRecordPage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putEducationRecords
      x-roles: [specialist, hr]
      summary: Create or update education records.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EducationRecordUpsert' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /education/{id}:
    delete:
      operationId: deleteEducationRecord
      x-roles: [specialist, hr]
      summary: Delete one of the education records. An unknown id succeeds.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /support/articles:
    get:
      operationId: listArticles
      summary: Read the change feed of articles.
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A feed page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ArticlePage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putArticles
      x-roles: [consultant]
      summary: Create or update articles. Consultants only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ArticleUpsert' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /support/articles/{id}:
    delete:
      operationId: deleteArticle
      x-roles: [consultant]
      summary: Delete one of the articles. Consultants only. An unknown id succeeds.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /threads:
    get:
      operationId: listThreads
      summary: List the user's threads, or the inbox for a consultant.
      responses:
        '200':
          description: The threads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadList' }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/messages:
    get:
      operationId: listMessages
      summary: List a thread's messages, oldest first.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: postMessage
      summary: Add a message. A user's message creates its thread if absent.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMessage' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/resolve:
    post:
      operationId: resolveThread
      x-roles: [consultant]
      summary: Mark a thread resolved. Consultants only.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResolveRequest' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /files/{id}:
    put:
      operationId: putFile
      x-roles: [specialist, hr]
      x-max-body-bytes: 10551296 # 10 MB, and 64 KB for the multipart framing
      summary: Upload the JPEG (under 1 MB, at most 1600 px) or PDF (at most 10 MB) that a record refers to.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getFile
      x-roles: [specialist, hr]
      summary: Download one of the user's files.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The file.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /imports/people:
    post:
      operationId: parsePeopleImport
      x-roles: [hr]
      x-max-body-bytes: 5308416 # 5 MB, and 64 KB for the multipart framing
      summary: Parse a staff spreadsheet of at most 5 MB. Stores nothing. HR only.
      parameters:
        - $ref: '#/components/parameters/DateOrderParameter'
        - $ref: '#/components/parameters/Encoding'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '200':
          description: The valid rows and the errors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PeopleImport' }
        default: { $ref: '#/components/responses/Error' }
  /imports/credits:
    post:
      operationId: parseCreditsImport
      x-roles: [hr]
      x-max-body-bytes: 5308416 # 5 MB, and 64 KB for the multipart framing
      summary: Parse a credit spreadsheet of at most 5 MB. Stores nothing. HR only.
      parameters:
        - $ref: '#/components/parameters/DateOrderParameter'
        - $ref: '#/components/parameters/Encoding'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '200':
          description: The valid rows and the errors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreditsImport' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/UUID' }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key changes nothing and gets the first request's outcome.
      schema: { $ref: '#/components/schemas/UUID' }
    UpdatedSince:
      name: updatedSince
      in: query
      description: The `nextUpdatedSince` of the previous page. Omit it to read from the start.
      schema: { type: string, format: date-time }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 1000 }
    DateOrderParameter:
      name: dateOrder
      in: query
      description: The order of day and month in dates with slashes, when the file does not show it.
      schema: { $ref: '#/components/schemas/DateOrder' }
    Encoding:
      name: encoding
      in: query
      description: The encoding of a text file without a byte order mark. The default is UTF-8.
      schema: { $ref: '#/components/schemas/TextEncoding' }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    UUID:
      type: string
      format: uuid
      x-go-type: string
    Date:
      description: A calendar date from 1900 to 2099.
      type: string
      format: date
      pattern: '^(19|20)'
      x-go-type: string
    Timestamp:
      description: Set by the server, and ignored in a request.
      type: string
      format: date-time
    Title:
      type: string
      minLength: 1
      maxLength: 500
    FileURI:
      type: string
      nullable: true
      pattern: '^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Email:
      type: string
      maxLength: 254
    YearlyTarget: { type: integer, minimum: 1, maximum: 1000 }
    CycleTarget: { type: integer, minimum: 1, maximum: 5000 }
    ProgramTarget: { type: integer, minimum: 0, maximum: 5000 }
    Role: { type: string, enum: [specialist, hr, consultant] }
    Language: { type: string, enum: [en, ru] }
    EducationLevel: { type: string, enum: [secondary, higher] }
    CourseKind: { type: string, enum: [program, event] }
    CourseFormat: { type: string, enum: [online, inPerson, mixed] }
    CourseStatus: { type: string, enum: [active, archived] }
    PlanItemStatus: { type: string, enum: [planned, inProgress, done, dropped] }
    ReminderType: { type: string, enum: [points, break, periodicStudy, upcomingCourse] }
    EducationKind: { type: string, enum: [diploma, certification, retraining] }
    ArticleTopic: { type: string, enum: [requirements, procedure, types, orders] }
    ThreadTopic: { type: string, enum: [requirements, procedure, types, orders, other] }
    ThreadStatus: { type: string, enum: [open, answered, resolved] }
    AuthorRole: { type: string, enum: [user, consultant] }
    DateOrder: { type: string, enum: [dmy, mdy] }
    TextEncoding: { type: string, enum: [utf-8, windows-1251, windows-1252] }
    ErrorCode:
      type: string
      enum: [invalid_request, invalid_field, invalid_code, email_locked, code_rate_limited, rate_limited, mail_unavailable, unauthorized, account_deleted, forbidden, not_found, record_deleted, already_recorded, person_limit_reached, record_limit_reached, role_change_blocked, newer_message_exists, payload_too_large, invalid_file, file_quota_reached, unavailable, internal]
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields:
          description: The reason for each invalid field, by a path such as `items.0.points`.
          type: object
          additionalProperties: { type: string }
        retryAfterSeconds: { type: integer }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, maxLength: 16 }
        language: { $ref: '#/components/schemas/Language' }
    VerifyResult:
      type: object
      required: [token, isNew, userId]
      properties:
        token: { type: string }
        isNew: { type: boolean }
        userId: { $ref: '#/components/schemas/UUID' }
    RefreshResult:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Account:
      type: object
      required: [id, email, role, isNew, createdAt]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        isNew:
          description: True until the first person is saved. Always false for a consultant.
          type: boolean
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    AccountUpdate:
      type: object
      required: [role]
      properties:
        role: { type: string, x-go-type: string, enum: [specialist, hr] }
    Specialty:
      type: object
      required: [id, name, nameRu, educationLevel]
      properties:
        id: { type: string }
        name: { type: string }
        nameRu: { type: string }
        educationLevel: { $ref: '#/components/schemas/EducationLevel' }
        yearlyTarget: { $ref: '#/components/schemas/YearlyTarget' }
        cycleTarget: { $ref: '#/components/schemas/CycleTarget' }
    SpecialtyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
    Course:
      type: object
      required: [id, code, title, description, specialtyIds, kind, format, points, startDate, endDate, provider, status, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        code: { type: string, maxLength: 100 }
        title: { $ref: '#/components/schemas/Title' }
        description: { type: string, maxLength: 20000 }
        specialtyIds: { type: array, items: { type: string } }
        kind: { $ref: '#/components/schemas/CourseKind' }
        format: { $ref: '#/components/schemas/CourseFormat' }
        points: { type: integer, minimum: 1, maximum: 2000 }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        provider: { type: string, maxLength: 500 }
        city: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        priceText: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        registrationUrl: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
        status: { $ref: '#/components/schemas/CourseStatus' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    CoursePage:
      type: object
      required: [items, deletedIds, nextUpdatedSince, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Course' } }
        deletedIds: { type: array, items: { $ref: '#/components/schemas/UUID' } }
        nextUpdatedSince: { type: string }
        hasMore: { type: boolean }
        totalCount:
          description: The number of courses in the catalog. Sent only when `updatedSince` is omitted.
          type: integer
    PreviousCycle:
      type: object
      required: [startDate, endDate, yearlyTarget, cycleTarget]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        yearlyTarget: { $ref: '#/components/schemas/YearlyTarget' }
        cycleTarget: { $ref: '#/components/schemas/CycleTarget' }
    Person:
      description: |
        A response always has the targets and `previousCycles`. In a request the targets default to the specialty's own,
        or else to 50, 250 and 72. A previous cycle's `endDate` is its last day.
      type: object
      required: [id, displayLabel, specialtyId, educationLevel, cycleStart]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        ownerUserId:
          description: Set by the server, and ignored in a request.
          type: string
          x-go-type-skip-optional-pointer: true
        displayLabel: { type: string, minLength: 1, maxLength: 200 }
        specialtyId: { type: string, minLength: 1, maxLength: 100 }
        educationLevel: { $ref: '#/components/schemas/EducationLevel' }
        cycleStart: { $ref: '#/components/schemas/Date' }
        yearlyTarget: { $ref: '#/components/schemas/YearlyTarget' }
        cycleTarget: { $ref: '#/components/schemas/CycleTarget' }
        programTarget: { $ref: '#/components/schemas/ProgramTarget' }
        department: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        employeeNumber: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
        previousCycles: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/PreviousCycle' } }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PersonPage:
      type: object
      required: [items, deletedIds, nextUpdatedSince, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        deletedIds: { type: array, items: { $ref: '#/components/schemas/UUID' } }
        nextUpdatedSince: { type: string }
        hasMore: { type: boolean }
    PersonUpsert:
      type: object
      required: [items]
      properties:
        items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/Person' } }
        updateMask:
          description: The only fields that an existing record takes from its item.
          type: array
          x-go-type-skip-optional-pointer: true
          minItems: 1
          uniqueItems: true
          items: { type: string, x-go-type: string, enum: [displayLabel, specialtyId, educationLevel, cycleStart, yearlyTarget, cycleTarget, programTarget, department, employeeNumber, previousCycles] }
    CreditEntry:
      type: object
      required: [id, personId, title, kind, points, completedOn]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        personId: { $ref: '#/components/schemas/UUID' }
        courseId: { type: string, format: uuid, nullable: true, x-go-type: string }
        title: { $ref: '#/components/schemas/Title' }
        kind: { $ref: '#/components/schemas/CourseKind' }
        points: { type: integer, minimum: 1, maximum: 50 }
        completedOn: { $ref: '#/components/schemas/Date' }
        certificateUri: { $ref: '#/components/schemas/FileURI' }
        provider: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        documentNumber: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        splitGroupId: { type: string, format: uuid, nullable: true, x-go-type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    CreditEntryPage:
      type: object
      required: [items, deletedIds, nextUpdatedSince, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CreditEntry' } }
        deletedIds: { type: array, items: { $ref: '#/components/schemas/UUID' } }
        nextUpdatedSince: { type: string }
        hasMore: { type: boolean }
    CreditEntryUpsert:
      type: object
      required: [items]
      properties:
        items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/CreditEntry' } }
        updateMask:
          description: The only fields that an existing record takes from its item.
          type: array
          x-go-type-skip-optional-pointer: true
          minItems: 1
          uniqueItems: true
          items: { type: string, x-go-type: string, enum: [courseId, title, kind, points, completedOn, certificateUri, provider, documentNumber, splitGroupId] }
    PlanItem:
      description: The id is the UUIDv5 whose namespace is `personId` and whose name is the text of `courseId`.
      type: object
      required: [id, personId, courseId, position, status]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        personId: { $ref: '#/components/schemas/UUID' }
        courseId: { $ref: '#/components/schemas/UUID' }
        position: { type: integer, minimum: 0, maximum: 1000000 }
        status: { $ref: '#/components/schemas/PlanItemStatus' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PlanItemPage:
      type: object
      required: [items, deletedIds, nextUpdatedSince, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PlanItem' } }
        deletedIds: { type: array, items: { $ref: '#/components/schemas/UUID' } }
        nextUpdatedSince: { type: string }
        hasMore: { type: boolean }
    PlanItemUpsert:
      type: object
      required: [items]
      properties:
        items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/PlanItem' } }
        updateMask:
          description: The only fields that an existing record takes from its item.
          type: array
          x-go-type-skip-optional-pointer: true
          minItems: 1
          uniqueItems: true
          items: { type: string, x-go-type: string, enum: [position, status] }
    Reminder:
      type: object
      required: [id, personId, type, rule, enabled]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        personId: { $ref: '#/components/schemas/UUID' }
        type: { $ref: '#/components/schemas/ReminderType' }
        rule:
          description: A local date and time, optionally followed by an ISO 8601 period.
          type: string
          pattern: '^20\d\d-\d\d-\d\dT\d\d:\d\d(/P([1-9]\d{0,2}[DWM]|T[1-9]\d{0,2}[HM]))?$'
          example: 2027-01-11T19:00/P1W
        courseId: { type: string, format: uuid, nullable: true, x-go-type: string }
        enabled: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    ReminderPage:
      type: object
      required: [items, deletedIds, nextUpdatedSince, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
        deletedIds: { type: array, items: { $ref: '#/components/schemas/UUID' } }
        nextUpdatedSince: { type: string }
        hasMore: { type: boolean }
    ReminderUpsert:
      type: object
      required: [items]
      properties:
        items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/Reminder' } }
        updateMask:
          description: The only fields that an existing record takes from its item.
          type: array
          x-go-type-skip-optional-pointer: true
          minItems: 1
          uniqueItems: true
          items: { type: string, x-go-type: string, enum: [type, rule, courseId, enabled] }
    EducationRecord:
      type: object
      required: [id, personId, kind, title, issuedOn]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        personId: { $ref: '#/components/schemas/UUID' }
        kind: { $ref: '#/components/schemas/EducationKind' }
        title: { $ref: '#/components/schemas/Title' }
        issuedOn: { $ref: '#/components/schemas/Date' }
        scanUri: { $ref: '#/components/schemas/FileURI' }
        institution: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        documentNumber: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    EducationRecordPage:
      type: object
      required: [items, deletedIds, nextUpdatedSince, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EducationRecord' } }
        deletedIds: { type: array, items: { $ref: '#/components/schemas/UUID' } }
        nextUpdatedSince: { type: string }
        hasMore: { type: boolean }
    EducationRecordUpsert:
      type: object
      required: [items]
      properties:
        items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/EducationRecord' } }
        updateMask:
          description: The only fields that an existing record takes from its item.
          type: array
          x-go-type-skip-optional-pointer: true
          minItems: 1
          uniqueItems: true
          items: { type: string, x-go-type: string, enum: [kind, title, issuedOn, scanUri, institution, documentNumber] }
    Article:
      description: A draft reaches users other than consultants only as a deleted id.
      type: object
      required: [id, topic, title, body]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        topic: { $ref: '#/components/schemas/ArticleTopic' }
        title: { $ref: '#/components/schemas/Title' }
        body: { type: string, minLength: 1, maxLength: 20000 }
        isDraft: { type: boolean, x-go-type-skip-optional-pointer: true }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    ArticlePage:
      type: object
      required: [items, deletedIds, nextUpdatedSince, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Article' } }
        deletedIds: { type: array, items: { $ref: '#/components/schemas/UUID' } }
        nextUpdatedSince: { type: string }
        hasMore: { type: boolean }
    ArticleUpsert:
      type: object
      required: [items]
      properties:
        items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/Article' } }
        updateMask:
          description: The only fields that an existing record takes from its item.
          type: array
          x-go-type-skip-optional-pointer: true
          minItems: 1
          uniqueItems: true
          items: { type: string, x-go-type: string, enum: [topic, title, body, isDraft] }
    MessageBody:
      description: The length is counted in Unicode code points.
      type: string
      minLength: 1
      maxLength: 2000
    Message:
      type: object
      required: [id, threadId, authorRole, body, sentAt]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        threadId: { $ref: '#/components/schemas/UUID' }
        authorRole: { $ref: '#/components/schemas/AuthorRole' }
        body: { $ref: '#/components/schemas/MessageBody' }
        sentAt: { $ref: '#/components/schemas/Timestamp' }
    MessageList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
    NewMessage:
      type: object
      required: [id, body]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        body: { $ref: '#/components/schemas/MessageBody' }
        topic: { $ref: '#/components/schemas/ThreadTopic' }
    Thread:
      description: '`waitingSince` is the time of the oldest unanswered message, present while the thread is open.'
      type: object
      required: [id, userId, topic, status, subject, lastMessage, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        userId: { $ref: '#/components/schemas/UUID' }
        topic: { $ref: '#/components/schemas/ThreadTopic' }
        status: { $ref: '#/components/schemas/ThreadStatus' }
        subject:
          description: The start of the first message.
          type: string
          maxLength: 200
        lastMessage: { $ref: '#/components/schemas/Message' }
        waitingSince: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    ThreadList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
    ResolveRequest:
      type: object
      properties:
        lastMessageId: { $ref: '#/components/schemas/UUID' }
    FileUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportErrorCode:
      type: string
      enum: [unreadable_file, ambiguous_sheet, wrong_encoding, unclosed_quote, too_many_rows, no_rows, missing_column, duplicate_column, extra_cells, required, too_long, invalid_integer, out_of_range, invalid_date, ambiguous_date, future_date, conflicting_values, unknown_specialty, ambiguous_specialty, unknown_value]
    ImportError:
      description: An error without `row` applies to the whole file.
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ImportErrorCode' }
        message: { type: string }
        row: { type: integer, x-go-type-skip-optional-pointer: true }
        column:
          description: The header as the file spells it, or the field's name for `missing_column`.
          type: string
          x-go-type-skip-optional-pointer: true
        value: { type: string, x-go-type-skip-optional-pointer: true }
        minimum: { type: integer }
        maximum: { type: integer }
    PersonImportRow:
      type: object
      required: [row, displayLabel, specialtyIds, cycleStart]
      properties:
        row: { type: integer }
        displayLabel: { type: string }
        specialtyIds:
          description: Two ids when the specialty exists at both levels and the row gives no level.
          type: array
          items: { type: string }
        cycleStart: { $ref: '#/components/schemas/Date' }
        department: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        employeeNumber: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
        yearlyTarget: { $ref: '#/components/schemas/YearlyTarget' }
        cycleTarget: { $ref: '#/components/schemas/CycleTarget' }
        programTarget: { $ref: '#/components/schemas/ProgramTarget' }
    CreditImportRow:
      type: object
      required: [row, title, points, completedOn]
      properties:
        row: { type: integer }
        displayLabel: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        employeeNumber: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
        specialtyIds:
          description: What the row's specialty can mean. Omitted for a blank or unknown one.
          type: array
          items: { type: string }
          x-go-name: SpecialtyIDs
          x-go-type-skip-optional-pointer: true
        title: { $ref: '#/components/schemas/Title' }
        kind: { $ref: '#/components/schemas/CourseKind' }
        points: { type: integer, minimum: 1, maximum: 2000 }
        completedOn: { $ref: '#/components/schemas/Date' }
        provider: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        documentNumber: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
    PeopleImport:
      type: object
      required: [rows, errors, ignoredColumns]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/PersonImportRow' } }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
        ignoredColumns: { type: array, items: { type: string } }
    CreditsImport:
      type: object
      required: [rows, errors, ignoredColumns]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/CreditImportRow' } }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
        ignoredColumns: { type: array, items: { type: string } }
