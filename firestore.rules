rules_version = '2';

// Whatever is not allowed here is denied, so a collection without a match is server-only (see
// docs/backend.md). Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isOwner() {
      return isUser(resource.data.userId);
    }

    function isMemberReadingMissingDocument() {
      return request.auth != null && resource == null;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
    }

    function isNullOrInRange(value, min, max) {
      return value == null || (value is number && value >= min && value <= max);
    }

    function isNullOrText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    // The pattern is that of src/domain/ids.ts.
    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isChildMember(child) {
      return request.auth != null
        && (child.userId == request.auth.uid || request.auth.uid in child.caregiverIds);
    }

    function isMemberOfLiveChild(childId) {
      let child = get(/databases/$(database)/documents/children/$(childId)).data;
      return isChildMember(child) && child.deleted == false;
    }

    // An ID token outlives its account by up to an hour, so the profile must exist too.
    function hasProfile() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isMember() {
      return request.auth != null && hasProfile();
    }

    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isUnbannedUser(uid) {
      return isUser(uid) && getProfile().get('isBanned', false) == false;
    }

    // The values are those of src/domain/children/ageBands.ts.
    function isAgeBand(value) {
      return value in ['prenatal', '0-2', '3-5', '6-8', '9-11', '12-17', '18-23', '24+'];
    }

    function getMessagePath(roomId, messageId) {
      return /databases/$(database)/documents/chatRooms/$(roomId)/messages/$(messageId);
    }

    function isSyncedWrite(data) {
      return isUser(data.userId)
        && data.deleted is bool
        && data.syncedAt == request.time
        && data.updatedAt is timestamp
        && data.updatedAt <= request.time + duration.value(5, 'm')
        && (resource == null || (isOwner() && data.updatedAt >= resource.data.updatedAt))
        && hasProfile();
    }

    match /products/{productId} {
      allow read: if true;
    }

    match /prizes/{prizeId} {
      allow read: if true;
    }

    match /content/{contentId} {
      allow read: if resource.data.isPublished == true;
    }

    match /users/{uid} {
      function isValidNotificationSettings(settings) {
        return settings is map
          && hasExactFields(settings, ['campaigns', 'chat', 'reminders'])
          && settings.campaigns is bool && settings.chat is bool && settings.reminders is bool;
      }

      // The fields and limits are those of src/domain/accounts/schemas.ts. Only changed fields are
      // checked, because a profile has no `notifications` until the member first changes them.
      function isValidProfileChange(profile) {
        let changedFields = profile.diff(resource.data).affectedKeys();
        return changedFields.hasOnly([
            'nickname', 'prefecture', 'mapVisible', 'pushToken', 'notifications'
          ])
          && (!('nickname' in changedFields) || (profile.nickname is string
            && profile.nickname.trim().size() >= 1 && profile.nickname.size() <= 20))
          && (!('prefecture' in changedFields) || (profile.prefecture is string
            && profile.prefecture.matches('0[1-9]|[1-3][0-9]|4[0-7]')))
          && (!('mapVisible' in changedFields) || profile.mapVisible is bool)
          && (!('pushToken' in changedFields) || profile.pushToken == null
            || (profile.pushToken is string
              && profile.pushToken.size() >= 1 && profile.pushToken.size() <= 4096))
          && (!('notifications' in changedFields)
            || isValidNotificationSettings(profile.notifications));
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid) && isValidProfileChange(request.resource.data);
    }

    match /children/{childId} {
      // The server cannot parse a child with a day that its month lacks, such as February 30.
      function isExistingDate(date) {
        let day = int(date[8:10]);
        return timestamp.date(int(date[0:4]), int(date[5:7]), day).day() == day;
      }

      function isNullOrDate(value) {
        return value == null
          || (value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-3][0-9]')
            && isExistingDate(value));
      }

      // The limits are those of src/domain/children/schemas.ts.
      function isValidChild(child) {
        return hasExactFields(child, [
            'userId', 'name', 'birthDate', 'dueDate', 'sex', 'isActive', 'deleted', 'updatedAt',
            'syncedAt', 'caregiverIds', 'memberNicknames'
          ])
          && child.name is string && child.name.size() <= 20
          && isNullOrDate(child.birthDate)
          && isNullOrDate(child.dueDate)
          && (child.birthDate != null || child.dueDate != null)
          && child.sex in ['f', 'm', 'unset']
          && child.isActive is bool;
      }

      // Only the server grants and revokes the caregiver role.
      function keepsMembers(child) {
        let previous = resource == null ? {} : resource.data;
        return child.caregiverIds == previous.get('caregiverIds', [])
          && child.memberNicknames == previous.get('memberNicknames', {});
      }

      allow read: if isChildMember(resource.data);
      // A push reads its document first, also before the document exists.
      allow get: if isMemberReadingMissingDocument();
      // A deletion is final, because the server removes the child's entries.
      allow create, update: if isSyncedWrite(request.resource.data)
        && isValidChild(request.resource.data)
        && keepsMembers(request.resource.data)
        && (resource == null || resource.data.deleted == false);
    }

    match /logEntries/{entryId} {
      // The limits are those of src/domain/log/schemas.ts.
      function isValidEntry(entry) {
        return hasExactFields(entry, [
            'userId', 'childId', 'type', 'startAt', 'endAt', 'amountMl', 'weightKg', 'diaperKind',
            'leftSec', 'rightSec', 'lastSide', 'temperatureC', 'heightCm', 'title', 'dose',
            'reaction', 'note', 'supersedesEntryId', 'isAuthorRemoved', 'deleted', 'updatedAt',
            'syncedAt'
          ])
          && entry.childId is string
          && entry.type in [
            'sleep', 'milk', 'breast', 'diaper', 'bath', 'note', 'weight', 'temperature',
            'medicine', 'vaccination', 'solids', 'pumping', 'height', 'milestone'
          ]
          && entry.startAt is timestamp
          && (entry.endAt == null || (entry.endAt is timestamp
            && entry.endAt >= entry.startAt
            && entry.endAt <= entry.startAt + duration.value(24, 'h')))
          && isNullOrInRange(entry.amountMl, 1, 1000)
          && isNullOrInRange(entry.weightKg, 0.3, 40)
          && isNullOrInRange(entry.leftSec, 0, 86400)
          && isNullOrInRange(entry.rightSec, 0, 86400)
          && entry.diaperKind in [null, 'wet', 'dirty', 'both']
          && entry.lastSide in [null, 'L', 'R']
          && isNullOrInRange(entry.temperatureC, 34, 43)
          && isNullOrInRange(entry.heightCm, 20, 150)
          && entry.reaction in [null, 'liked', 'neutral', 'disliked', 'symptoms']
          && isNullOrText(entry.title, 60)
          && isNullOrText(entry.dose, 30)
          && isNullOrText(entry.note, 1000);
      }

      // Every version names the first one, so versions form no chain, no cycle and no link between
      // children.
      function isFirstVersionOfChild(firstVersionId, childId) {
        let firstVersion = get(/databases/$(database)/documents/logEntries/$(firstVersionId)).data;
        return isId(firstVersionId)
          && firstVersion.childId == childId
          && firstVersion.get('supersedesEntryId', null) == null;
      }

      // The server derives an imported entry's ID, and skips the entry if that ID is taken.
      function isValidCreation(entry) {
        return !entryId.matches('import-.*')
          && entry.isAuthorRemoved == false
          && (entry.supersedesEntryId == null
            || isFirstVersionOfChild(entry.supersedesEntryId, entry.childId));
      }

      // Devices pull per child, so an entry that changed its child would stay in the old log. Only
      // the server sets isAuthorRemoved; the entry's new owner keeps it or clears it.
      function isValidUpdate(entry) {
        return entry.childId == resource.data.childId
          && entry.supersedesEntryId == resource.data.get('supersedesEntryId', null)
          && entry.isAuthorRemoved in [false, resource.data.get('isAuthorRemoved', false)];
      }

      // Authorship grants no read, so that a removed caregiver's access ends at once.
      allow read: if isMemberOfLiveChild(resource.data.childId);
      allow get: if isMemberReadingMissingDocument();
      allow create, update: if isSyncedWrite(request.resource.data)
        && isValidEntry(request.resource.data)
        && isMemberOfLiveChild(request.resource.data.childId)
        && (resource == null
          ? isValidCreation(request.resource.data)
          : isValidUpdate(request.resource.data));
    }

    match /diaperStocks/{uid} {
      // The limits are those of src/domain/diapers/schemas.ts.
      function isValidAnchor(anchor) {
        return hasExactFields(anchor, ['userId', 'remainingCount', 'countedAt'])
          && anchor.userId == uid
          && anchor.remainingCount is int
          && anchor.remainingCount >= 0 && anchor.remainingCount <= 9999
          && anchor.countedAt is timestamp && anchor.countedAt <= request.time;
      }

      allow get: if isUser(uid);
      // countedAt never decreases, so a rollover cannot replace a later manual adjustment.
      allow create, update: if isUser(uid)
        && isValidAnchor(request.resource.data)
        && (resource == null || request.resource.data.countedAt >= resource.data.countedAt)
        && hasProfile();
    }

    match /pointTxns/{txnId} {
      allow read: if isOwner();
    }

    match /pointLots/{lotId} {
      allow read: if isOwner();
    }

    match /orders/{orderId} {
      allow read: if isOwner();
      // Lets the app tell a missing order from a refused read.
      allow get: if isMemberReadingMissingDocument();
    }

    match /chatRooms/{roomId}/messages/{messageId} {
      // Separators (Z) include U+3000, and format characters (Cf) include the zero-width ones.
      function isBlank(text) {
        return text.matches('[\\p{Z}\\p{Cc}\\p{Cf}]*');
      }

      // The limits are those of src/domain/chat/schemas.ts.
      function isValidMessage(message) {
        return message.keys().hasOnly([
            'roomId', 'userId', 'nickname', 'text', 'createdAt', 'hidden', 'deleted'
          ])
          && message.roomId == roomId
          && message.nickname == getProfile().nickname
          && message.text is string && message.text.size() <= 500 && !isBlank(message.text)
          && message.createdAt == request.time
          && message.hidden == false
          && message.get('deleted', false) == false;
      }

      // The rate limit names one message, so a batch cannot carry a second one.
      function isNamedByRateLimit() {
        return getAfter(/databases/$(database)/documents/chatRateLimits/$(request.auth.uid)).data
          == { 'roomId': roomId, 'messageId': messageId, 'sentAt': request.time };
      }

      function isSoftDeletion(message) {
        return message.diff(resource.data).affectedKeys().hasOnly(['deleted', 'text'])
          && message.deleted == true && message.text == '';
      }

      allow get: if isAgeBand(roomId) && isMember()
        && (resource == null || resource.data.hidden == false);
      allow list: if isAgeBand(roomId) && isMember()
        && resource.data.hidden == false && request.query.limit <= 50;
      // A report's ID contains the message's, so a message with a long ID could not be reported.
      allow create: if isAgeBand(roomId) && isId(messageId)
        && isUnbannedUser(request.resource.data.userId)
        && isValidMessage(request.resource.data)
        && isNamedByRateLimit();
      // A hidden message keeps its text for the review.
      allow update: if isOwner() && resource.data.hidden == false
        && isSoftDeletion(request.resource.data)
        && hasProfile();
    }

    match /chatRateLimits/{uid} {
      function isWrittenWithMessage(rateLimit) {
        let messagePath = getMessagePath(rateLimit.roomId, rateLimit.messageId);
        return !exists(messagePath) && getAfter(messagePath).data.userId == uid;
      }

      allow get: if isUser(uid);
      // The message's rule checks the fields.
      allow create, update: if isUser(uid)
        && (resource == null || request.time >= resource.data.sentAt + duration.value(3, 's'))
        && isWrittenWithMessage(request.resource.data);
    }

    match /reports/{reportId} {
      // The reasons are those of src/domain/chat/schemas.ts.
      function isValidReport(report) {
        return hasExactFields(report, ['messageId', 'roomId', 'reporterId', 'reason', 'createdAt'])
          && reportId == report.messageId + '_' + report.reporterId
          && isAgeBand(report.roomId)
          && report.reason in ['abuse', 'spam', 'personalInfo', 'unsafeAdvice', 'other']
          && report.createdAt == request.time
          && get(getMessagePath(report.roomId, report.messageId)).data.userId != report.reporterId;
      }

      // Decided by the ID, so that a refusal does not reveal whether another member reported.
      allow get: if request.auth != null && reportId.matches('.+_' + request.auth.uid);
      allow create: if isUnbannedUser(request.resource.data.reporterId)
        && isValidReport(request.resource.data);
    }

    match /blocks/{blockId} {
      // Decided by the ID, so that a refusal does not reveal whether another member blocked.
      function isOwnBlockId() {
        return request.auth != null && blockId.matches(request.auth.uid + '_.+');
      }

      function isValidBlock(block) {
        return hasExactFields(block, ['userId', 'blockedUserId', 'blockedNickname', 'createdAt'])
          && blockId == block.userId + '_' + block.blockedUserId
          && block.blockedUserId != block.userId
          && block.blockedUserId.size() >= 1 && block.blockedUserId.size() <= 128
          && block.blockedNickname is string && block.blockedNickname.size() <= 20
          && block.createdAt == request.time;
      }

      allow list: if isOwner();
      allow get, delete: if isOwnBlockId();
      // An update is the same block from a second device.
      allow create, update: if isUser(request.resource.data.userId)
        && isValidBlock(request.resource.data)
        && hasProfile();
    }

    match /mapCounts/{ageBand} {
      allow read: if true;
    }
  }
}
