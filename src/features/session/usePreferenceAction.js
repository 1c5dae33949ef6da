import { useAction, useServices } from '../../hooks';
import { useAccount } from './useAccount';

/** Returns the account as it will be once the running change is saved, and the function to save one. */
export function usePreferenceAction() {
  const { api, session } = useServices();
  const account = useAccount();
  const { run, isPending, input } = useAction(async changes => {
    await api.patch('/account', changes);
    await session.refreshAccount();
  });
  return [{ ...account, ...(isPending && input) }, run];
}
