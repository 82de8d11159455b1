import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DialogActions } from '@/components/DialogActions';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { createThemedStyles } from '@/context/theme';
import type { Draft } from '@/domain/draft';

export type DraftChoice = 'continue' | 'discard';

interface DraftOfferProps {
  draft: Draft;
  onChoose(choice: DraftChoice): void;
}

export function DraftOffer({ draft, onChoose }: DraftOfferProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { documentFiles } = useServices();
  return (
    <>
      <Image
        accessible
        accessibilityLabel={t('photoSource.draft.photoLabel')}
        source={documentFiles.getUri(draft.workingPath)}
        cachePolicy="none"
        style={styles.photo}
      />
      <Text color="textSecondary" align="center">
        {t(draft.stickerId ? 'photoSource.draft.editMessage' : 'photoSource.draft.newMessage')}
      </Text>
      <DialogActions>
        <Button label={t('photoSource.draft.continue')} onPress={() => onChoose('continue')} />
        <Button
          label={t('common.discard')}
          variant="secondary"
          onPress={() => onChoose('discard')}
        />
      </DialogActions>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    alignSelf: 'center',
    width: 148,
    height: 148,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceMuted,
  },
}));
