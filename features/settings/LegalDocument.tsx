import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { STORE_NAME } from '@/services/billing/platformStore';
import { ScrollScreen } from './components/ScrollScreen';
import { LEGAL_SECTIONS, type LegalDocumentName } from './config/legalSections';

export function LegalDocument({ document }: { document: LegalDocumentName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollScreen title={t(`legal.${document}.title`)}>
      <View style={styles.summary}>
        <Text variant="bodyStrong">{t(`legal.${document}.summary`)}</Text>
      </View>
      {LEGAL_SECTIONS[document].map((section) => (
        <View key={section} style={styles.section}>
          <Text role="heading" variant="heading">
            {t(`legal.section.${section}.heading`)}
          </Text>
          <Text selectable style={styles.body}>
            {t(`legal.section.${section}.body`, { store: STORE_NAME })}
          </Text>
        </View>
      ))}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { padding: SPACING.md, borderRadius: RADIUS.lg, backgroundColor: colors.primaryTint },
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  body: { lineHeight: 24 },
}));
