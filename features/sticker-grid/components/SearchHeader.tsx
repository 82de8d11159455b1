import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
  TYPOGRAPHY,
} from '@/constants';
import { createThemedStyles, useTheme } from '@/context/theme';
import { useBackHandler } from '@/hooks/useBackHandler';

const MAX_QUERY_LENGTH = 100;

interface SearchHeaderProps {
  query: string;
  onChangeQuery(query: string): void;
  /** Called by the header's and by Android's back button. */
  onClose(): void;
}

export function SearchHeader({ query, onChangeQuery, onClose }: SearchHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  useBackHandler(true, onClose);

  const field = (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('grid.search.open')}
        placeholder={t('grid.search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.track}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        maxLength={MAX_QUERY_LENGTH}
        // The header mounts again after selection mode, which must not reopen the keyboard.
        autoFocus={query === ''}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="x"
          label={t('grid.search.clear')}
          variant="plain"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
  return <ScreenHeader center={field} onBack={onClose} />;
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
