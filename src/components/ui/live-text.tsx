import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAnnouncement } from './use-announcement';

/** Implements `aria-live`, which React Native's Text ignores. An alert is also announced on mount. */
export function LiveText(props: TextProps): ReactNode {
  const text = Children.toArray(props.children)
    .filter((child) => typeof child === 'string' || typeof child === 'number')
    .join('');
  useAnnouncement(text, { isSilentOnMount: props.role !== 'alert' });
  return <Text {...props} />;
}
