import { EmptyState, ListRow, ListSection, ScrollScreen } from '../../../components';
import { useLocale } from '../../../hooks';

const ADVICE_ICONS = {
  inApp: 'chatbubbles-outline',
  family: 'people-outline',
  money: 'cash-outline',
  report: 'flag-outline',
};

export function SafetyAdvice() {
  const { t } = useLocale();
  return (
    <ScrollScreen title={t('safety.title')}>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('safety.heading')}
        message={t('safety.message')}
      />
      <ListSection>
        {Object.entries(ADVICE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`safety.advice.${name}.title`)}
            description={t(`safety.advice.${name}.message`)}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}
