rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever is not allowed here is refused. Functions write with the Admin SDK, past these rules.

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isPiece(value) {
      return value is bytes && value.size() <= 100000;
    }

    function isFullUnlessLast(pieces, index) {
      return index >= pieces.size() - 1 || (pieces[index] is bytes && pieces[index].size() == 100000);
    }

    // A phone cannot read a longer piece, so more bytes are a list of them (src/domain/storedBytes.ts).
    function isStoredBytes(value) {
      return isPiece(value)
        || (value is list && value.size() >= 2 && value.size() <= 9 && isPiece(value[value.size() - 1])
          && isFullUnlessLast(value, 0) && isFullUnlessLast(value, 1) && isFullUnlessLast(value, 2)
          && isFullUnlessLast(value, 3) && isFullUnlessLast(value, 4) && isFullUnlessLast(value, 5)
          && isFullUnlessLast(value, 6) && isFullUnlessLast(value, 7));
    }

    function byteCount(value) {
      return value is bytes ? value.size() : (value.size() - 1) * 100000 + value[value.size() - 1].size();
    }

    // All that an invitation grants needs a confirmed address. Guests have none.
    function isVerified() {
      return request.auth != null && request.auth.token.get('email_verified', false);
    }

    // Signed in, and not with an invitation code. A guest is also known by their uid, since adding a
    // password would shed their claims. Someone who registered another person's address is shut
    // out as soon as its owner claims it, although their token lasts another hour.
    function isAccount() {
      return request.auth != null
        && !request.auth.token.get('guest', false) && !request.auth.uid.matches('guest-.*')
        && (isVerified() || !exists(/databases/$(database)/documents/reclaimedLogins/$(request.auth.uid)));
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

    function teachesOrOversees(row) {
      return (isUser(row.teacherId) && isStaff(row.practiceId)) || seesTeam(row.practiceId);
    }

    function inFamily(row) {
      return isVerified() && request.auth.uid in row.viewerIds;
    }

    match /organisations/{practiceId} {
      allow get: if isStaff(practiceId);

      match /team/{uid} {
        allow get: if isAccount() && isUser(uid);
        allow read: if seesTeam(practiceId);
      }

      match /invitations/{invitationId} {
        allow read: if seesTeam(practiceId);
      }
    }

    match /profiles/{uid} {
      allow get: if isAccount() && isUser(uid);

      // Private even from a centre's admins.
      match /lessonNotes/{lessonId} {
        allow get: if isAccount() && isUser(uid) && resource == null;
        allow read: if isUser(uid) && isStaff(resource.data.practiceId);
      }
    }

    match /contacts/{contactId} {
      allow read: if inFamily(resource.data);
      allow read: if isStaff(resource.data.practiceId)
        && (request.auth.uid in resource.data.teacherIds || seesTeam(resource.data.practiceId));
    }

    match /lessons/{lessonId} {
      allow read: if inFamily(resource.data) || teachesOrOversees(resource.data);
    }

    match /wrapUps/{wrapUpId} {
      allow read: if inFamily(resource.data) || teachesOrOversees(resource.data);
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
        && get(practice(practiceId)).data.planStatus == 'active';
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

    function runsBoard(board) {
      return worksOn(board)
        || (isAccount() && request.auth.uid in board.get('coverIds', []) && isStaff(board.practiceId));
    }

    match /boards/{boardId} {
      allow get: if isBoardMember(boardId);
      allow get: if runsBoard(resource.data);
      allow list: if worksOn(resource.data);
      allow read: if inFamily(resource.data);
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
        function isSoundEdit(edit) {
          return edit.keys().hasOnly(['writerId', 'at', 'touchesOthers', 'elements'])
            && editId.matches('[A-Za-z0-9_-]{1,64}')
            && edit.writerId == request.auth.uid
            && edit.at == request.time
            && isStoredBytes(edit.elements) && byteCount(edit.elements) <= 256 * 1024
            && (edit.touchesOthers == false
              || (edit.touchesOthers == true && myMembership(boardId).scope == 'all'));
        }

        allow read: if isBoardMember(boardId);
        allow create: if mayDraw(boardId) && isSoundEdit(request.resource.data);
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
        function isSoundPresence(presence) {
          return presence.keys().hasOnly(['uid', 'at', 'signals', 'draft'])
            && presence.uid == uid
            && presence.at == request.time
            && presence.signals is string && presence.signals.size() <= 4096
            && (presence.draft == null
              || (presence.draft is bytes && presence.draft.size() <= 32 * 1024 && mayDraw(boardId)));
        }

        allow read: if isBoardMember(boardId);
        allow create, update: if isUser(uid) && isBoardMember(boardId)
          && isSoundPresence(request.resource.data);
      }
    }

    match /inviteCodes/{code} {
      allow read: if runsBoard(get(/databases/$(database)/documents/boards/$(resource.data.boardId)).data);
    }

    // A board's thumbnail is also for those who see it in a list and have not opened it yet.
    function seesThumbnail(board, assetId) {
      return board.thumbnailPath == assetId
        && (worksOn(board)
          || inFamily(board)
          || (board.sharedWithTeam == true && seesSharedTemplates(board.practiceId)));
    }

    function seesAsset(boardId, assetId) {
      return exists(/databases/$(database)/documents/boards/$(boardId)/members/$(request.auth.uid))
        ? isBoardMember(boardId)
        : seesThumbnail(get(/databases/$(database)/documents/boards/$(boardId)).data, assetId);
    }

    match /boards/{boardId}/assets/{assetId} {
      allow get: if seesAsset(boardId, assetId);
    }

    match /media/{mediaId} {
      // The server reserves each file for one uploader, within a guest's allowance.
      function reservation() {
        return get(/databases/$(database)/documents/mediaReservations/$(mediaId)).data;
      }

      // A write may be repeated, since its answer can be lost, but never changed.
      function uploaderWritesOnce() {
        return isUser(reservation().ownerId)
          && (resource == null || resource.data == request.resource.data);
      }

      function isPdfWithinLimits(file) {
        return file.kind == 'pdf' && file.mimeType == 'application/pdf'
          && file.bytes <= 50 * 1024 * 1024
          && file.pageCount is int && file.pageCount >= 1 && file.pageCount <= 300;
      }

      function isImageWithinLimits(file) {
        return file.kind == 'image' && file.mimeType in ['image/jpeg', 'image/png']
          && file.bytes <= 20 * 1024 * 1024
          && file.pageCount == null;
      }

      function isManifest(file) {
        return file.keys().hasOnly(['ownerId', 'hash', 'kind', 'mimeType', 'bytes', 'pageCount'])
          && file.ownerId == request.auth.uid
          && file.hash == reservation().hash
          && file.bytes is int && file.bytes == reservation().bytes
          && (isPdfWithinLimits(file) || isImageWithinLimits(file));
      }

      // Every chunk but the last is full, so a file can be no larger than was reserved.
      function isChunk(chunk, index) {
        let rest = reservation().bytes - int(index) * 900000;
        return index.matches('0|[1-9][0-9]?') && rest > 0
          && chunk.keys().hasOnly(['data']) && isStoredBytes(chunk.data)
          && byteCount(chunk.data) == (rest < 900000 ? rest : 900000);
      }

      // Rules cannot search boards, so a reader's grant names one that holds this file.
      function opens(grant) {
        return seesAsset(grant.boardId, grant.assetId)
          && get(/databases/$(database)/documents/boards/$(grant.boardId)/assets/$(grant.assetId))
            .data.storagePath == 'media/' + mediaId;
      }

      function isGranted() {
        return request.auth != null
          && opens(get(/databases/$(database)/documents/media/$(mediaId)/grants/$(request.auth.uid)).data);
      }

      allow get: if isGranted();
      allow create, update: if uploaderWritesOnce() && isManifest(request.resource.data);

      match /chunks/{index} {
        allow get: if isGranted();
        allow create, update: if uploaderWritesOnce() && isChunk(request.resource.data, index);
      }

      match /grants/{uid} {
        allow create, update: if isUser(uid)
          && request.resource.data.keys().hasOnly(['boardId', 'assetId'])
          && opens(request.resource.data);
      }
    }

    // A board's call.
    match /boards/{boardId} {
      match /liveLessons/{lessonId} {
        allow read: if isBoardMember(boardId);
      }

      match /callers/{uid} {
        function isSound(caller) {
          return caller.keys().hasOnly(['session', 'joinedAt', 'mutes'])
            && caller.session is string && caller.session.size() <= 64
            && (caller.joinedAt == request.time || caller.joinedAt == resource.data.joinedAt)
            && caller.mutes is map
            && (caller.mutes.size() == 0 || (caller.mutes.size() <= 20 && isBoardTeacher(boardId)));
        }

        allow read: if isBoardMember(boardId);
        allow create, update: if isUser(uid) && isBoardMember(boardId)
          && isSound(request.resource.data);
        allow delete: if isUser(uid);
      }

      match /signals/{signalId} {
        function isSound(signal) {
          return signal.keys().hasOnly(['from', 'to', 'body', 'sentAt'])
            && signalId == signal.from + '~' + signal.to
            && signal.body is string && signal.body.size() <= 48 * 1024
            && signal.sentAt == request.time
            && exists(/databases/$(database)/documents/boards/$(boardId)/members/$(signal.to));
        }

        allow read: if isUser(resource.data.to) && isBoardMember(boardId);
        allow create, update: if isUser(request.resource.data.from) && isBoardMember(boardId)
          && isSound(request.resource.data);
      }

      match /heartbeats/{runId} {
        function begins(run) {
          return run.keys().hasOnly(['uid', 'peerIds', 'from', 'to', 'left'])
            && run.peerIds is list && run.peerIds.size() < 20 && run.peerIds.join('').size() <= 4096
            && run.from == request.time && run.to == request.time && run.left == false;
        }

        // A run cannot be stretched over a silence, or past hanging up.
        function carriesOn(run, before) {
          return run.diff(before).affectedKeys().hasOnly(['to', 'left'])
            && run.to == request.time && run.left is bool
            && !before.left && request.time < before.to + duration.value(90, 's');
        }

        allow read: if isBoardTeacher(boardId);
        allow create: if isUser(request.resource.data.uid) && isBoardMember(boardId)
          && begins(request.resource.data);
        allow update: if isUser(resource.data.uid) && isBoardMember(boardId)
          && carriesOn(request.resource.data, resource.data);
      }

      match /chat/{messageId} {
        function isSound(message) {
          return message.keys().hasOnly(['uid', 'text', 'sentAt'])
            && message.text is string && message.text.size() > 0 && message.text.size() <= 1000
            && message.sentAt == request.time;
        }

        function cameAfter(member) {
          return !('joinedAt' in member) || resource.data.sentAt >= member.joinedAt;
        }

        allow read: if isBoardMember(boardId) && cameAfter(myMembership(boardId));
        allow create: if isUser(request.resource.data.uid) && isBoardMember(boardId)
          && isSound(request.resource.data);
      }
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
      return teachesOrOversees(row) || paysAs(row.payerId);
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
  }
}
