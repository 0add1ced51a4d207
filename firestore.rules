rules_version = '2';

// docs/data-model.md lists every field and who writes it. Whatever is not
// allowed here is denied, which keeps the server's own collections private.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Membership ----

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function getCaller() {
      return getUser(request.auth.uid);
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isEnabled(user) {
      return user.active == true
        && get(/databases/$(database)/documents/companies/$(user.companyId)).data.active == true;
    }

    function isEnabledIn(user, companyId) {
      return user.companyId == companyId && isEnabled(user);
    }

    function isMember() {
      return request.auth != null && isEnabled(getCaller());
    }

    function isMemberOf(companyId) {
      return request.auth != null && isEnabledIn(getCaller(), companyId);
    }

    function isDispatcherOf(companyId) {
      return isMemberOf(companyId) && getCaller().role in ['dispatcher', 'admin'];
    }

    // A write can be queued before an admin renames its author.
    function isCallerName(name) {
      return name == getCaller().name || name in getCaller().get('previousNames', []);
    }

    // ---- Reads ----

    function canReadAsOwnerOrDispatcher(ownerField) {
      return isDispatcherOf(resource.data.companyId)
        || (isMemberOf(resource.data.companyId) && isCaller(resource.data[ownerField]));
    }

    // After a denied create, the queue gets the document to tell a repeat from a refusal.
    function canGetMissingDocument() {
      return resource == null && isMember();
    }

    // ---- Writes ----

    // The caller writes their own document, with exactly `fields` besides the two that all have.
    function isOwnerWrite(ownerField, fields) {
      let data = request.resource.data;
      return isMemberOf(data.companyId)
        && isCaller(data[ownerField])
        && (resource == null || (isCaller(resource.data[ownerField]) && resource.data.companyId == data.companyId))
        && data.receivedAt == request.time
        && data.keys().toSet() == fields.concat(['companyId', 'receivedAt']).toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // A write that timed out can still arrive after a newer one.
    function isNotDecreased(field) {
      return resource == null || request.resource.data[field] >= resource.data[field];
    }

    // ---- Values ----

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isNonNegative(value) {
      return value is number && value >= 0;
    }

    function isOptionalNonNegative(value) {
      return value == null || isNonNegative(value);
    }

    function isOptionalBool(value) {
      return value == null || value is bool;
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isPosition(lat, lng) {
      return lat is number && lat >= -90 && lat <= 90
        && lng is number && lng >= -180 && lng <= 180;
    }

    function isOptionalFix(lat, lng, accuracyM) {
      return ((lat == null && lng == null) || isPosition(lat, lng)) && isOptionalNonNegative(accuracyM);
    }

    // ---- Documents that only the server writes ----

    match /companies/{companyId} {
      allow get: if isMemberOf(companyId);
    }

    match /formTemplates/{templateId} {
      allow get: if canGetMissingDocument();
      allow read: if isMemberOf(resource.data.companyId);
    }

    match /nfcTags/{tagId} {
      allow get: if canGetMissingDocument();
      allow read: if isMemberOf(resource.data.companyId);
    }

    match /attachments/{attachmentId} {
      allow get: if canGetMissingDocument();
      allow read: if canReadAsOwnerOrDispatcher('employeeId');
    }

    match /flags/{flagId} {
      allow get: if canGetMissingDocument();
      allow read: if isDispatcherOf(resource.data.companyId);
    }

    match /notifications/{notificationId} {
      allow read: if isMemberOf(resource.data.companyId) && isCaller(resource.data.userId);
    }

    // ---- Users ----

    match /users/{userId} {
      function isValidPresence(user) {
        return isOptionalText(user.get('currentStatus', null), 100)
          && isOptionalFix(user.get('lastLat', null), user.get('lastLng', null), user.get('lastAccuracyM', null))
          && isOptionalNonNegative(user.get('statusAt', null))
          && isOptionalNonNegative(user.get('lastPositionAt', null))
          && isOptionalNonNegative(user.get('lastSeenAt', null))
          && isOptionalBool(user.get('isRecording', null));
      }

      // Needs no membership: this document is how the app learns that an account is not enabled.
      allow get: if isCaller(userId);
      allow read: if isDispatcherOf(resource.data.companyId);
      allow update: if isCaller(userId)
        && isMember()
        && changesOnly(['currentStatus', 'statusAt', 'lastLat', 'lastLng', 'lastAccuracyM',
                        'lastPositionAt', 'lastSeenAt', 'isRecording'])
        && isValidPresence(request.resource.data);
    }

    match /statusEntries/{entryId} {
      function isValidStatusEntry(entry) {
        return isOwnerWrite('userId', ['userId', 'status', 'kind', 'lat', 'lng', 'accuracyM', 'at'])
          && isText(entry.status, 100)
          && entry.kind in ['travel', 'work', 'break', 'offDuty']
          && isOptionalFix(entry.lat, entry.lng, entry.accuracyM)
          && isNonNegative(entry.at);
      }

      allow get: if canGetMissingDocument();
      allow read: if canReadAsOwnerOrDispatcher('userId');
      allow create: if isValidStatusEntry(request.resource.data);
    }

    // ---- Tasks ----

    function getTaskPath(taskId) {
      return /databases/$(database)/documents/tasks/$(taskId);
    }

    // Work on a task that fails this check goes to the submitLateWork callable.
    function canWorkOn(task) {
      return isMemberOf(task.companyId)
        && isCaller(task.assigneeId)
        && task.status != 'cancelled'
        && task.deletedAt == null;
    }

    match /tasks/{taskId} {
      function isScanSatisfied(task) {
        return task.nfcTagId == null || task.nfcHistoryId != null || task.nfcWaivedBy != null;
      }

      function isFormSatisfied(task) {
        return task.formTemplateId == null
          || get(/databases/$(database)/documents/formResponses/$(taskId + '_' + request.auth.uid)).data.submitted;
      }

      // The same conditions as functions/domain/tasks/getStatusBlocker.js.
      function isStatusChange(task, toStatus) {
        let nextStatuses = {'new': 'accepted', 'accepted': 'en_route', 'en_route': 'in_progress', 'in_progress': 'done'};
        return changesOnly(['status', 'updatedAt'])
          && toStatus == nextStatuses[task.status]
          && (toStatus != 'in_progress' || isScanSatisfied(task))
          && (toStatus != 'done' || isFormSatisfied(task));
      }

      // The entry is created in this write, so it is the caller's and no earlier scan is reused.
      function isScan(historyId) {
        let entryPath = /databases/$(database)/documents/tasks/$(taskId)/history/$(historyId);
        return changesOnly(['nfcHistoryId', 'updatedAt'])
          && !exists(entryPath)
          && getAfter(entryPath).data.event == 'nfc';
      }

      allow get: if canGetMissingDocument();
      allow read: if canReadAsOwnerOrDispatcher('assigneeId');
      allow update: if canWorkOn(resource.data)
        && request.resource.data.updatedAt == request.time
        && (request.resource.data.status != resource.data.status
          ? isStatusChange(resource.data, request.resource.data.status)
          : isScan(request.resource.data.nfcHistoryId));

      match /history/{entryId} {
        // A status entry records the change that this same write makes to the task.
        function hasValidStatuses(entry) {
          return entry.event == 'status'
            ? entry.fromStatus == get(getTaskPath(taskId)).data.status
              && entry.toStatus == getAfter(getTaskPath(taskId)).data.status
              && entry.toStatus != entry.fromStatus
            : entry.fromStatus == null && entry.toStatus == null;
        }

        function isValidHistoryEntry(entry) {
          return isOwnerWrite('userId', ['taskId', 'userId', 'userName', 'event', 'fromStatus', 'toStatus',
                                         'nfcUid', 'nfcMatch', 'problemKind', 'note', 'assigneeName', 'changedFields',
                                         'lat', 'lng', 'accuracyM', 'isMocked', 'distanceM', 'isLate', 'at'])
            && entry.taskId == taskId
            && isCallerName(entry.userName)
            && entry.event in ['status', 'nfc', 'form', 'note']
            && hasValidStatuses(entry)
            && (entry.event == 'nfc' ? isText(entry.nfcUid, 64) : entry.nfcUid == null)
            && isOptionalBool(entry.nfcMatch)
            && entry.problemKind in [null, 'noAccess', 'tagMissing', 'partsNeeded', 'other']
            && isOptionalText(entry.note, 2000)
            && isOptionalFix(entry.lat, entry.lng, entry.accuracyM)
            && isOptionalBool(entry.isMocked)
            && isOptionalNonNegative(entry.distanceM)
            && isNonNegative(entry.at)
            && entry.assigneeName == null
            && entry.changedFields == null
            && entry.isLate == false;
        }

        // The author can still get an entry after the task is reassigned.
        allow get: if canGetMissingDocument() || canReadAsOwnerOrDispatcher('userId');
        // The assignee does not see where a previous assignee was.
        allow read: if isMemberOf(resource.data.companyId)
          && isCaller(get(getTaskPath(taskId)).data.assigneeId)
          && (isCaller(resource.data.userId) || resource.data.lat == null);
        allow create: if canWorkOn(get(getTaskPath(taskId)).data) && isValidHistoryEntry(request.resource.data);
      }
    }

    match /{parentPath=**}/history/{entryId} {
      allow read: if isDispatcherOf(resource.data.companyId);
    }

    match /formResponses/{responseId} {
      function isValidResponse(form) {
        return isOwnerWrite('userId', ['taskId', 'userId', 'templateId', 'templateName', 'fields', 'values',
                                       'submitted', 'submittedAt', 'revision'])
          && responseId == form.taskId + '_' + form.userId
          && canWorkOn(get(getTaskPath(form.taskId)).data)
          && isText(form.templateId, 200)
          && isText(form.templateName, 200)
          && form.fields is list && form.fields.size() <= 100
          && form.values is map && form.values.size() <= 100
          && form.submitted is bool
          && (form.submitted ? isNonNegative(form.submittedAt) : form.submittedAt == null)
          && isCount(form.revision)
          && isNotDecreased('revision');
      }

      allow get: if canGetMissingDocument();
      allow read: if canReadAsOwnerOrDispatcher('userId');
      allow create: if isValidResponse(request.resource.data);
      allow update: if !resource.data.submitted && isValidResponse(request.resource.data);
    }

    // ---- Marked points and tracks ----

    match /markedPoints/{pointId} {
      function hasContent(point) {
        return point.deletedAt == null
          && isPosition(point.lat, point.lng)
          && isText(point.label, 200)
          && isOptionalText(point.note, 2000);
      }

      function isBlanked(point) {
        return isNonNegative(point.deletedAt)
          && point.lat == null && point.lng == null && point.label == '' && point.note == '';
      }

      function isValidMarkedPoint(point) {
        let wasDeleted = resource != null && resource.data.deletedAt != null;
        return isOwnerWrite('userId', ['userId', 'lat', 'lng', 'label', 'note', 'createdAt', 'deletedAt', 'revision'])
          && isNonNegative(point.createdAt)
          && isCount(point.revision)
          && (isBlanked(point) || (hasContent(point) && !wasDeleted && isNotDecreased('revision')));
      }

      allow get: if canGetMissingDocument();
      allow read: if canReadAsOwnerOrDispatcher('userId');
      allow create, update: if isValidMarkedPoint(request.resource.data);
    }

    match /tracks/{trackId} {
      function isValidTrack(track) {
        let wasStopped = resource != null && resource.data.state == 'stopped';
        let tail = track.get('tail', []);
        return isOwnerWrite('userId', ['userId', 'startedAt', 'endedAt', 'distanceM', 'durationS', 'stopCount',
                                       'state', 'revision'].concat('tail' in track ? ['tail'] : []))
          && tail is list && tail.size() <= 500
          && (track.state == 'stopped' || (track.state == 'recording' && !wasStopped))
          && isNonNegative(track.startedAt)
          && isOptionalNonNegative(track.endedAt)
          && isNonNegative(track.distanceM)
          && isNonNegative(track.durationS)
          && isCount(track.stopCount)
          && isCount(track.revision)
          && isNotDecreased('revision');
      }

      // getAfter, because the track can be created in this same write.
      function isPartOfOwnTrack(part) {
        return part.trackId == trackId
          && isCount(part.index)
          && isCaller(getAfter(/databases/$(database)/documents/tracks/$(trackId)).data.userId);
      }

      allow get: if canGetMissingDocument();
      allow read: if canReadAsOwnerOrDispatcher('userId');
      allow create, update: if isValidTrack(request.resource.data);

      match /points/{chunkId} {
        function isValidChunk(chunk) {
          return isOwnerWrite('userId', ['userId', 'trackId', 'index', 'points'])
            && isPartOfOwnTrack(chunk)
            && chunk.points is list && chunk.points.size() <= 500;
        }

        allow get: if canGetMissingDocument();
        allow read: if canReadAsOwnerOrDispatcher('userId');
        allow create: if isValidChunk(request.resource.data);
      }

      match /stops/{stopId} {
        function isValidStop(stop) {
          return isOwnerWrite('userId', ['userId', 'trackId', 'index', 'lat', 'lng', 'from', 'to'])
            && isPartOfOwnTrack(stop)
            && isPosition(stop.lat, stop.lng)
            && isNonNegative(stop.from)
            && isNonNegative(stop.to);
        }

        allow get: if canGetMissingDocument();
        allow read: if canReadAsOwnerOrDispatcher('userId');
        allow create: if isValidStop(request.resource.data);
      }
    }

    // ---- Chat ----

    match /threads/{threadId} {
      // The thread's document appears after its first message, so access comes from the id.
      function canWriteInThread(data) {
        return threadId.split('_')[0] == data.employeeId
          && (isCaller(data.employeeId) || isDispatcherOf(getUser(data.employeeId).companyId));
      }

      allow get: if canGetMissingDocument();
      allow read: if canReadAsOwnerOrDispatcher('employeeId');

      match /messages/{messageId} {
        function isValidMessage(message) {
          return isOwnerWrite('senderId', ['threadId', 'employeeId', 'taskId', 'senderId', 'senderName', 'text',
                                           'urgent', 'attachments', 'sentAt'])
            && canWriteInThread(message)
            && message.threadId == threadId
            && threadId == (message.taskId == null ? message.employeeId : message.employeeId + '_' + message.taskId)
            && isCallerName(message.senderName)
            && isText(message.text, 4000)
            && message.urgent is bool
            && message.attachments is list && message.attachments.size() <= 10
            && (message.text != '' || message.attachments.size() > 0)
            && isNonNegative(message.sentAt);
        }

        allow get: if canGetMissingDocument();
        allow read: if canReadAsOwnerOrDispatcher('employeeId');
        allow create: if isValidMessage(request.resource.data);
      }

      match /readReceipts/{readerId} {
        function isValidReceipt(receipt) {
          return isOwnerWrite('userId', ['employeeId', 'userId', 'readUpTo'])
            && isCaller(readerId)
            && canWriteInThread(receipt)
            && isNonNegative(receipt.readUpTo)
            && isNotDecreased('readUpTo');
        }

        allow get: if canGetMissingDocument();
        allow read: if canReadAsOwnerOrDispatcher('employeeId');
        allow create, update: if isValidReceipt(request.resource.data);
      }
    }
  }
}
