import type { Firestore, Query } from 'firebase-admin/firestore';

import { parseDocument, readPages } from '../../functions/src/shared/documents';
import { profileSchema } from '../../src/domain/accounts/schemas';
import { type Child, childSchema } from '../../src/domain/children/schemas';
import type { Content } from '../../src/domain/content/schemas';
import { getChildAudience, matchesAnyAudience } from '../../src/domain/content/targeting';

/** The most values that an `in` filter takes. */
const MEMBER_PAGE_SIZE = 30;
const CHILD_PAGE_SIZE = 200;

const recipientSchema = profileSchema.pick({ id: true, pushToken: true, notifications: true });

async function fetchChildren(firstPageQuery: Query): Promise<Child[]> {
  const children: Child[] = [];
  for await (const page of readPages(firstPageQuery, CHILD_PAGE_SIZE)) {
    children.push(...page.map((snapshot) => parseDocument(childSchema, snapshot)));
  }
  return children.filter(({ deleted }) => !deleted);
}

/** The children that the members own or are caregivers of. */
async function fetchMemberChildren(firestore: Firestore, uids: string[]): Promise<Child[]> {
  const results = await Promise.all([
    fetchChildren(
      firestore.collection('children').where('userId', 'in', uids).limit(CHILD_PAGE_SIZE),
    ),
    fetchChildren(
      firestore
        .collection('children')
        .where('caregiverIds', 'array-contains-any', uids)
        .limit(CHILD_PAGE_SIZE),
    ),
  ]);
  return results.flat();
}

/** Yields each push token that `campaign` targets on `today`, once. */
export async function* readRecipientTokens(firestore: Firestore, campaign: Content, today: string) {
  // The toggle is no filter here, because it is on in a profile that lacks the field.
  const firstPageQuery = firestore
    .collection('users')
    .where('pushToken', '>', '')
    .orderBy('pushToken')
    .limit(MEMBER_PAGE_SIZE);
  let previousToken: string | null = null;

  for await (const page of readPages(firstPageQuery, MEMBER_PAGE_SIZE)) {
    const members = page
      .map((snapshot) => parseDocument(recipientSchema, snapshot))
      .filter(({ notifications }) => notifications.campaigns);
    if (members.length === 0) continue;
    const uids = members.map(({ id }) => id);
    const children = await fetchMemberChildren(firestore, uids);

    for (const { id, pushToken } of members) {
      const audiences = children
        .filter(({ userId, caregiverIds }) => userId === id || caregiverIds.includes(id))
        .map((child) => getChildAudience(child, today));
      // Members who share a device are adjacent in the query's order.
      if (pushToken === previousToken || !matchesAnyAudience(campaign, audiences)) continue;
      previousToken = pushToken;
      yield pushToken;
    }
  }
}
