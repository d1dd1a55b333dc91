import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from './list';
import { useColors } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.surface}
          trackColor={{ true: colors.primary, false: colors.inputBorder }}
        />
      }
    />
  );
}
