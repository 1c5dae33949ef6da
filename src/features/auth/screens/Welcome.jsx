import { LANGUAGE_NAMES } from '@rifqa/rules';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {
  Button,
  Center,
  Footer,
  Icon,
  LatticeGradient,
  LightStatusBar,
  Text,
  TouchableRow,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../theme';
import { LanguageSheet } from '../../session';
import { Lantern } from '../components/Lantern';
import { Logo } from '../components/Logo';

const LanguageButton = styled(TouchableRow)`
  align-self: flex-end;
  gap: 6px;
  min-height: ${TOUCH_TARGET}px;
  margin: 12px 20px;
  padding: 0 14px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.shade};
`;

const Artwork = styled.View`
  flex-grow: 3;
  min-height: 140px;
  max-height: 340px;
  margin: ${spacing.sm}px ${spacing.xxl}px 0;
`;

const Introduction = styled(Center)`
  flex-grow: 1;
  justify-content: flex-start;
  padding: ${spacing.md}px ${spacing.xxl}px;
`;

export function Welcome({ navigation }) {
  const { t, language } = useLocale();
  const insets = useSafeAreaInsets();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <LatticeGradient name="brand" style={{ flex: 1 }}>
      <LightStatusBar />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}>
        <LanguageButton
          aria-label={`${t('settings.language')}: ${LANGUAGE_NAMES[language]}`}
          onPress={() => setIsChoosingLanguage(true)}
        >
          <Icon name="globe-outline" size={18} color="onColor" />
          <Text variant="small" weight="bold" color="onColor">
            {LANGUAGE_NAMES[language]}
          </Text>
          <Icon name="chevron-down" size={16} color="onColor" />
        </LanguageButton>
        <Artwork>
          <Lantern />
        </Artwork>
        <Introduction>
          <Logo />
          <Text variant="subheading" weight="regular" color="onColor" align="center">
            {t('brand.tagline')}
          </Text>
        </Introduction>
        <Footer $gap={14}>
          <Button
            variant="white"
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="outline"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Footer>
      </ScrollView>
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </LatticeGradient>
  );
}
