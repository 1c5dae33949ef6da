import { Children, Fragment } from 'react';
import styled from 'styled-components/native';
import { useLocale } from '../i18n/useLocale';
import { spacing } from '../theme';
import { Card, Column, Divider } from './layout';
import { Heading } from './Text';

const SectionCard = styled(Card)`
  gap: 0;
  padding: 0 ${spacing.md}px;
`;

const SectionTitle = styled(Heading)`
  padding: 0 ${spacing.xs}px;
  letter-spacing: ${({ theme }) => (theme.hasCapitals ? 1 : 0)}px;
`;

export function ListSection({ title, children }) {
  const { language } = useLocale();
  return (
    <Column>
      {title && (
        <SectionTitle variant="caption" color="textMuted" aria-label={title}>
          {title.toLocaleUpperCase(language)}
        </SectionTitle>
      )}
      <SectionCard>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </SectionCard>
    </Column>
  );
}
