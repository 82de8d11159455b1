import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BottomPanel } from '@/components/BottomPanel';
import { ToolButton } from '@/components/ToolButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { useIsPro } from '@/context/stores';
import { createThemedStyles } from '@/context/theme';
import { EDITOR_TABS, type EditorTab } from '../config/tabs';
import type { PanelProps } from './PanelProps';

/** The active tab's options above the row of tabs. Typing leaves only the options. */
export function ToolPanel(panelProps: PanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useIsPro();
  const [activeTab, setActiveTab] = useState<EditorTab>(EDITOR_TABS[0]);
  const { isKeyboardVisible } = panelProps;

  return (
    <BottomPanel style={[styles.panel, isKeyboardVisible && styles.typingPanel]}>
      <View style={!isKeyboardVisible && styles.options}>
        <activeTab.Panel {...panelProps} />
      </View>
      {!isKeyboardVisible && (
        <ScrollView
          horizontal
          role="tablist"
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.tabScroller}
          contentContainerStyle={styles.tabs}
        >
          {EDITOR_TABS.map((tab) => (
            <ToolButton
              key={tab.id}
              role="tab"
              icon={tab.icon}
              label={t(`editor.tab.${tab.id}`)}
              isActive={tab === activeTab}
              isLocked={tab.tier === 'pro' && !isPro}
              onPress={() => setActiveTab(tab)}
              style={styles.tab}
            />
          ))}
        </ScrollView>
      )}
    </BottomPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingTop: SPACING.sm },
  typingPanel: { paddingBottom: SPACING.sm },
  // As tall as the three shadow sliders, so the sticker stays still when the tab changes.
  options: { minHeight: 3 * MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: SPACING.xs },
  tabScroller: {
    flexGrow: 0,
    marginHorizontal: -SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tabs: { flexGrow: 1, gap: SPACING.xs, paddingTop: 12, paddingHorizontal: SPACING.sm },
  tab: { flexGrow: 1 },
}));
