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
import { LeavingRows } from '../components/LeavingRows';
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
  const linkTo = screenName => () => navigation.navigate(screenName);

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
          onPress={linkTo('ChangePassword')}
        />
        {profile && (
          <ListRow
            icon="diamond-outline"
            label={t('settings.purchases')}
            value={account.isPremium ? t('premium.badge') : t('premium.free')}
            onPress={linkTo('Premium')}
          />
        )}
        {profile && (
          <ListRow
            icon="ban-outline"
            label={t('block.listTitle')}
            onPress={linkTo('BlockedPeople')}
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
          onPress={linkTo('SafetyAdvice')}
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
          onPress={linkTo('Credits')}
        />
      </ListSection>
      <LeavingRows />
    </ScrollScreen>
  );
}
