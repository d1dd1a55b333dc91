import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 100;

interface NameListProps {
  title: string;
  items: { name: string; detail?: string }[];
}

/** Lists the records that an export or an import affects. It renders nothing if there are none. */
export function NameList({ title, items }: NameListProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(items.length - rowCount, ROWS_PER_PAGE);
  if (items.length === 0) return null;
  return (
    <ListGroup title={title}>
      {items.slice(0, rowCount).map(({ name, detail }, index) => (
        <View key={index} accessible style={styles.row}>
          <Text numberOfLines={3}>{name}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      ))}
      {nextPageSize > 0 && (
        <Button
          variant="text"
          label={`Show ${nextPageSize} more`}
          onPress={() => setRowCount(rowCount + nextPageSize)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
