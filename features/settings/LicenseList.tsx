import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';
import { useColumnStyle } from './components/ScrollScreen';
import licenses from './config/licenses.json';

type LicenseEntry = (typeof licenses.entries)[number];

function LicenseCard({ entry: { name, license, copyright, textIndex } }: { entry: LicenseEntry }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        label={name}
        description={license}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="footnote" selectable style={styles.paragraph}>
          {`${copyright}\n\n${licenses.texts[textIndex]}`.trim()}
        </Text>
      )}
    </Card>
  );
}

export function LicenseList() {
  const { t } = useTranslation();
  const columnStyle = useColumnStyle();
  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses.title')} />
      <FlatList
        data={licenses.entries}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseCard entry={item} />}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.paragraph}>
            {t('settings.licenses.introduction')}
          </Text>
        }
        contentContainerStyle={columnStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  paragraph: { marginBottom: SPACING.md },
});
