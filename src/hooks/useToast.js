import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useLocale } from './useLocale';

function showToast(options) {
  Toast.show(options);
  AccessibilityInfo.announceForAccessibility([options.text1, options.text2].join(' '));
}

export function useToast() {
  const { describeError } = useLocale();
  return useMemo(
    () => ({
      showSuccess: (text1) => showToast({ type: 'success', text1, visibilityTime: 2500 }),
      showError: (error) =>
        showToast({ type: 'error', text1: describeError(error), visibilityTime: 5000 }),
      showCelebration: (icon, text1, text2) =>
        showToast({ type: 'celebration', text1, text2, props: { icon }, visibilityTime: 3000 }),
    }),
    [describeError],
  );
}
