import { router } from 'expo-router';

const ID_TAB_PATH = '/id';

export function openNotificationPath(path: string): void {
  // Navigating to a tab from a stacked screen would stack a second tab bar on top of it.
  if (path === ID_TAB_PATH && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
