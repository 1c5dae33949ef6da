import styled from 'styled-components/native';
import { Button, Wrap } from '../../../components';
import { useLocale } from '../../../hooks';
import { useOpenPage } from '../useOpenPage';

const Links = styled(Wrap)`
  justify-content: center;
  gap: 0;
`;

export function LegalLinks() {
  const { t } = useLocale();
  const openPage = useOpenPage();
  return (
    <Links>
      <Button
        isCompact
        role="link"
        variant="plain"
        label={t('settings.terms')}
        onPress={() => openPage('/terms')}
      />
      <Button
        isCompact
        role="link"
        variant="plain"
        label={t('settings.privacy')}
        onPress={() => openPage('/privacy')}
      />
    </Links>
  );
}
