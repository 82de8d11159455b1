import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title. */
  center?: ReactNode;
  actions?: ReactNode;
  backKind?: 'back' | 'close';
  /** Defaults to going back. */
  onBack?(): void;
}

export function ScreenHeader({
  title,
  center,
  actions,
  backKind = 'back',
  onBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backKind === 'back' ? 'chevron-left' : 'x'}
        label={t(`common.${backKind}`)}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
      />
      {title === undefined ? (
        <View style={styles.center}>{center}</View>
      ) : (
        <Text role="heading" variant="title" numberOfLines={1} isInBar style={styles.title}>
          {title}
        </Text>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    zIndex: 1,
  },
  center: { flex: 1, alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING.xs },
});
