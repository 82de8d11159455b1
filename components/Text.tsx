import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant, type ThemeColors } from '@/constants';
import { useTheme } from '@/context/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  align?: 'center' | 'right';
  /** Limits text scaling for a label in a bar that cannot grow or scroll. */
  isInBar?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, isInBar, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isInBar ? MAX_FONT_SCALE.bar : MAX_FONT_SCALE.content}
      // Unlike View, React Native's Text does not map `aria-live` to its native prop.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, props.style]}
    />
  );
}
