import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import styled from 'styled-components/native';
import {
  AbsoluteFill,
  BackButton,
  Center,
  Heading,
  Hero,
  Icon,
  Row,
  Text,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, TOUCH_TARGET } from '../../../theme';

// A shorter window omits the illustration, so that the plans fit.
const MIN_HEIGHT_FOR_ILLUSTRATION = 830;
const CENTER_ARCH_PATH = 'M78 84V46c0-21 19-28 32-42 13 14 32 21 32 42v38';
const SIDE_ARCHES_PATH =
  'M36 84V62c0-13 11-17 18-26 7 9 18 13 18 26v22M148 84V62c0-13 11-17 18-26 7 9 18 13 18 26v22';
const SPARKLE_PATH = 'M0-7Q1-1 7 0 1 1 0 7-1 1-7 0-1-1 0-7z';
const SPARKLE_TRANSFORMS = [
  'translate(54 66)',
  'translate(166 66)',
  'translate(18 44) scale(0.6)',
  'translate(66 16) scale(0.8)',
  'translate(152 12) scale(0.6)',
  'translate(198 34) scale(0.9)',
];

const Titles = styled(Center)`
  flex: 1;
  gap: 0;
  margin-end: ${TOUCH_TARGET}px;
`;

const Illustration = () => (
  <View aria-hidden>
    <Svg width={220} height={92} viewBox="0 0 220 92">
      <G fill={colors.lantern} stroke={colors.lantern} strokeLinecap="round" strokeLinejoin="round">
        <Path d={SIDE_ARCHES_PATH} fillOpacity={0.08} strokeOpacity={0.6} strokeWidth={1.5} />
        <Path d={CENTER_ARCH_PATH} fillOpacity={0.16} strokeWidth={2} />
        <Path d="M22 84h176" strokeWidth={2} />
      </G>
      <Circle cx={110} cy={54} r={25} fill={colors.lantern} fillOpacity={0.14} />
      {SPARKLE_TRANSFORMS.map(transform => (
        <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={colors.lantern} />
      ))}
    </Svg>
    <AbsoluteFill style={{ top: 20 }}>
      <Icon name="diamond" size={34} color="lantern" />
    </AbsoluteFill>
  </View>
);

export function PaywallHero() {
  const { t } = useLocale();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Hero>
      <Row $gap={0} style={{ alignItems: 'flex-start' }}>
        <BackButton variant="scrim" size={TOUCH_TARGET} />
        <Titles>
          {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <Illustration />}
          <Heading variant="heading" color="onColor" align="center">
            {t('premium.title')}
          </Heading>
          <Text variant="small" color="lanternGlass" align="center">
            {t('premium.tagline')}
          </Text>
        </Titles>
      </Row>
    </Hero>
  );
}
