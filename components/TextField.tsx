import { useEffect } from 'react';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants';
import { createThemedStyles, useTheme } from '@/context/theme';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown opposite the label, such as a character count. */
  note?: string;
  error?: string;
}

export function TextField({ label, note, error, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  // iOS has no live regions.
  useEffect(() => {
    if (error !== undefined) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        <Text variant="footnote" color="textSecondary">
          {note}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.track}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        style={[styles.input, error !== undefined && styles.invalid, style]}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="footnote" color="dangerText">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.danger },
}));
