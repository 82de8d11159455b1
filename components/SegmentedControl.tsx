import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Id extends string> {
  segments: { id: Id; label: string; icon?: IconName }[];
  selectedId: Id;
  onSelect(id: Id): void;
}

export function SegmentedControl<Id extends string>({
  segments,
  selectedId,
  onSelect,
}: SegmentedControlProps<Id>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {segments.map(({ id, label, icon }) => {
        const isSelected = id === selectedId;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text variant="label" color={color} align="center" isInBar style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
