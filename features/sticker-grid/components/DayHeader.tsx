import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CheckMark } from '@/components/CheckMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { describeDay } from '../utils/describeDay';
import type { DayGroup } from '../utils/gridRows';
import { areAllSelected, type SelectionStore } from '../utils/selectionStore';

interface DayHeaderProps {
  day: DayGroup;
  today: number;
  selection: SelectionStore;
}

export function DayHeader({ day, today, selection }: DayHeaderProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isSelecting = useStore(selection, (state) => state.isSelecting);
  const isSelected = useStore(selection, (state) => areAllSelected(state, day.stickers));
  const title = describeDay(day.dayStart, today);

  function toggleDay() {
    haptics.playHaptic('selection');
    selection.toggleStickers(day.stickers);
  }

  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {isSelecting ? (
        <Touchable
          role="checkbox"
          aria-label={t('grid.selectDayLabel', { day: title })}
          aria-checked={isSelected}
          onPress={toggleDay}
          style={styles.dayToggle}
        >
          <Text variant="label" color="primary" isInBar>
            {t('grid.selectDay')}
          </Text>
          <CheckMark isChecked={isSelected} />
        </Touchable>
      ) : (
        <Text variant="footnote" color="textSecondary" isInBar>
          {t('common.stickerCount', { count: day.stickers.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1 },
  dayToggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: 6,
  },
});
