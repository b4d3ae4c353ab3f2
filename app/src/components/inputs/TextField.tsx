import { useT } from '@i18n';
import { useColors } from '@theme';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { Text } from '@components/common/Text';
import { FieldShell, spokenLabel, useFieldStyles, type FieldProps } from './FieldShell';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  url: { ...verbatim, inputMode: 'url' },
  // The iOS decimal pad has no minus sign.
  number: {
    ...verbatim,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const),
  },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  multiline: { multiline: true },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps<string> {
  kind?: keyof typeof KINDS;
  placeholder?: string;
  suffix?: string;
  /** Sits inside the box, at its end. */
  trailing?: ReactNode;
  autoFocus?: boolean;
  selectTextOnFocus?: boolean;
  maxLength?: number;
  onSubmit?: () => void;
  onBlur?: () => void;
  inputRef?: Ref<{ focus: () => void }>;
}

export function TextField({
  label,
  error,
  hint,
  value,
  onChange,
  disabled,
  kind = 'text',
  suffix,
  trailing,
  onSubmit,
  onBlur,
  inputRef,
  ...input
}: TextFieldProps) {
  const t = useT();
  const colors = useColors();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <FieldShell label={label} error={error} hint={hint}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error ? styles.faulty : undefined,
          disabled && styles.disabled,
        ]}
      >
        <TextInput
          {...KINDS[kind]}
          {...input}
          ref={inputRef as never}
          aria-label={spokenLabel(label, error)}
          value={value}
          onChangeText={onChange}
          readOnly={disabled}
          secureTextEntry={secret && !revealed}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          placeholderTextColor={colors.quiet}
          style={[styles.input, kind === 'multiline' && styles.multiline]}
        />
        {suffix ? (
          <Text color="quiet" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="quiet"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldShell>
  );
}
