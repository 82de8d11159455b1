import { View } from 'react-native';
import { RADIUS } from '@/constants';
import { createThemedStyles } from '@/context/theme';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(completedCount / totalCount) * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.trackInactive },
  fill: { height: 6, minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
