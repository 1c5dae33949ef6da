import { getCreatedBy } from '@rifqa/rules';
import styled from 'styled-components/native';
import {
  Avatar,
  BackButton,
  Flex,
  Icon,
  IconButton,
  Row,
  Text,
  TouchableRow,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { CreatorLine } from '../../members';
import { useIsPartnerTyping } from '../useTyping';

const HeaderRow = styled(Row)`
  gap: 0;
  padding: ${spacing.sm}px ${spacing.md}px;
  padding-start: ${spacing.xs}px;
`;

const PartnerButton = styled(TouchableRow)`
  flex: 1;
  gap: 10px;
`;

const NoticeRow = styled(Row)`
  padding: ${spacing.sm}px 18px;
  background-color: ${({ $fill }) => colors[$fill]};
`;

function SupervisionNotice({ waliNames }) {
  const { t, formatList } = useLocale();
  return (
    <NoticeRow $fill="waliTint">
      <Icon name="shield-checkmark" size={17} color="wali" />
      <Text variant="small" color="wali">
        <Text variant="small" weight="bold" color="wali">
          {t('chat.supervising')}
        </Text>
        {waliNames.length > 0 && ` · ${t('chat.readableBy', { names: formatList(waliNames) })}`}
      </Text>
    </NoticeRow>
  );
}

function PartnerStatus({ chat }) {
  const { t } = useLocale();
  const { partner } = chat;
  if (!useIsPartnerTyping(chat)) return <CreatorLine member={partner} />;
  return (
    <Text variant="caption" weight="semibold" color="deepRose" numberOfLines={1}>
      {t('chat.typing', { name: partner.firstName, context: partner.gender })}
    </Text>
  );
}

function RelativeNotice({ member: { createdBy, isHandedOver, firstName, gender } }) {
  const { t } = useLocale();
  if (createdBy === 'self' || isHandedOver) return null;
  return (
    <NoticeRow $fill="page">
      <Icon name="people-outline" size={17} color="textSecondary" />
      <Text variant="small" color="textSecondary">
        {t(`chat.writtenBy.${createdBy}`, { name: firstName, context: gender })}
      </Text>
    </NoticeRow>
  );
}

/** The wali view passes its `ward`. */
export function ChatHeader({ chat, ward, onOpenProfile, onOpenMenu }) {
  const { t } = useLocale();
  const { partner } = chat;

  return (
    <>
      <HeaderRow>
        <BackButton variant="plain" />
        <PartnerButton disabled={!partner.isAvailable} onPress={onOpenProfile}>
          <Avatar photo={partner.photo} size={44} />
          <Flex>
            <Text variant="label" numberOfLines={1}>
              {partner.firstName ?? t('member.left')}
            </Text>
            {partner.isAvailable && <PartnerStatus chat={chat} />}
          </Flex>
        </PartnerButton>
        <IconButton
          size={44}
          icon="ellipsis-vertical"
          label={t('common.more')}
          onPress={onOpenMenu}
        />
      </HeaderRow>
      {chat.isSupervised && <SupervisionNotice waliNames={chat.waliNames} />}
      {partner.isAvailable && <RelativeNotice member={partner} />}
      {ward && (
        <RelativeNotice
          member={{ ...ward, gender: 'female', createdBy: getCreatedBy(ward.createdFor) }}
        />
      )}
    </>
  );
}
