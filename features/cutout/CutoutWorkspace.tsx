import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Screen } from '@/components/Screen';
import { useDraft } from '@/context/stores';
import { DARK_THEME, ThemeContext } from '@/context/theme';
import type { Draft } from '@/domain/draft';
import { useLastDefined } from '@/hooks/useLastDefined';
import { MaskEditor } from './components/MaskEditor';
import { PhotoStatus } from './components/PhotoStatus';
import { useCutoutSession } from './hooks/useCutoutSession';

function DraftWorkspace({ draft }: { draft: Draft }) {
  const [result, retryOpening] = useCutoutSession(draft);
  return result.status === 'ready' ? (
    <MaskEditor draft={draft} session={result.session} />
  ) : (
    <PhotoStatus draft={draft} status={result.status} onRetry={retryOpening} />
  );
}

export function CutoutWorkspace() {
  const draft = useLastDefined(useDraft());
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <Screen>{draft && <DraftWorkspace key={draft.id} draft={draft} />}</Screen>
    </ThemeContext>
  );
}
