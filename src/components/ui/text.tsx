import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { LiveText } from './live-text';
import { MAX_FONT_SCALE, MAX_TITLE_SCALE, typography, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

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
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : MAX_FONT_SCALE}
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
