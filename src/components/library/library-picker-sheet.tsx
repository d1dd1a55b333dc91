import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-states';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { LibraryChoice } from '@/lib/library/choices';
import { describeChoice } from '@/lib/library/describe-choice';
import type { MaterialRole } from '@/lib/library/library-sql';
import { useChoices } from '@/lib/library/use-choices';

import { LibraryThumbnail } from './library-thumbnail';

const TITLES: Record<MaterialRole, string> = { clay: 'Your clays', layer: 'Materials and recipes' };

interface ChoiceListProps {
  materialRole: MaterialRole;
  pickedId: string | null;
  onPick: (choice: LibraryChoice) => void;
}

export function LibraryPickerSheet({
  onClose,
  ...props
}: ChoiceListProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={TITLES[props.materialRole]} onClose={onClose}>
      <ChoiceList {...props} />
    </Sheet>
  );
}

function ChoiceList({ materialRole, pickedId, onPick }: ChoiceListProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useChoices(materialRole, search);
  return (
    <View style={styles.list}>
      <SearchField
        label="Search your library"
        value={search}
        onChangeText={setSearch}
        style={styles.search}
      />
      <QueryView query={query}>
        {(choices) =>
          choices.map((choice) => (
            <ListRow
              key={choice.id}
              role="radio"
              aria-checked={choice.id === pickedId}
              leading={<LibraryThumbnail {...choice} size={48} />}
              title={choice.name}
              subtitle={describeChoice(choice)}
              trailing={choice.id === pickedId ? <Icon name="checkmark" color="primary" /> : null}
              onPress={() => onPick(choice)}
            />
          ))
        }
      </QueryView>
      {query.data?.length === 0 && (
        <Text color="textSecondary" isCentered style={styles.emptyMessage}>
          {search === '' ? 'Nothing here yet.' : 'Nothing matches.'} Close this, type the name and
          tap Save to library.
        </Text>
      )}
      {query.hasNextPage && (
        <Button variant="text" label="Show more" onPress={() => void query.fetchNextPage()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: 280 },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  emptyMessage: { padding: spacing.xxl },
});
