import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { CAMERA_MATERIALS, type CameraMaterial } from '@/domain/records';
import { getBodyTint } from '@/features/camera-model/config/paints';
import { mixColors } from '@/features/camera-model/utils/colors';

interface MaterialPickerProps {
  bodyColor: string;
  selectedMaterial: CameraMaterial;
  onSelect(material: CameraMaterial): void;
}

/** The shading across a sample, from its top left: 1 is white and -1 is black. */
const SAMPLE_SHADES: Record<CameraMaterial, number[]> = {
  matte: [0.06, 0, -0.14],
  gloss: [0.3, 0.05, -0.15, -0.42, 0],
  metal: [-0.3, -0.1, 0.75, 0, -0.5, 0.35, -0.4],
  pastel: [0.7, 0.3, 0, 0.05],
};

export function MaterialPicker({ bodyColor, selectedMaterial, onSelect }: MaterialPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <Text variant="label" aria-hidden>
        {t('studio.material')}
      </Text>
      <View role="radiogroup" aria-label={t('studio.material')} style={styles.options}>
        {CAMERA_MATERIALS.map((material) => {
          const isSelected = material === selectedMaterial;
          const [first, second, ...rest] = SAMPLE_SHADES[material].map((shade) =>
            mixColors(
              getBodyTint(bodyColor, material),
              shade > 0 ? '#FFFFFF' : '#000000',
              Math.abs(shade),
            ),
          );
          return (
            <Touchable
              key={material}
              role="radio"
              aria-label={t(`studio.materials.${material}`)}
              aria-checked={isSelected}
              onPress={() => onSelect(material)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={styles.sample}>
                  <LinearGradient
                    colors={[first, second, ...rest]}
                    start={[0.1, 0]}
                    end={[0.9, 1]}
                    style={StyleSheet.absoluteFill}
                  />
                  {material === 'gloss' && <View style={styles.highlight} />}
                </View>
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
                isInBar
              >
                {t(`studio.materials.${material}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: SPACING.xs },
  options: { flexDirection: 'row' },
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  selectedRing: { borderColor: colors.primary },
  sample: {
    width: 44,
    height: 44,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
  },
  highlight: {
    position: 'absolute',
    top: 8,
    left: 7,
    width: 15,
    height: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.9)',
    transform: [{ rotate: '-38deg' }],
  },
}));
