import { useEffect } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import styled from 'styled-components/native';
import {
  Button,
  Center,
  Footer,
  getDirectionSign,
  Heading,
  Mark,
  Photo,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, shadows, spacing } from '../../../theme';
import { useActiveProfile } from '../../session';

const CONTENT_STYLE = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 12,
  padding: spacing.lg,
};

const Portrait = styled(Photo)`
  aspect-ratio: 0.7;
  border-width: 4px;
  border-color: ${colors.surface};
  border-radius: ${radii.card}px;
`;

const LogoBadge = styled(Center)`
  width: 68px;
  height: 68px;
  margin-top: -40px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.surface};
`;

/** `side` is -1 for the first portrait in reading order and 1 for the second. */
function TiltedPortrait({ photo, side }) {
  const { width } = useWindowDimensions();
  const sign = side * getDirectionSign();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 700, dampingRatio: 0.6 }));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: sign * (100 - 112 * progress.get()) },
      { translateY: -side * 16 },
      { rotate: `${sign * 9 * progress.get()}deg` },
    ],
  }));

  return (
    <Animated.View style={entranceStyle}>
      <Portrait photo={photo} style={[shadows.raised, { width: width * 0.4 }]} />
    </Animated.View>
  );
}

export function InterestAccepted({ navigation, route }) {
  const { t } = useLocale();
  const profile = useActiveProfile();
  const { member, chatId } = route.params;

  return (
    <Screen background="blush">
      <ScrollView contentContainerStyle={CONTENT_STYLE}>
        <Row $gap={0}>
          <TiltedPortrait photo={profile.photo} side={-1} />
          <TiltedPortrait photo={member.photo} side={1} />
        </Row>
        <LogoBadge style={shadows.rose}>
          <Mark size={38} color="deepRose" />
        </LogoBadge>
        <Heading variant="display" color="deepRose" align="center">
          {t('interests.acceptedTitle')}
        </Heading>
        <Text color="textSecondary" align="center">
          {t('interests.acceptedMessage', { name: member.firstName })}
        </Text>
      </ScrollView>
      <Footer>
        <Button
          variant="gradient"
          label={t('interests.openChat')}
          onPress={() => navigation.replace('Chat', { chatId })}
        />
        <Button variant="plain" label={t('common.notNow')} onPress={navigation.goBack} />
      </Footer>
    </Screen>
  );
}
