rules_version = "2";

// Phones reach attachments only through signed URLs, which functions issue and
// which these rules do not apply to. Every direct client request is refused.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
