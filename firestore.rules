rules_version = '2';

// Whatever is not allowed here is denied: every client write, and every read of serials and
// registrationCounters. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isOwner() {
      return isUser(resource.data.userId);
    }

    match /products/{productId} {
      allow read: if true;
    }

    match /prizes/{prizeId} {
      allow read: if true;
    }

    match /users/{uid} {
      allow get: if isUser(uid);
    }

    match /children/{childId} {
      allow read: if isOwner();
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
      allow get: if request.auth != null && resource == null;
    }
  }
}
