import { countCharacters } from '@rifqa/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { useLocale } from '../../i18n/useLocale';
import { IconButton } from '../IconButton';
import { Text, TextInput } from '../Text';
import { FieldFrame } from './FieldFrame';

const Input = styled(TextInput)`
  flex: 1;
  min-height: ${({ multiline }) => (multiline ? 132 : 58)}px;
  padding: 16px 20px;
`;

function CharacterCounter({ text, limit }) {
  const { t } = useLocale();
  const length = countCharacters(text);
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'textMuted'}>
      {t('common.fraction', { number: length, total: limit })}
    </Text>
  );
}

/** `characterLimit` adds a counter. It never cuts the text, so nothing pasted is lost. */
export function TextField({ control, name, label, characterLimit, isPill, accessory, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text = String(field.value ?? '');
  const counter = characterLimit && <CharacterCounter text={text} limit={characterLimit} />;

  return (
    <FieldFrame
      label={label}
      error={fieldState.error}
      counter={counter}
      isFocused={isFocused}
      isPill={isPill}
    >
      <Input
        ref={field.ref}
        aria-label={label}
        value={text}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {accessory}
    </FieldFrame>
  );
}

export function EmailField(props) {
  const { t } = useLocale();
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      variant="plain"
      color="textMuted"
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? t('fields.hidePassword') : t('fields.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      isPill
      name="password"
      label={t('fields.password')}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={visibilityButton}
      {...props}
    />
  );
}
