import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back when `shouldExit` holds and the screen is focused, as after its record's deletion. */
export function useExitWhen(shouldExit: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldExit && isFocused) navigation.goBack();
  }, [shouldExit, isFocused, navigation]);
}
