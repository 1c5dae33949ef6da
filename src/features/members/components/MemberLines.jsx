import { Icon, Row, Text } from '../../../components';
import { useLocale } from '../../../hooks';
import { TEXT_VARIANTS } from '../../../theme';

export function MemberName({ member, variant = 'label', isOnPhoto }) {
  const { t, formatName } = useLocale();
  return (
    <Row $gap={6} style={{ flexShrink: 1 }}>
      <Text variant={variant} color={isOnPhoto ? 'onColor' : 'text'} numberOfLines={2}>
        {formatName(member)}
      </Text>
      {member.isVerified && (
        <Icon
          label={t('verification.status.verified')}
          name="checkmark-circle"
          size={Math.min(22, TEXT_VARIANTS[variant].size)}
          color={isOnPhoto ? 'verifiedOnPhoto' : 'verified'}
        />
      )}
    </Row>
  );
}

/** "Profile created by: Parent", and who runs the profile after a handover. */
export function CreatorLine({ member, variant = 'caption', color = 'textSecondary', hasIcon }) {
  const { t, formatFacts } = useLocale();
  const createdBy = t(`member.createdBy.${member.createdBy}`, { context: member.gender });
  const runBy =
    member.isHandedOver && t('member.nowRunBy', { name: member.firstName, context: member.gender });
  return (
    <Row $gap={6}>
      {hasIcon && <Icon name="people-outline" size={16} color={color} />}
      <Text variant={variant} color={color}>
        {formatFacts([createdBy, runBy])}
      </Text>
    </Row>
  );
}
