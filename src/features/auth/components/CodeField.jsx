import { extractDigits, LIMITS } from '@rifqa/rules';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import {
  Center,
  Column,
  FieldError,
  getLeftToRightRow,
  Row,
  Text,
  TextInput,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii } from '../../../theme';

// iOS sends no touches to a view whose opacity is 0.01 or less.
const HIDDEN_INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: colors.transparent }];

const DigitCell = styled(Center)`
  flex: 1;
  min-height: 58px;
  border-radius: ${radii.button}px;
  border-width: 1px;
  border-color: ${({ $isReached }) => ($isReached ? colors.deepRose : colors.border)};
  background-color: ${({ $isFilled }) => ($isFilled ? colors.deepRose : colors.surface)};
`;

/** One input behind six cells, so that pasting and autofill work. The last digit submits. */
export function CodeField({ form }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  function changeCode(text) {
    const code = extractDigits(text).slice(0, LIMITS.codeLength);
    if (code === field.value) return;
    // Unlike `field.onChange`, this does not validate an incomplete code.
    form.reset({ code });
    if (code.length === LIMITS.codeLength) form.submit();
  }

  return (
    <Column>
      <View>
        <Row aria-hidden style={getLeftToRightRow()}>
          {Array.from({ length: LIMITS.codeLength }, (_, index) => (
            <DigitCell
              key={index}
              $isFilled={index < field.value.length}
              $isReached={index <= field.value.length}
            >
              <Text variant="heading" color="onColor">
                {field.value[index]}
              </Text>
            </DigitCell>
          ))}
        </Row>
        <TextInput
          caretHidden
          aria-label={t('verifyEmail.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={field.value}
          style={HIDDEN_INPUT_STYLE}
          onChangeText={changeCode}
        />
      </View>
      <FieldError error={fieldState.error} />
    </Column>
  );
}
