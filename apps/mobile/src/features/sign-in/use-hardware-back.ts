import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A step is no route, so Android's back button would otherwise leave the whole screen. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
