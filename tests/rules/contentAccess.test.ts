import { randomUUID } from 'node:crypto';

import { type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { loadRules } from '../support/backendRules';
import { expectDenied } from '../support/rulesProject';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await loadRules(`demo-rules-${randomUUID().slice(0, 8)}`);
  await environment.withSecurityRulesDisabled(async (context) => {
    const content = context.firestore().collection('content');
    await content.doc('published').set({ isPublished: true });
    await content.doc('draft').set({ isPublished: false });
  });
});

afterAll(() => environment.cleanup());

describe.each(['member', null])('uid=%s', (uid) => {
  function getContent() {
    const context = uid
      ? environment.authenticatedContext(uid)
      : environment.unauthenticatedContext();
    return context.firestore().collection('content');
  }

  it('gets published content', async () => {
    expect((await getContent().doc('published').get()).exists).toBe(true);
  });

  it('lists published content', async () => {
    expect((await getContent().where('isPublished', '==', true).get()).size).toBe(1);
  });

  it('cannot get a draft', () => expectDenied(getContent().doc('draft').get()));
  it('cannot list without the isPublished filter', () => expectDenied(getContent().get()));
  it('cannot create', () => expectDenied(getContent().add({ isPublished: true })));
  it('cannot update', () => expectDenied(getContent().doc('published').update({ title: 'New' })));
  it('cannot delete', () => expectDenied(getContent().doc('published').delete()));
});
