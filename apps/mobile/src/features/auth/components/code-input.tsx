import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { FieldMessage, Row, Stack, Text } from '@/components';
import { createStyles, radius, useTheme } from '@/theme';

export const CODE_LENGTH = 6;

/** Keeps the digits of typed or pasted text, such as "123 456" or a whole message. */
function parseCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

type CodeInputProps = { value: string; error?: string; onChange: (code: string) => void };

/** Six boxes under one transparent input, so that paste and the system's autofill work as in any field. */
export function CodeInput({ value, error, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  return (
    <Stack gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, index === activeIndex && styles.active, Boolean(error) && styles.invalid]}
            >
              <Text variant="title" isTabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="6-digit code"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          caretHidden
          selectionColor="transparent"
          value={value}
          onChangeText={(text) => onChange(parseCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  invalid: { borderColor: colors.danger },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
