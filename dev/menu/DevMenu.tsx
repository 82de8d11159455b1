import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants';
import { DARK_THEME, ThemeContext } from '@/context/theme';
import type { DevEnvironment } from '../DevEnvironment';
import { BillingControls } from './BillingControls';
import { LibraryControls } from './LibraryControls';
import { PermissionControls } from './PermissionControls';
import { SyncControls } from './SyncControls';

export function DevMenu({ environment }: { environment: DevEnvironment }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={styles.menu}>
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
          <Text variant="caption" color="textSecondary">
            Dev menu
          </Text>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} size={14} color="textSecondary" />
        </Touchable>
        {isOpen && (
          <ScrollView style={styles.sections}>
            <LibraryControls environment={environment} />
            <BillingControls environment={environment} />
            <SyncControls environment={environment} />
            <PermissionControls environment={environment} />
          </ScrollView>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  menu: { paddingBottom: initialWindowMetrics?.insets.bottom, backgroundColor: '#111111' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    height: 28,
  },
  sections: { maxHeight: 260, paddingHorizontal: SPACING.md },
});
