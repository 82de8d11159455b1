import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/theme';

/** Clears the top and side insets. The bottom-most child clears the bottom inset. */
export function Screen({ style, ...props }: ViewProps) {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.background;
  return (
    <View
      style={[
        { flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
        style,
      ]}
      {...props}
    />
  );
}
