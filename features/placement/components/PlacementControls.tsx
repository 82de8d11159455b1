import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { LabeledSlider } from '@/components/LabeledSlider';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';
import {
  CAMERA_FACES,
  MAX_PLACEMENT_SCALE,
  MIN_PLACEMENT_SCALE,
  type Placement,
} from '@/domain/records';
import { ControlPanel } from '@/features/camera-model/components/ControlPanel';
import { adjustPlacement, moveToFace, nudgePlacement } from '../utils/adjustments';

interface PlacementControlsProps {
  placement: Placement;
  onChange(placement: Placement): void;
}

const NUDGES = [
  { name: 'left', x: -1, y: 0 },
  { name: 'up', x: 0, y: 1 },
  { name: 'down', x: 0, y: -1 },
  { name: 'right', x: 1, y: 0 },
] as const;

/** Everything that the gestures do, for one finger or a screen reader. */
export function PlacementControls({ placement, onChange }: PlacementControlsProps) {
  const { t } = useTranslation();
  const percent = Math.round(placement.scale * 100);
  const degrees = Math.round(placement.rotationDeg);
  return (
    <ControlPanel>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('placement.face')}
        showsHorizontalScrollIndicator={false}
        style={styles.faceScroller}
        contentContainerStyle={styles.faces}
      >
        {CAMERA_FACES.map((face) => (
          <Chip
            key={face}
            role="radio"
            aria-checked={face === placement.face}
            label={t(`cameraModel.face.${face}`)}
            variant="muted"
            isInBar
            isSelected={face === placement.face}
            onPress={() => onChange(moveToFace(placement, face))}
          />
        ))}
      </ScrollView>
      <View>
        <LabeledSlider
          label={t('placement.size')}
          value={percent}
          valueText={t('placement.percent', { percent })}
          min={MIN_PLACEMENT_SCALE * 100}
          max={MAX_PLACEMENT_SCALE * 100}
          onChange={(value) => onChange(adjustPlacement(placement, { scale: value / 100 }))}
        />
        <LabeledSlider
          label={t('placement.angle')}
          value={degrees}
          valueText={`${degrees}°`}
          min={-180}
          max={180}
          onChange={(rotationDeg) => onChange(adjustPlacement(placement, { rotationDeg }))}
        />
      </View>
      <View style={styles.nudges}>
        <Text variant="label" aria-hidden isInBar style={styles.nudgeLabel}>
          {t('placement.move')}
        </Text>
        {NUDGES.map((nudge) => (
          <IconButton
            key={nudge.name}
            icon={`arrow-${nudge.name}`}
            label={t(`placement.nudge.${nudge.name}`)}
            variant="muted"
            onPress={() => onChange(nudgePlacement(placement, nudge))}
          />
        ))}
      </View>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  faceScroller: { marginHorizontal: -SPACING.md },
  faces: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  nudges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  nudgeLabel: { flex: 1 },
});
