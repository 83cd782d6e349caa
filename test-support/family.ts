import { recordsOf } from './ordering';

const IDENTITIES = {
  dana: { memberId: 'DEMO1001', dob: '1974-03-12' },
  noel: { memberId: 'DEMO2001', dob: '1988-11-02' },
};

/** One demo member offers another the right to manage their records, over the API of a `remoteBackend`. */
export async function invite(backend, owner, delegate) {
  const { post } = await recordsOf(backend, owner);
  await post('/family/invitations', {
    ...IDENTITIES[delegate],
    scope: 'manage',
  });
}

/** The same, accepted. */
export async function shareWith(backend, owner, delegate) {
  await invite(backend, owner, delegate);
  const { get, post } = await recordsOf(backend, delegate);
  const [{ id }] = (await get('/family')).invitationsReceived;
  await post(`/family/invitations/${id}/answer`, { accept: true });
}
