import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface LayoutDirection {
  isRightToLeft(): boolean;
  /** Stores the direction. It takes effect after `reloadApp`. */
  setRightToLeft(isRightToLeft: boolean): void;
  reloadApp(): Promise<void>;
}

export const layoutDirection: LayoutDirection = {
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  reloadApp: () => reloadAppAsync('Layout direction changed'),
};
