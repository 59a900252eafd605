rules_version = '2';

// Whatever is not allowed here is denied: every delete, every client write outside users, children,
// logEntries and diaperStocks, and every read of serials, registrationCounters and
// accountDeletions. Cloud Functions bypass these rules.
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

    // An ID token outlives its account by up to an hour, so the profile must exist too.
    function hasProfile() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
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
      function isNullOrDate(value) {
        return value == null
          || (value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'));
      }

      // The limits are those of src/domain/children/schemas.ts.
      function isValidChild(child) {
        return hasExactFields(child, [
            'userId', 'name', 'birthDate', 'dueDate', 'sex', 'isActive', 'deleted', 'updatedAt',
            'syncedAt'
          ])
          && child.name is string && child.name.size() <= 20
          && isNullOrDate(child.birthDate)
          && isNullOrDate(child.dueDate)
          && (child.birthDate != null || child.dueDate != null)
          && child.sex in ['f', 'm', 'unset']
          && child.isActive is bool;
      }

      allow read: if isOwner();
      // A push reads its document first, also before the document exists.
      allow get: if isMemberReadingMissingDocument();
      // A deletion is final, because the server removes the child's entries.
      allow create, update: if isSyncedWrite(request.resource.data)
        && isValidChild(request.resource.data)
        && (resource == null || resource.data.deleted == false);
    }

    match /logEntries/{entryId} {
      function isOwnLiveChild(childId) {
        let child = get(/databases/$(database)/documents/children/$(childId)).data;
        return isUser(child.userId) && child.deleted == false;
      }

      // The limits are those of src/domain/log/schemas.ts.
      function isValidEntry(entry) {
        return hasExactFields(entry, [
            'userId', 'childId', 'type', 'startAt', 'endAt', 'amountMl', 'weightKg', 'diaperKind',
            'leftSec', 'rightSec', 'lastSide', 'note', 'deleted', 'updatedAt', 'syncedAt'
          ])
          && entry.childId is string
          && entry.type in ['sleep', 'milk', 'breast', 'diaper', 'bath', 'note', 'weight']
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
          && (entry.note == null || (entry.note is string && entry.note.size() <= 1000));
      }

      allow read: if isOwner();
      allow get: if isMemberReadingMissingDocument();
      // Devices pull per child, so an entry that changed its child would stay in the old log.
      allow create, update: if isSyncedWrite(request.resource.data)
        && isValidEntry(request.resource.data)
        && (resource == null || request.resource.data.childId == resource.data.childId)
        && isOwnLiveChild(request.resource.data.childId);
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
  }
}
