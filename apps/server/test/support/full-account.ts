import { startWithBank } from './bank';
import { addHouseholds, ratesFrom } from './households';

/** One user, with a row in every table that can hold theirs. */
export async function startWithFullAccount(t) {
  const { api, bank, user, connect } = await startWithBank(t, { catchMail: true });
  const { id, email } = await user.get('/profile');
  await user.delete(`/connections/${await connect([{ number: 'released' }])}`);
  await connect([{ number: '1', bindingEnd: '2027-02-01' }]);
  await user.addLoan();
  await addHouseholds(api.services, ratesFrom(3, 29));
  await api.runJobs();
  await api.db.deleteFrom('users').where('id', '!=', id).execute();
  await user.post('/connections', { bankCode: 'avanza' });
  await user.post('/switch-requests', { targetLender: 'Nordea' });
  await user.post('/feedback', { text: 'Hej' });
  await api.guest.post('/auth/code', { email });
  return { api, bank, user, id, email };
}
