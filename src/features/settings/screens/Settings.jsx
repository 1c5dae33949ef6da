import {
  ListRow,
  ListSection,
  ScrollScreen,
  SwitchRow,
  useChoiceOptions,
} from '../../../components';
import { useLocale, useServices } from '../../../hooks';
import { ProfileRows, VisibilityRows } from '../../profile';
import {
  useActiveProfile,
  useLanguageOptions,
  useOpenPage,
  usePreferenceAction,
} from '../../session';
import { AccountActionRows } from '../components/AccountActionRows';
import { PickerRow } from '../components/PickerRow';
import { WardRows } from '../components/WardRows';
import { useContactSupport } from '../useContactSupport';

export function Settings({ navigation }) {
  const { t, language } = useLocale();
  const { selectLanguage } = useServices();
  const [account, savePreferences] = usePreferenceAction();
  const profile = useActiveProfile();
  const languages = useLanguageOptions();
  const units = useChoiceOptions('units');
  const openPage = useOpenPage();
  const contactSupport = useContactSupport();
  const createScreenOpener = screenName => () => navigation.navigate(screenName);

  return (
    <ScrollScreen title={t('settings.title')}>
      <ListSection title={t('settings.account')}>
        <PickerRow
          icon="language-outline"
          label={t('settings.language')}
          options={languages}
          value={language}
          onChange={selectLanguage}
        />
        {profile && (
          <PickerRow
            icon="speedometer-outline"
            label={t('settings.units')}
            options={units}
            value={account.units}
            onChange={value => savePreferences({ units: value })}
          />
        )}
        <SwitchRow
          icon="notifications-outline"
          label={t('settings.emailNotices')}
          isOn={account.emailNotices}
          onChange={emailNotices => savePreferences({ emailNotices })}
        />
        <ListRow
          icon="key-outline"
          label={t('settings.changePassword')}
          onPress={createScreenOpener('ChangePassword')}
        />
        {profile && (
          <ListRow
            icon="diamond-outline"
            label={t('settings.purchases')}
            value={account.isPremium ? t('premium.badge') : t('premium.free')}
            onPress={createScreenOpener('Premium')}
          />
        )}
        {profile && (
          <ListRow
            icon="ban-outline"
            label={t('block.listTitle')}
            onPress={createScreenOpener('BlockedPeople')}
          />
        )}
      </ListSection>

      {account.wards.length > 0 && <WardRows />}
      {profile && !profile.isTakenDown && (
        <>
          <ProfileRows title={profile.firstName} />
          <VisibilityRows />
        </>
      )}

      <ListSection title={t('brand.name')}>
        <ListRow
          icon="shield-half-outline"
          label={t('safety.title')}
          onPress={createScreenOpener('SafetyAdvice')}
        />
        <ListRow
          role="link"
          icon="help-circle-outline"
          label={t('settings.help')}
          description={account.supportEmail}
          onPress={contactSupport}
        />
        <ListRow
          role="link"
          icon="document-text-outline"
          label={t('settings.terms')}
          onPress={() => openPage('/terms')}
        />
        <ListRow
          role="link"
          icon="lock-closed-outline"
          label={t('settings.privacy')}
          onPress={() => openPage('/privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          label={t('credits.title')}
          onPress={createScreenOpener('Credits')}
        />
      </ListSection>
      <AccountActionRows />
    </ScrollScreen>
  );
}
