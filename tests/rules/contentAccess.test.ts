import { connectRules, expectDenied } from '../support/rulesProject';

const { connectAs, writeAsServer } = connectRules();

beforeAll(async () => {
  await writeAsServer('content/published', { isPublished: true });
  await writeAsServer('content/draft', { isPublished: false });
});

describe.each(['member', null])('uid=%s', (uid) => {
  const getContent = () => connectAs(uid).collection('content');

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
