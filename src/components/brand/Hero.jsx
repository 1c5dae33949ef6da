import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme';
import { Column } from '../layout';
import { OfflineBar } from '../OfflineBar';
import { LightStatusBar } from '../Screen';
import { LatticeGradient } from './Gradient';

const SHAPE = {
  overflow: 'hidden',
  borderBottomLeftRadius: radii.panel,
  borderBottomRightRadius: radii.panel,
};

/** The plum top of a screen, reaching under the status bar. */
export function Hero({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <LatticeGradient name="plum" style={SHAPE}>
      <LightStatusBar />
      <Column $gap={0} style={{ paddingTop: insets.top }}>
        <OfflineBar />
        <Column style={{ padding: 20, paddingTop: spacing.md, paddingBottom: spacing.lg }}>
          {children}
        </Column>
      </Column>
    </LatticeGradient>
  );
}
