import { randomUUID } from 'node:crypto';

import { handleSyncPublication } from '../../functions/src/content/syncPublication';
import { contentSchema } from '../../src/domain/content/schemas';
import { addCalendarMonths, getJapanDate } from '../../src/domain/time/calendar';
import { connectOperator } from '../support/operator';

const operator = connectOperator();
const { runCommand, readDocument, writeInputFile, writeDocuments } = operator;

const readContent = async (id: string) => contentSchema.parse(await readDocument(`content/${id}`));

function writeMarkdownFile(overrides: Record<string, string>, body = 'First.\n\nSecond.') {
  const fields = {
    kind: 'campaign',
    locale: 'ja',
    title: '春',
    publishedAt: '2020/1/5',
    ...overrides,
  };
  const lines = Object.entries(fields).map(([name, value]) => `${name}: ${value}`);
  return writeInputFile(`---\n${lines.join('\n')}\n---\n${body}\n`.replace(/\n/g, '\r\n'), 'md');
}

async function importItem(overrides: Record<string, string> = {}, body?: string) {
  const id = randomUUID();
  const filePath = writeMarkdownFile({ id, ...overrides }, body);
  return { id, filePath, ...(await runCommand('content', 'import', filePath)) };
}

describe('content import', () => {
  it('publishes a Markdown file', async () => {
    const { id } = await importItem();
    expect(await readContent(id)).toMatchObject({
      title: '春',
      body: 'First.\n\nSecond.',
      isPublished: true,
    });
  });

  it('reads a CSV time as Japan time', async () => {
    const csv = 'id,kind,locale,title,body,publishedAt\ntip-1,tip,en,Naps,Text,2020/1/5 9:30';
    await runCommand('content', 'import', writeInputFile(csv));
    expect((await readContent('tip-1')).publishedAt).toBe(Date.parse('2020-01-05T09:30+09:00'));
  });

  it('includes the whole day of an expiresAt without a time', async () => {
    const { id } = await importItem({ expiresAt: '2099-03-31' });
    expect((await readContent(id)).expiresAt).toBe(Date.parse('2099-04-01T00:00+09:00'));
  });

  it('leaves a future item unpublished', async () => {
    const { id } = await importItem({ publishedAt: '2099/1/1' });
    expect((await readContent(id)).isPublished).toBe(false);
  });

  it.each<[Record<string, string>, string]>([
    [{ mediaUrl: 'http://example.com/a.mp4' }, 'field mediaUrl: is not an HTTPS URL'],
    [{ kind: 'video' }, 'field mediaUrl: is required'],
    [{ minAgeMonths: '6', maxAgeMonths: '3' }, 'field maxAgeMonths'],
    [{ minAge: '6' }, 'minAge'],
    [{ publishedAt: '2020-01-05T09:00Z' }, 'field publishedAt'],
    [{ title: '[unclosed' }, 'front matter'],
  ])('rejects %j', async (overrides, message) => {
    expect((await importItem(overrides)).errorOutput).toContain(message);
  });

  it('rejects markup that the app would show literally', async () => {
    expect((await importItem({}, 'A **bold** word')).errorOutput).toContain('"**bold**" is markup');
  });

  it('writes nothing when a later file is invalid', async () => {
    const filePaths = [writeMarkdownFile({ id: 'valid' }), writeMarkdownFile({ locale: 'fr' })];
    expect((await runCommand('content', 'import', ...filePaths)).exitCode).toBe(1);
    expect(await readDocument('content/valid')).toBeUndefined();
  });
});

describe('content list', () => {
  it('prints an item with its status and Japan time', async () => {
    const { id } = await importItem();
    const { output } = await runCommand('content', 'list');
    expect(output).toContain(`${id}\tpublished\tcampaign\tja\t2020-01-05 00:00\t\t春`);
  });
});

describe('content withdraw', () => {
  it('is not undone by the scheduled job', async () => {
    const { id } = await importItem();
    await runCommand('content', 'withdraw', id);
    await handleSyncPublication(operator.firestore, Date.now());
    expect((await readContent(id)).isPublished).toBe(false);
  });

  it('is not undone by a rerun of the import', async () => {
    const { id, filePath } = await importItem();
    await runCommand('content', 'withdraw', id);
    await runCommand('content', 'import', filePath);
    expect((await readContent(id)).isPublished).toBe(false);
  });
});

describe('content list-recipients', () => {
  interface RecipientOptions {
    ageMonths?: number;
    campaigns?: boolean;
    deleted?: boolean;
    pushToken?: string;
  }

  async function createRecipient({
    ageMonths = 4,
    campaigns,
    deleted = false,
    pushToken = randomUUID(),
  }: RecipientOptions = {}) {
    const userId = randomUUID();
    const birthDate = addCalendarMonths(getJapanDate(Date.now()), -ageMonths);
    const notifications = campaigns === undefined ? {} : { campaigns };
    await writeDocuments([
      { path: `users/${userId}`, fields: { pushToken, notifications } },
      {
        path: `children/${userId}`,
        fields: { userId, name: '', birthDate, isActive: true, deleted },
      },
    ]);
    return pushToken;
  }

  async function listTokens() {
    const { id } = await importItem({ minAgeMonths: '3', maxAgeMonths: '5' });
    const { exitCode, output } = await runCommand('content', 'list-recipients', id);
    expect(exitCode).toBe(0);
    return output.split('\n');
  }

  it.each<RecipientOptions>([{ ageMonths: 9 }, { campaigns: false }, { deleted: true }])(
    'omits a member with %j',
    async (options) => {
      const token = await createRecipient(options);
      expect(await listTokens()).not.toContain(token);
    },
  );

  it('lists the caregiver of a matching child', async () => {
    const caregiverId = randomUUID();
    const birthDate = addCalendarMonths(getJapanDate(Date.now()), -4);
    await writeDocuments([
      { path: `users/${caregiverId}`, fields: { pushToken: 'caregiver' } },
      {
        path: `children/${randomUUID()}`,
        fields: {
          userId: 'owner',
          caregiverIds: [caregiverId],
          name: '',
          birthDate,
          isActive: true,
        },
      },
    ]);
    expect(await listTokens()).toContain('caregiver');
  });

  it('lists a shared device once', async () => {
    await createRecipient({ pushToken: 'shared' });
    await createRecipient({ pushToken: 'shared' });
    expect((await listTokens()).filter((token) => token === 'shared')).toHaveLength(1);
  });

  it('lists matching members beyond the first page', async () => {
    const tokens = await Promise.all(Array.from({ length: 35 }, () => createRecipient()));
    expect(await listTokens()).toEqual(expect.arrayContaining(tokens));
  });

  it('rejects an item that is not a campaign', async () => {
    const { id } = await importItem({ kind: 'news' });
    expect((await runCommand('content', 'list-recipients', id)).errorOutput).toContain('kind=news');
  });
});
