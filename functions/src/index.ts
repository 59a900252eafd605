import { isDeepStrictEqual } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { completeSignUpRequestSchema } from '../../src/domain/accounts/schemas';
import {
  acceptCaregiverInviteRequestSchema,
  cancelCaregiverInviteRequestSchema,
  createCaregiverInviteRequestSchema,
  removeCaregiverRequestSchema,
} from '../../src/domain/caregivers/schemas';
import { signInLegacyMemberRequestSchema } from '../../src/domain/legacy/schemas';
import { registerSerialRequestSchema } from '../../src/domain/points/schemas';
import { FUNCTIONS_REGION } from '../../src/domain/region';
import {
  cancelOrderRequestSchema,
  placeOrderRequestSchema,
} from '../../src/domain/rewards/schemas';
import { SECOND_MS } from '../../src/domain/time/durations';
import {
  importEntriesRequestSchema,
  listImportsRequestSchema,
  previewImportRequestSchema,
  undoImportRequestSchema,
} from '../../src/domain/transfer/schemas';
import { handleCompleteSignUp } from './accounts/completeSignUp';
import { handleDeleteAccount, handleResumeDeletions } from './accounts/deleteAccount';
import { handleAcceptCaregiverInvite } from './caregivers/acceptInvite';
import { handleCancelCaregiverInvite, handleCreateCaregiverInvite } from './caregivers/invites';
import { handleRemoveCaregiver } from './caregivers/removeCaregiver';
import { handleSyncNickname } from './caregivers/syncNickname';
import { handleTransferEntries } from './caregivers/transferEntries';
import { handleReportCreated, reportSchema } from './chat/reports';
import { getCaregiverIds } from './children/childStore';
import { handlePurgeChild } from './children/purgeChild';
import { handleSyncPublication } from './content/syncPublication';
import { handleImportEntries } from './imports/importEntries';
import { handleListImports } from './imports/listImports';
import { handlePreviewImport } from './imports/previewImport';
import { handleUndoImport } from './imports/undoImport';
import { handleSignInLegacyMember } from './legacy/signInLegacyMember';
import { handleReconcilePresence, handleReviewPresence } from './map/reconcilePresence';
import { handleUpdatePresence, updatePresenceRequestSchema } from './map/updatePresence';
import { handleExpirePoints } from './points/expirePoints';
import { handleRegisterSerial } from './points/registerSerial';
import { handleCancelOrder } from './rewards/cancelOrder';
import { handlePlaceOrder } from './rewards/placeOrder';
import { createGuestCallable, createMemberCallable } from './shared/callable';
import { parseDocument } from './shared/documents';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION });

export const signInLegacyMember = createGuestCallable(
  signInLegacyMemberRequestSchema,
  (firestore, now, request) => handleSignInLegacyMember(firestore, getAuth(), now, request),
);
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
export const updatePresence = createMemberCallable(
  updatePresenceRequestSchema,
  handleUpdatePresence,
);
export const createCaregiverInvite = createMemberCallable(
  createCaregiverInviteRequestSchema,
  handleCreateCaregiverInvite,
);
export const cancelCaregiverInvite = createMemberCallable(
  cancelCaregiverInviteRequestSchema,
  handleCancelCaregiverInvite,
);
export const acceptCaregiverInvite = createMemberCallable(
  acceptCaregiverInviteRequestSchema,
  handleAcceptCaregiverInvite,
);
export const removeCaregiver = createMemberCallable(
  removeCaregiverRequestSchema,
  handleRemoveCaregiver,
);
export const previewImport = createMemberCallable(
  previewImportRequestSchema,
  (firestore, _now, uid, request) => handlePreviewImport(firestore, uid, request),
);
export const importEntries = createMemberCallable(importEntriesRequestSchema, handleImportEntries);
export const listImports = createMemberCallable(
  listImportsRequestSchema,
  (firestore, _now, uid, request) => handleListImports(firestore, uid, request),
);
export const undoImport = createMemberCallable(undoImportRequestSchema, handleUndoImport);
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

export const transferCaregiverEntries = onDocumentUpdated(
  { document: 'children/{childId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    const remainingIds = getCaregiverIds(data?.after);
    const removedIds = getCaregiverIds(data?.before).filter((uid) => !remainingIds.includes(uid));
    for (const uid of removedIds) await handleTransferEntries(getFirestore(), params.childId, uid);
  },
);

export const syncMemberNickname = onDocumentUpdated(
  { document: 'users/{uid}', retry: true },
  async ({ data, params }) => {
    const isRenamed = data?.before.get('nickname') !== data?.after.get('nickname');
    if (isRenamed) await handleSyncNickname(getFirestore(), Date.now(), params.uid);
  },
);

export const hideReportedMessage = onDocumentCreated(
  { document: 'reports/{reportId}', retry: true },
  ({ data }) => handleReportCreated(getFirestore(), parseDocument(reportSchema, data)),
);

export const withdrawPresence = onDocumentUpdated(
  { document: 'users/{uid}', retry: true },
  async ({ data, params }) => {
    const hasOptedOut = data?.before.get('mapVisible') === true && !data.after.get('mapVisible');
    if (hasOptedOut) await handleReconcilePresence(getFirestore(), Date.now(), params.uid);
  },
);

export const syncPresenceBand = onDocumentWritten(
  { document: 'children/{childId}', retry: true },
  async ({ data }) => {
    // Only an account deletion removes the document, and it has a step for the presence.
    if (!data?.after.exists) return;
    const canChangeBand = ['birthDate', 'isActive', 'deleted', 'caregiverIds'].some(
      (field) => !isDeepStrictEqual(data.before.get(field), data.after.get(field)),
    );
    if (!canChangeBand) return;
    const memberIds = new Set([
      z.string().parse(data.after.get('userId')),
      ...getCaregiverIds(data.before),
      ...getCaregiverIds(data.after),
    ]);
    for (const uid of memberIds) await handleReconcilePresence(getFirestore(), Date.now(), uid);
  },
);

export const reviewPresence = onSchedule(
  { schedule: '15 0 * * *', timeZone: 'Asia/Tokyo', timeoutSeconds: 1800, retryCount: 3 },
  () => handleReviewPresence(getFirestore(), Date.now()),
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
