import type { DecodedIdToken } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { type CallableOptions, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { Refusal } from './refusal';

type MemberHandler<Request, Response> = (
  firestore: Firestore,
  now: number,
  uid: string,
  request: Request,
  token: DecodedIdToken,
) => Promise<Response>;

function parseRequest<Request>(requestSchema: z.ZodType<Request>, data: unknown): Request {
  const request = requestSchema.safeParse(data);
  if (!request.success) throw new Refusal('invalidRequest', z.prettifyError(request.error));
  return request.data;
}

/** A callable that needs no sign-in and hands the validated payload to `handleRequest`. */
export function createGuestCallable<Request, Response>(
  requestSchema: z.ZodType<Request>,
  handleRequest: (firestore: Firestore, now: number, request: Request) => Promise<Response>,
) {
  return onCall<unknown>(({ data }) =>
    handleRequest(getFirestore(), Date.now(), parseRequest(requestSchema, data)),
  );
}

/** A callable that requires sign-in and hands the validated payload to `handleRequest`. */
export function createMemberCallable<Request, Response>(
  requestSchema: z.ZodType<Request>,
  handleRequest: MemberHandler<Request, Response>,
  options: CallableOptions = {},
) {
  return onCall<unknown>(options, ({ auth, data }) => {
    if (!auth) throw new Refusal('signInRequired', 'request.auth is missing');
    const request = parseRequest(requestSchema, data);
    return handleRequest(getFirestore(), Date.now(), auth.uid, request, auth.token);
  });
}
