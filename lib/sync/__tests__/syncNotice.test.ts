import { getSyncNotice } from '../syncNotice';

const session = { lastSyncedAt: 1000, skippedIds: [] };

it.each([null, 'offline'])(
  'returns no notice for errorCode %p after a complete sync',
  (errorCode) => {
    expect(getSyncNotice(errorCode, session)).toBeNull();
  },
);

it.each([
  ['Your sign-in has expired', 'sessionExpired', {}],
  ['Your account is being deleted', 'accountDeleting', {}],
  ['Couldn’t sync', 'recordRejected', {}],
  ['Your first sync hasn’t finished', 'offline', { lastSyncedAt: null }],
  ['Update Daybound', null, { skippedIds: ['main'] }],
])('returns "%s" for errorCode %p and session %j', (expectedTitle, errorCode, changes) => {
  expect(getSyncNotice(errorCode, { ...session, ...changes }).title).toBe(expectedTitle);
});
