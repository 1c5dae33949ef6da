import styled from 'styled-components/native';
import { spacing } from '../theme';
import { ArchIllustration } from './brand/ArchIllustration';
import { Center, Column } from './layout';
import { Heading, Text } from './Text';

const Frame = styled(Center)`
  flex-grow: 1;
  gap: 12px;
  padding: ${spacing.md}px;
`;

const Actions = styled(Column)`
  align-self: stretch;
  margin-top: ${spacing.sm}px;
`;

/** An illustration, a title, one sentence and, as children, what to do next. */
export const EmptyState = ({ icon, title, message, children }) => (
  <Frame>
    <ArchIllustration icon={icon} />
    <Heading variant="heading" align="center">
      {title}
    </Heading>
    <Text color="textSecondary" align="center">
      {message}
    </Text>
    {children && <Actions>{children}</Actions>}
  </Frame>
);
