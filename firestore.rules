rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever is not allowed here is refused. Functions write with the Admin SDK, past these rules.

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Signed in, and not with an invitation code.
    function isAccount() {
      return request.auth != null && !request.auth.token.get('guest', false);
    }

    // All that an invitation grants needs a confirmed address.
    function isVerified() {
      return isAccount() && request.auth.token.get('email_verified', false);
    }

    function practice(practiceId) {
      return /databases/$(database)/documents/organisations/$(practiceId);
    }

    function myTeamPlace(practiceId) {
      return /databases/$(database)/documents/organisations/$(practiceId)/team/$(request.auth.uid);
    }

    function isStaff(practiceId) {
      return isAccount() && exists(myTeamPlace(practiceId));
    }

    function isAdmin(practiceId) {
      return isStaff(practiceId) && get(myTeamPlace(practiceId)).data.role == 'admin';
    }

    // The paid part of reading: other teachers' students, lessons and records.
    function seesTeam(practiceId) {
      return isAdmin(practiceId)
        && get(practice(practiceId)).data.plan == 'organisation'
        && get(practice(practiceId)).data.planStatus != 'cancelled';
    }

    match /organisations/{practiceId} {
      allow get: if isStaff(practiceId);

      match /team/{uid} {
        allow get: if isAccount() && isUser(uid);
        allow read: if seesTeam(practiceId);
      }
    }

    match /profiles/{uid} {
      allow get: if isAccount() && isUser(uid);
    }

    match /contacts/{contactId} {
      allow read: if isVerified() && request.auth.uid in resource.data.viewerIds;
      allow read: if isStaff(resource.data.practiceId)
        && (request.auth.uid in resource.data.teacherIds || seesTeam(resource.data.practiceId));
    }

    match /lessons/{lessonId} {
      allow read: if (isVerified() && request.auth.uid in resource.data.viewerIds)
        || (isUser(resource.data.teacherId) && isStaff(resource.data.practiceId))
        || seesTeam(resource.data.practiceId);
    }
  }
}
