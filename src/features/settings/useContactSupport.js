import { Linking } from 'react-native';
import { useAction } from '../../hooks';
import { useAccount } from '../session';

export function useContactSupport() {
  const { supportEmail } = useAccount();
  return useAction(() => Linking.openURL(`mailto:${supportEmail}`)).run;
}
