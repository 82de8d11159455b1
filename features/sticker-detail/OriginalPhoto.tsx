import { StatusBar } from 'expo-status-bar';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomPanel } from '@/components/BottomPanel';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { DARK_THEME, ThemeContext } from '@/context/theme';
import type { SourcePhoto, Sticker } from '@/domain/records';
import { useDraftLauncher } from '@/features/photo-source/hooks/useDraftLauncher';
import { useAction } from '@/hooks/useAction';
import { useScreenRecord } from '@/hooks/useScreenRecord';
import { formatDate } from '@/i18n/dates';
import { createSourceDraft } from '@/services/photos/draftFiles';
import { ZoomablePhoto } from './components/ZoomablePhoto';
import { useSourcePhoto } from './hooks/useSourcePhoto';

function PhotoPanel({ sourcePhoto }: { sourcePhoto: SourcePhoto }) {
  const { t } = useTranslation();
  const services = useServices();
  const { resolveStoredDraft, launchDraft } = useDraftLauncher();
  const { takenAt, origin } = sourcePhoto;

  const [startSticker] = useAction(async () => {
    if (await resolveStoredDraft())
      await launchDraft(() => createSourceDraft(services, sourcePhoto));
  });

  return (
    <BottomPanel style={styles.panel}>
      <ListRow
        icon={origin === 'camera' ? 'camera' : 'image'}
        label={t(`detail.original.origin.${origin}`)}
        description={
          takenAt === null
            ? t('detail.original.dateUnknown')
            : t('detail.original.takenAt', { date: formatDate(takenAt, 'PPp') })
        }
      />
      <Button label={t('detail.original.makeAnother')} icon="plus" onPress={startSticker} />
    </BottomPanel>
  );
}

function PhotoContent({ sticker }: { sticker: Sticker }) {
  const { t } = useTranslation();
  const { documentFiles } = useServices();
  const sourcePhoto = useSourcePhoto(sticker);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (!sourcePhoto || isUnreadable) {
    return (
      <EmptyState
        icon="image"
        title={t('detail.original.unavailable')}
        message={t('detail.original.unavailableMessage')}
      />
    );
  }
  return (
    <>
      <ZoomablePhoto
        uri={documentFiles.getUri(sourcePhoto.localPath)}
        onError={() => setIsUnreadable(true)}
      />
      <PhotoPanel sourcePhoto={sourcePhoto} />
    </>
  );
}

export function OriginalPhoto({ stickerId }: { stickerId: string }) {
  const { t } = useTranslation();
  const sticker = useScreenRecord((library) => library.stickers, stickerId);
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <Screen>
        <ScreenHeader title={t('detail.original.title')} backKind="close" />
        {sticker && <PhotoContent sticker={sticker} />}
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
