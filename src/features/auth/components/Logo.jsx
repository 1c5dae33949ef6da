import { Heading, Mark, Row } from '../../../components';
import { useLocale } from '../../../hooks';

export function Logo() {
  const { t } = useLocale();
  return (
    <Row $gap={10}>
      <Mark size={56} />
      <Heading variant="logo" color="onColor" maxFontSizeMultiplier={1}>
        {t('brand.name')}
      </Heading>
    </Row>
  );
}
