import { useApiQuery, useLocale } from '../../hooks';
import { useActiveProfile } from '../session';

/** Returns the sentence that says how many interests are left today, once that is known. */
export function useAllowanceText() {
  const { t } = useLocale();
  const profile = useActiveProfile();
  const { data } = useApiQuery(`${profile.path}/interests/allowance`, { staleTime: 0 });
  return data && t('interests.allowance', { number: data.remaining, total: data.limit });
}
