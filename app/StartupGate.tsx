import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useStores } from '@/context/stores';
import { loadStores } from '@/stores/appStores';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until fonts and stores are loaded, and offers a retry on failure. */
export function StartupGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const stores = useStores();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const loadApp = useCallback(() => {
    const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Feather.font };
    void Promise.allSettled([loadAsync(fonts), loadStores(stores)]).then((results) => {
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) console.warn(failure.reason);
      setStatus(failure ? 'failed' : 'loaded');
    });
  }, [stores]);

  useEffect(loadApp, [loadApp]);

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return <Screen />;
  if (status === 'loaded') return children;
  return (
    <Screen>
      <EmptyState
        icon="hard-drive"
        title={t('common.loadFailure.title')}
        message={t('common.loadFailure.message')}
      >
        <Button label={t('common.tryAgain')} onPress={loadApp} />
      </EmptyState>
    </Screen>
  );
}
