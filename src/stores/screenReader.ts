import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useIsScreenReaderEnabled = create<boolean>(() => false);

function setIsEnabled(isEnabled: boolean): void {
  useIsScreenReaderEnabled.setState(isEnabled);
}

void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
