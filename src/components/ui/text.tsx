import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { LiveText } from './live-text';
import { typography, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

// Titles start large, so they scale less than body text, as the system's own titles do.
const MAX_TITLE_SCALE = 1.4;

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  const TextComponent = props['aria-live'] ? LiveText : NativeText;
  return (
    <TextComponent
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
