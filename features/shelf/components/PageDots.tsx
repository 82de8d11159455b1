import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants';
import { createThemedStyles } from '@/context/theme';

const MAX_DOT_COUNT = 12;

/** Shows the position as a number when the dots would not fit. */
export function PageDots({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('shelf.pagePosition', { position: pageIndex + 1, total: pageCount });

  if (pageCount > MAX_DOT_COUNT) {
    return (
      <Text variant="caption" isInBar>
        {label}
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {pageCount > 1 &&
        Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, height: 16 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
    opacity: 0.25,
  },
  currentDot: { width: 18, backgroundColor: colors.primary, opacity: 1 },
}));
