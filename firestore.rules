rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever is not allowed here is refused. Functions write with the Admin SDK, past these rules.

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // All that an invitation grants needs a confirmed address. Guests have none.
    function isVerified() {
      return request.auth != null && request.auth.token.get('email_verified', false);
    }

    // Signed in, and not with an invitation code. Someone who registered another person's address
    // is shut out as soon as its owner claims it, although their token lasts another hour.
    function isAccount() {
      return isVerified() || (request.auth != null
        && !request.auth.token.get('guest', false)
        && !exists(/databases/$(database)/documents/reclaimedLogins/$(request.auth.uid)));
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

    function myMembership(boardId) {
      return get(/databases/$(database)/documents/boards/$(boardId)/members/$(request.auth.uid)).data;
    }

    // A guest's token opens one board. A notebook's also names its code, since the uid outlasts that.
    function tokenFits(member) {
      return isAccount()
        || (request.auth.token.boardId == member.boardId
          && request.auth.token.get('inviteId', member.inviteId) == member.inviteId);
    }

    function seesSharedTemplates(practiceId) {
      return isStaff(practiceId)
        && get(practice(practiceId)).data.plan == 'organisation'
        && get(practice(practiceId)).data.planStatus != 'cancelled';
    }

    // Staff keep a membership only while the team and the plan still give it to them.
    function holds(member) {
      return tokenFits(member)
        && (member.practiceId == null
          || (member.via == 'owner' && isStaff(member.practiceId))
          || (member.via == 'admin' && seesTeam(member.practiceId))
          || (member.via == 'team' && seesSharedTemplates(member.practiceId)
            && get(/databases/$(database)/documents/boards/$(member.boardId)).data.sharedWithTeam));
    }

    function isBoardMember(boardId) {
      return request.auth != null && holds(myMembership(boardId));
    }

    function mayDraw(boardId) {
      let member = myMembership(boardId);
      return request.auth != null && holds(member) && member.scope != 'view'
        && (member.via != 'admin' || get(practice(member.practiceId)).data.planStatus == 'active');
    }

    function isBoardTeacher(boardId) {
      return mayDraw(boardId) && myMembership(boardId).role == 'teacher';
    }

    function worksOn(board) {
      return (isAccount() && isUser(board.ownerId)
          && (board.practiceId == null || isStaff(board.practiceId)))
        || (board.practiceId != null && seesTeam(board.practiceId));
    }

    match /boards/{boardId} {
      allow get: if isBoardMember(boardId);
      allow read: if worksOn(resource.data);
      allow read: if isVerified() && request.auth.uid in resource.data.viewerIds;
      allow read: if resource.data.sharedWithTeam == true
        && seesSharedTemplates(resource.data.practiceId);

      match /members/{uid} {
        // Anyone may watch their own, even while there is none: that is how they learn it has gone.
        allow get: if isUser(uid)
          && (isAccount() || request.auth.token.boardId == boardId)
          && (resource == null || tokenFits(resource.data));
        allow read: if isBoardMember(boardId);
      }

      match /edits/{editId} {
        function isSound(edit) {
          return edit.keys().hasOnly(['writerId', 'at', 'touchesOthers', 'elements'])
            && editId.matches('[A-Za-z0-9_-]{1,64}')
            && edit.writerId == request.auth.uid
            && edit.at == request.time
            && edit.elements is bytes && edit.elements.size() <= 256 * 1024
            && (edit.touchesOthers == false
              || (edit.touchesOthers == true && myMembership(boardId).scope == 'all'));
        }

        allow read: if isBoardMember(boardId);
        allow create: if mayDraw(boardId) && isSound(request.resource.data);
      }

      match /changeMarks/{uid} {
        allow create, update: if isUser(uid) && mayDraw(boardId)
          && request.resource.data.keys().hasOnly(['at'])
          && request.resource.data.at == request.time;
      }

      match /checkpoints/{partId} {
        allow read: if isBoardMember(boardId);
      }

      match /room/{name} {
        allow get: if isBoardMember(boardId);
      }

      match /presence/{uid} {
        function isSound(presence) {
          return presence.keys().hasOnly(['uid', 'at', 'signals', 'draft'])
            && presence.uid == uid
            && presence.at == request.time
            && presence.signals is string && presence.signals.size() <= 4096
            && (presence.draft == null
              || (presence.draft is bytes && presence.draft.size() <= 32 * 1024 && mayDraw(boardId)));
        }

        allow read: if isBoardMember(boardId);
        allow create, update: if isUser(uid) && isBoardMember(boardId)
          && isSound(request.resource.data);
      }
    }

    match /inviteCodes/{code} {
      allow read: if worksOn(get(/databases/$(database)/documents/boards/$(resource.data.boardId)).data);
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
