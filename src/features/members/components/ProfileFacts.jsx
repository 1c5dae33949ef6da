import {
  Card,
  Chip,
  Column,
  Heading,
  ListRow,
  ListSection,
  UserText,
  Wrap,
} from '../../../components';
import { useLocale } from '../../../hooks';

const MARRIAGE_FIELDS = [
  'marriageTimeline',
  'wantsChildren',
  'maritalHistory',
  'hasChildren',
  'relocate',
];
const FAITH_FIELDS = ['faithLevel', 'prayer', 'hijab', 'beard', 'sect', 'faithBackground'];

const Group = ({ title, children }) => (
  <Column>
    <Heading>{title}</Heading>
    {children}
  </Column>
);

/** Every public answer of `member`. The chips of `sharedFields` are highlighted. */
export function ProfileFacts({ member, sharedFields = [] }) {
  const { t, formatChoice, formatCity, formatList } = useLocale();
  const formatAnswer = name =>
    member[name] !== null && formatChoice(name, member[name], member.gender);

  const renderChips = names => (
    <Wrap>
      {names.filter(formatAnswer).map(name => (
        <Chip key={name} label={formatAnswer(name)} isSelected={sharedFields.includes(name)} />
      ))}
    </Wrap>
  );
  const backgroundRows = [
    { name: 'city', icon: 'location-outline', text: formatCity(member.city) },
    { name: 'ethnicity', icon: 'earth-outline', text: formatAnswer('ethnicity') },
    {
      name: 'languages',
      icon: 'language-outline',
      text: formatList(member.languages.map(code => t(`languages.${code}`))),
    },
    { name: 'profession', icon: 'briefcase-outline', text: member.profession },
    { name: 'education', icon: 'school-outline', text: formatAnswer('education') },
    {
      name: 'height',
      icon: 'resize-outline',
      text: member.heightCm && t('member.height', { value: member.heightCm }),
    },
  ].filter(row => row.text);

  return (
    <>
      <Group title={t('sections.marriage')}>{renderChips(MARRIAGE_FIELDS)}</Group>
      {member.bio !== '' && (
        <Group title={t('member.about', { name: member.firstName })}>
          <Card>
            <UserText>{member.bio}</UserText>
          </Card>
        </Group>
      )}
      <Group title={t('sections.faith')}>{renderChips(FAITH_FIELDS)}</Group>
      <Group title={t('sections.background')}>
        <ListSection>
          {backgroundRows.map(({ name, icon, text }) => (
            <ListRow key={name} icon={icon} label={text} description={t(`fields.${name}`)} />
          ))}
        </ListSection>
      </Group>
    </>
  );
}
