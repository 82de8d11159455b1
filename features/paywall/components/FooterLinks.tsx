import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { useTheme } from '@/context/theme';

const DOCUMENTS = ['terms', 'privacy'] as const;

interface FooterLinksProps {
  isRestoring: boolean;
  onRestore(): void;
}

export function FooterLinks({ isRestoring, onRestore }: FooterLinksProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable aria-busy={isRestoring} onPress={onRestore} style={styles.link}>
        {isRestoring && <ActivityIndicator color={colors.primary} />}
        <Text variant="caption" color="primary">
          {t('paywall.link.restore')}
        </Text>
      </Touchable>
      {DOCUMENTS.map((document) => (
        <Touchable
          key={document}
          role="link"
          onPress={() => navigation.navigate('Legal', { document })}
          style={styles.link}
        >
          <Text variant="caption" color="primary">
            {t(`paywall.link.${document}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
});
