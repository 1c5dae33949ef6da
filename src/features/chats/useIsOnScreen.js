import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from '../../hooks';

export function useIsOnScreen() {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
