import { connectRules, expectDenied } from '../support/rulesProject';

const COUNTS = { '5339461': 3 };

const { connectAs, writeAsServer } = connectRules();

beforeAll(async () => {
  await writeAsServer('users/owner', { mapVisible: true });
  await writeAsServer('users/otherMember', { mapVisible: true });
  await writeAsServer('mapCounts/3-5', { counts: COUNTS });
  await writeAsServer('mapPresence/owner', { userId: 'owner', cellId: '5339461' });
});

describe.each(['owner', 'otherMember', null])('uid=%s', (uid) => {
  const getCountsReference = (band = '3-5') => connectAs(uid).doc(`mapCounts/${band}`);
  const getPresenceReference = () => connectAs(uid).doc('mapPresence/owner');

  it('can read the counts', async () => {
    expect((await getCountsReference().get()).get('counts')).toEqual(COUNTS);
  });

  it('can read the missing counts of an empty band', async () => {
    expect((await getCountsReference('0-2').get()).exists).toBe(false);
  });

  it('cannot create counts', () => expectDenied(getCountsReference('0-2').set({ counts: COUNTS })));
  it('cannot update counts', () => expectDenied(getCountsReference().update({ counts: {} })));
  it('cannot delete counts', () => expectDenied(getCountsReference().delete()));

  it('cannot get a presence', () => expectDenied(getPresenceReference().get()));
  it('cannot list presences', () =>
    expectDenied(connectAs(uid).collection('mapPresence').where('userId', '==', 'owner').get()));
  it('cannot write a presence', () =>
    expectDenied(getPresenceReference().set({ userId: 'owner', cellId: '5339462' })));
  it('cannot delete a presence', () => expectDenied(getPresenceReference().delete()));

  it('cannot read the unpublished tallies', () =>
    expectDenied(connectAs(uid).collection('mapTallies').get()));
});
