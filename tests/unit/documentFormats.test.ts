import { z } from 'zod';

import { profileSchema } from '@/domain/accounts/schemas';
import { blockSchema, chatMessageSchema } from '@/domain/chat/schemas';
import { childSchema } from '@/domain/children/schemas';
import { contentSchema } from '@/domain/content/schemas';
import { stockAnchorSchema } from '@/domain/diapers/schemas';
import { logEntrySchema } from '@/domain/log/schemas';
import { mapTallySchema } from '@/domain/map/publishing';
import { mapCountsSchema } from '@/domain/map/schemas';
import { registrationCounterSchema } from '@/domain/points/registrationLimits';
import {
  pointLotSchema,
  pointTxnSchema,
  productSchema,
  serialSchema,
} from '@/domain/points/schemas';
import { orderSchema, prizeSchema } from '@/domain/rewards/schemas';
import { instantSchema } from '@/domain/time/schemas';

import { attemptLogSchema as inviteAttemptLogSchema } from '../../functions/src/caregivers/acceptInvite';
import { inviteSchema } from '../../functions/src/caregivers/invites';
import { reportSchema } from '../../functions/src/chat/reports';
import { importRecordSchema } from '../../functions/src/imports/importStore';
import { attemptLogSchema as legacyAttemptLogSchema } from '../../functions/src/legacy/attempts';
import { legacyRecordSchema } from '../../functions/src/legacy/records';
import { presenceSchema } from '../../functions/src/map/presence';
import { pointAdjustmentSchema } from '../../functions/src/points/adjustPoints';
import { reviewSchema } from '../../operator/commands/reports';
import { listFixtureDocuments } from '../support/fixtures';

const SCHEMAS_BY_COLLECTION: Record<string, z.ZodType> = {
  // Only a query and the rules read these two, so they have no schema of their own.
  accountDeletions: z.object({ isComplete: z.boolean() }),
  chatRateLimits: z.object({ sentAt: instantSchema }),
  blocks: blockSchema,
  caregiverInvites: inviteSchema,
  chatReviews: reviewSchema,
  children: childSchema,
  content: contentSchema,
  diaperStocks: stockAnchorSchema,
  inviteAttempts: inviteAttemptLogSchema,
  legacyAttempts: legacyAttemptLogSchema,
  legacyMembers: legacyRecordSchema,
  logEntries: logEntrySchema,
  logImports: importRecordSchema,
  mapCounts: mapCountsSchema,
  mapPresence: presenceSchema,
  mapTallies: mapTallySchema,
  messages: chatMessageSchema,
  orders: orderSchema,
  pointAdjustments: pointAdjustmentSchema,
  pointLots: pointLotSchema,
  pointTxns: pointTxnSchema,
  prizes: prizeSchema,
  products: productSchema,
  registrationCounters: registrationCounterSchema,
  reports: reportSchema,
  serials: serialSchema,
  users: profileSchema,
};

const documents = listFixtureDocuments();

describe('the documents of version 1', () => {
  it('cover every collection', () => {
    const collectionNames = new Set(documents.map(({ collectionName }) => collectionName));

    expect(collectionNames).toEqual(new Set(Object.keys(SCHEMAS_BY_COLLECTION)));
  });

  it.each(documents)('open $path', ({ collectionName, id, fields }) => {
    expect(SCHEMAS_BY_COLLECTION[collectionName]?.safeParse({ ...fields, id })).toEqual({
      success: true,
      data: expect.anything(),
    });
  });
});
