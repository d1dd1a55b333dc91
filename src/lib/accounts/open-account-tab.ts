import { router } from 'expo-router';

export function openAccountTab(): void {
  // From a pushed screen, `navigate` would push a second tab navigator.
  if (router.canDismiss()) router.dismissTo('/account');
  else router.navigate('/account');
}
