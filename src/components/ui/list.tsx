import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createStylesHook, spacing } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a separator between each pair. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for neither. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  style,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: spacing.sm },
  card: { padding: 0 },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
}));
