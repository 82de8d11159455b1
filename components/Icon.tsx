import Feather from '@expo/vector-icons/Feather';
import type { ThemeColors } from '@/constants';
import { useTheme } from '@/context/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
