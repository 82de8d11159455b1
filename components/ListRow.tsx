import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type ThemeColors } from '@/constants';
import { useTheme } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: { fill: 'primaryTint', icon: 'primary' },
  pro: { fill: 'pro', icon: 'onPro' },
  danger: { fill: 'dangerTint', icon: 'dangerText' },
} satisfies Record<string, { fill: keyof ThemeColors; icon: keyof ThemeColors }>;

export interface ListRowContent {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

type ListRowProps = ListRowContent & Omit<TouchableProps, 'children' | 'style'>;

/** A row of a sheet or a card. It is pressable if it has `onPress`. */
export function ListRow({
  label,
  description,
  icon,
  tone = 'primary',
  leading,
  trailing,
  ...props
}: ListRowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors[TONES[tone].fill] }]}>
          <Icon name={icon} color={TONES[tone].icon} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return props.onPress ? (
    <Touchable style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: SPACING.sm,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});
