import { create } from 'zustand';
import type { CodeRefusal } from '@/domain/accounts/oneTimeCodes';
import type { Language } from '@/types/user';
import { callServer } from '../server/callServer';
import { refusalOf } from '../server/errors';
import { showError } from '../ui/toast';

/** The number that was last told to expect a code only if it has an account. */
export const useCodeInDoubt = create<{ identifier: string | null }>(() => ({ identifier: null }));

/** Resolves to whether a new code surely went. Past the hour's allowance, the last one sent is still worth entering. */
export async function askForCode(identifier: string, language: Language): Promise<boolean> {
  try {
    const { isForAccountsOnly } = await callServer('requestCode', { identifier, language });
    useCodeInDoubt.setState({ identifier: isForAccountsOnly ? identifier : null });
    return !isForAccountsOnly;
  } catch (error) {
    if (refusalOf(error) !== 'too_many_codes') throw error;
    const { values } = (error as { details: CodeRefusal }).details;
    if (values?.context !== 'usable') throw error;
    showError(error);
    return false;
  }
}
