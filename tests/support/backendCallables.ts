import { z } from 'zod';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import { refusalReasonSchema } from '../../src/domain/refusals';
import { FUNCTIONS_REGION } from '../../src/domain/region';
import { EMULATOR_HOST } from './backend';

const responseSchema = z.union([
  z
    .object({ error: z.object({ details: z.object({ reason: refusalReasonSchema }) }) })
    .transform(({ error }) => ({ outcome: error.details.reason, result: undefined })),
  z
    .object({ result: z.record(z.string(), z.unknown()) })
    .transform(({ result }) => ({ outcome: 'success', result })),
]);

/** Calls the Functions emulator. `outcome` is `success` or the refusal's reason. */
export async function callFunction(user: { idToken: string } | null, name: string, data: unknown) {
  const response = await fetch(
    `http://${EMULATOR_HOST}:${TEST_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(user && { Authorization: `Bearer ${user.idToken}` }),
      },
      body: JSON.stringify({ data }),
    },
  );
  const body = await response.text();
  const parsedBody = responseSchema.safeParse(JSON.parse(body));
  if (!parsedBody.success) throw new Error(`function name=${name} failed with body=${body}`);
  return parsedBody.data;
}
