import { Linking, Platform, View } from 'react-native';
import styled from 'styled-components/native';
import { Text, Touchable, Wrap } from '../../../components';
import { useAction, useLocale } from '../../../hooks';
import { spacing, TOUCH_TARGET } from '../../../theme';
import { useOpenPage } from '../../session';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

const Links = styled(Wrap)`
  justify-content: center;
  gap: 0;
`;

const LinkFrame = styled(Touchable)`
  justify-content: center;
  max-width: 100%;
  min-height: ${TOUCH_TARGET}px;
  padding: 0 ${spacing.sm}px;
`;

const Link = ({ label, onPress }) => (
  <LinkFrame role="link" onPress={onPress}>
    <Text variant="caption" weight="bold" color="deepRose" align="center">
      {label}
    </Text>
  </LinkFrame>
);

/** What the stores require beside a price: the renewal terms, a way to cancel and the legal pages. */
export function PaywallTerms() {
  const { t } = useLocale();
  const openPage = useOpenPage();
  const openSubscriptions = useAction(() => Linking.openURL(SUBSCRIPTIONS_URL));
  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('premium.renewalTerms')}
      </Text>
      <Links>
        <Link label={t('premium.manage')} onPress={openSubscriptions.run} />
        <Link label={t('settings.terms')} onPress={() => openPage('/terms')} />
        <Link label={t('settings.privacy')} onPress={() => openPage('/privacy')} />
      </Links>
    </View>
  );
}
