import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive` and the screen is focused, Android's back button calls `onBack` and stays. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const notifyBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      notifyBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused]);
}
