import styled from 'styled-components/native';
import { useLocale } from '../../i18n/useLocale';
import { colors, radii, spacing } from '../../theme';
import { Column, Flex, Row } from '../layout';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** Shows a react-hook-form error, whose message is an error code. */
export function FieldError({ error, context }) {
  const { t } = useLocale();
  const message = error && t([`errors.${error.message}`, 'errors.invalid'], { context });
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}

const Outline = styled(Row)`
  gap: 0;
  min-height: 60px;
  border-width: 1px;
  border-color: ${({ $borderColor }) => colors[$borderColor]};
  border-radius: ${({ $isPill }) => ($isPill ? 30 : radii.button)}px;
  background-color: ${colors.surface};
`;

// The label is in the flow, so a long or enlarged one pushes the field down instead of covering it.
const Label = styled(Text)`
  z-index: 1;
  align-self: flex-start;
  margin: 0 20px -13px;
  padding: 0 6px;
  background-color: ${colors.surface};
`;

const HelperRow = styled(Row)`
  align-items: flex-start;
  padding: 0 ${spacing.sm}px;
`;

/** An outline with the label cut into it, and the error and `counter` below. */
export function FieldFrame({ label, error, counter, isFocused, isPill, children }) {
  const validColor = isFocused ? 'rose' : 'border';
  return (
    <Column $gap={spacing.xs}>
      <Label aria-hidden variant="caption" weight="semibold" color="textMuted">
        {label}
      </Label>
      <Outline $borderColor={error ? 'danger' : validColor} $isPill={isPill}>
        {children}
      </Outline>
      {(error || counter) && (
        <HelperRow>
          <Flex>
            <FieldError error={error} />
          </Flex>
          {counter}
        </HelperRow>
      )}
    </Column>
  );
}
