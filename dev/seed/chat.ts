import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { getJapanDate } from '../../src/domain/time/calendar';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { writeDocuments } from './batches';
import { CONVERSATIONS } from './chatConversations';
import { getSampleUid } from './members';
import { createSampleMembers } from './sampleMembers';
import { TEST_LOGINS } from './samples';

/** Short enough for the latest conversation to end before the time of seeding. */
const REPLY_INTERVAL_MS = 7 * MINUTE_MS;

/** An author who is not a test login has no account. */
function getAuthorUid(nickname: string, now: number): string {
  const members = createSampleMembers(getJapanDate(now));
  const login = TEST_LOGINS.find(({ key }) => members[key].signUp.nickname === nickname);
  return login ? getSampleUid(login.key) : `sample-author-${Buffer.from(nickname).toString('hex')}`;
}

export function seedChat(firestore: Firestore, now: number): Promise<void> {
  const documents = CONVERSATIONS.flatMap(({ roomId, startedHoursAgo, lines }, conversationIndex) =>
    lines.map(([nickname, text], lineIndex) => ({
      path: `chatRooms/${roomId}/messages/sample-${conversationIndex}-${lineIndex}`,
      fields: {
        roomId,
        userId: getAuthorUid(nickname, now),
        nickname,
        text,
        createdAt: Timestamp.fromMillis(
          now - startedHoursAgo * HOUR_MS + lineIndex * REPLY_INTERVAL_MS,
        ),
        hidden: false,
        deleted: false,
      },
    })),
  );
  return writeDocuments(firestore, documents);
}
