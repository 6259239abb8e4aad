import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewProps, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, createStyles, fonts, MAX_FONT_SCALE, radius, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export type FieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a clear button while the field has text. */
  onClear?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function Field({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  onClear,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Focus scrolls only the caret into view, so an error below a tall input would stay hidden.
  const isErrorAbove = Boolean(inputProps.multiline);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {isErrorAbove && <FieldMessage error={error} />}
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {onClear && Boolean(inputProps.value) && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            variant="plain"
            color="textSecondary"
            onPress={onClear}
          />
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </FieldBox>
      <FieldMessage error={isErrorAbove ? undefined : error} hint={hint} />
    </View>
  );
}

type FieldBoxProps = ViewProps & { isFocused: boolean; isInvalid: boolean };

export function FieldBox({ isFocused, isInvalid, style, ...viewProps }: FieldBoxProps) {
  const styles = useStyles();

  return <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]} {...viewProps} />;
}

/** Shows `error` below a control, or else `hint`. */
export function FieldMessage({ error, hint }: Pick<FieldProps, 'error' | 'hint'>) {
  useAnnouncement(error);

  if (error) {
    return (
      <Text variant="caption" color="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}

type FormFieldProps<Values extends FieldValues, Output> = Omit<FieldProps, 'value' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites the text as it is typed, such as grouping a card number. */
  format?: (text: string) => string;
};

/** A `Field` bound to a react-hook-form string value and its validation error. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  format,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });

  return (
    <Field
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => {
        const formattedText = format ? format(text) : text;
        onChange(formattedText);
        onChangeText?.(formattedText);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: 14, marginRight: -spacing.xs },
  trailing: { marginRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 14,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
}));
