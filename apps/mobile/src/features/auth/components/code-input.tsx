import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldBox, FieldMessage, Row, Stack, Text } from '@/components';
import { useTheme } from '@/theme';

export const CODE_LENGTH = 6;

/** Keeps the digits of typed or pasted text, such as "123 456" or a whole message. */
function parseCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

type CodeInputProps = { value: string; error?: string; onChange: (code: string) => void };

/** Six boxes under one transparent input, so that paste and the system's autofill work as in any field. */
export function CodeInput({ value, error, onChange }: CodeInputProps) {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  return (
    <Stack gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <FieldBox key={index} isFocused={index === activeIndex} isInvalid={Boolean(error)} style={styles.box}>
              <Text variant="title" isTabular>
                {value[index]}
              </Text>
            </FieldBox>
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

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 60, justifyContent: 'center' },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
