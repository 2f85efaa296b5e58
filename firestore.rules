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

    match /organisations/{practiceId}/invitations/{invitationId} {
      allow read: if seesTeam(practiceId);
    }

    // Money is written only by functions, which never change or delete a record or a transaction.

    function payer(contactId) {
      return get(/databases/$(database)/documents/contacts/$(contactId)).data;
    }

    // Entries never change, so the family is looked up: it may have been linked afterwards.
    function paysAs(contactId) {
      return isVerified() && request.auth.uid in payer(contactId).viewerIds;
    }

    // Without a plan, a centre's admin keeps the accounts of the students whom they teach.
    function readsLedger(row) {
      return paysAs(row.accountId)
        || seesTeam(row.practiceId)
        || (isAdmin(row.practiceId) && (
          !get(practice(row.practiceId)).data.isCentre
          || request.auth.uid in payer(row.accountId).teacherIds));
    }

    function readsLessonsOf(row) {
      return (isUser(row.teacherId) && isStaff(row.practiceId))
        || seesTeam(row.practiceId)
        || paysAs(row.payerId);
    }

    match /ratePackages/{packageId} {
      allow read: if isStaff(resource.data.practiceId);
    }

    match /lessonRecords/{recordId} {
      allow read: if readsLessonsOf(resource.data);
    }

    match /lessonTotals/{totalsId} {
      allow read: if readsLessonsOf(resource.data);
    }

    match /transactions/{entryId} {
      allow read: if readsLedger(resource.data);
    }

    match /balances/{balanceId} {
      allow read: if readsLedger(resource.data);
    }

    match /ledgerTotals/{totalsId} {
      allow read: if seesTeam(resource.data.practiceId);
    }

    match /lessons/{lessonId} {
      allow read: if (isVerified() && request.auth.uid in resource.data.viewerIds)
        || (isUser(resource.data.teacherId) && isStaff(resource.data.practiceId))
        || seesTeam(resource.data.practiceId);
    }
  }
}
