import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';
import type { CutoutSession } from '../session/cutoutSession';
import { listSubjects, type SubjectLayer } from '../session/layers';
import { INITIAL_SUBJECT_ID } from '../session/openCutoutSession';
import { SubjectChip } from './SubjectChip';

interface SelectOptionsProps {
  session: CutoutSession;
  isNewSticker: boolean;
  isFinding: boolean;
  onSelectMainSubject(): void;
  onRemoveSubject(subjectId: string): void;
}

function getHintName(subjects: SubjectLayer[], isNewSticker: boolean) {
  if (subjects.length === 0) return 'hold';
  if (subjects.length > 1) return 'several';
  if (subjects[0].id !== INITIAL_SUBJECT_ID) return 'lifted';
  return isNewSticker ? 'transparent' : 'saved';
}

export function SelectOptions({
  session,
  isNewSticker,
  isFinding,
  onSelectMainSubject,
  onRemoveSubject,
}: SelectOptionsProps) {
  const { t } = useTranslation();
  const subjects = listSubjects(useStore(session.store, (state) => state.history.present));
  const hintName = getHintName(subjects, isNewSticker);

  return (
    <>
      <View style={styles.hint}>
        <Text role="heading" variant="bodyStrong" align="center" isInBar>
          {t(`cutout.hint.${hintName}.title`)}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center" isInBar>
          {t(`cutout.hint.${hintName}.message`)}
        </Text>
      </View>
      <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.chips}>
        {subjects.length === 0 && (
          <Chip
            label={t('cutout.selectMainSubject')}
            icon="zap"
            isInBar
            variant="muted"
            disabled={isFinding}
            onPress={onSelectMainSubject}
          />
        )}
        {subjects.map((subject, index) => (
          <SubjectChip
            key={subject.id}
            session={session}
            subject={subject}
            subjectNumber={index + 1}
            onRemove={() => onRemoveSubject(subject.id)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  scroller: { flexGrow: 0 },
  chips: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
});
