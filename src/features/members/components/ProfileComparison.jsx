import { Card, Heading, Icon, Notice, Row, Text } from '../../../components';
import { useLocale } from '../../../hooks';

/** `comparison` comes from `compareProfiles(viewer, member)`. */
export function ProfileComparison({ viewer, member, comparison }) {
  const { t, formatChoice, formatFacts } = useLocale();
  const { sharedFields, sharedLanguages, differences } = comparison;
  const sharedText = formatFacts([
    ...sharedFields.map(name => formatChoice(name, member[name], member.gender)),
    ...sharedLanguages.map(code => t(`languages.${code}`)),
  ]);

  return (
    <>
      {sharedText !== '' && (
        <Card>
          <Row>
            <Icon name="sparkles" size={18} />
            <Heading>
              {t('member.inCommon', { name: viewer.firstName, context: viewer.context })}
            </Heading>
          </Row>
          <Text variant="small" color="textSecondary">
            {sharedText}
          </Text>
        </Card>
      )}
      {differences.map(difference => (
        <Notice key={difference} tone="paid" message={t(`member.differences.${difference}`)} />
      ))}
    </>
  );
}
