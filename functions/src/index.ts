import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { completeSignUpRequestSchema } from '../../src/domain/accounts/schemas';
import { registerSerialRequestSchema } from '../../src/domain/points/schemas';
import { FUNCTIONS_REGION } from '../../src/domain/region';
import {
  cancelOrderRequestSchema,
  placeOrderRequestSchema,
} from '../../src/domain/rewards/schemas';
import { SECOND_MS } from '../../src/domain/time/durations';
import { handleCompleteSignUp } from './accounts/completeSignUp';
import { handleDeleteAccount, handleResumeDeletions } from './accounts/deleteAccount';
import { handlePurgeChild } from './children/purgeChild';
import { handleSyncPublication } from './content/syncPublication';
import { handleExpirePoints } from './points/expirePoints';
import { handleRegisterSerial } from './points/registerSerial';
import { handleCancelOrder } from './rewards/cancelOrder';
import { handlePlaceOrder } from './rewards/placeOrder';
import { createMemberCallable } from './shared/callable';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION });

export const completeSignUp = createMemberCallable(
  completeSignUpRequestSchema,
  (firestore, now, uid, request, { email = '' }) =>
    handleCompleteSignUp(firestore, now, uid, request, email),
);
export const deleteAccount = createMemberCallable(
  z.object({}),
  (firestore, now, uid, _request, token) =>
    handleDeleteAccount(firestore, getAuth(), now, {
      uid,
      signedInAt: token.auth_time * SECOND_MS,
    }),
  { timeoutSeconds: 540 },
);
export const registerSerial = createMemberCallable(
  registerSerialRequestSchema,
  handleRegisterSerial,
);
export const placeOrder = createMemberCallable(placeOrderRequestSchema, handlePlaceOrder);
export const cancelOrder = createMemberCallable(cancelOrderRequestSchema, handleCancelOrder);
export const getServerTime = createMemberCallable(z.object({}), async (_firestore, now) => ({
  now,
}));

export const purgeChild = onDocumentWritten(
  { document: 'children/{childId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    const isNewlyDeleted = data?.after.get('deleted') === true && !data.before.get('deleted');
    if (isNewlyDeleted) await handlePurgeChild(getFirestore(), params.childId);
  },
);

export const expirePoints = onSchedule(
  { schedule: '5 0 * * *', timeZone: 'Asia/Tokyo', timeoutSeconds: 1800, retryCount: 3 },
  () => handleExpirePoints(getFirestore(), Date.now()),
);

export const resumeDeletions = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 840 },
  () => handleResumeDeletions(getFirestore(), getAuth()),
);

export const syncPublication = onSchedule('every 5 minutes', () =>
  handleSyncPublication(getFirestore(), Date.now()),
);
