import { deleteAccountPage } from '@/functions/src';
import { table } from '@/functions/src/platform/collections';
import { lastCodeSentTo, messagesTo } from '../support/mailbox';
import { addAccount, wrongCodeFor } from '../support/signIn';
import { servePage, visit } from './support/gatewayServers';

servePage(deleteAccountPage);

const post = (fields: Record<string, string>) =>
  visit(`${process.env.FUNCTIONS_URL}/deleteAccountPage`, fields);

test.each([
  ['at once', (fields) => Promise.all([post(fields), post(fields)])],
  ['in turn', async (fields) => [await post(fields), await post(fields)]],
])(
  'fault: each button tapped twice, %s, sends one code and says that the account is deleted',
  async (_, tapTwice) => {
    const { id, email: identifier } = await addAccount();
    for (const { html } of await tapTwice({ identifier })) expect(html).toContain('Delete for good');
    expect(await messagesTo(identifier)).toHaveLength(1);

    for (const { html } of await tapTwice({ identifier, code: await lastCodeSentTo(identifier) }))
      expect(html).toContain('Your account has been deleted.');
    expect((await table('users').doc(id).get()).exists).toBe(false);
    expect((await post({ identifier, code: await wrongCodeFor(identifier) })).html).toContain(
      'The code has expired',
    );
  },
);
