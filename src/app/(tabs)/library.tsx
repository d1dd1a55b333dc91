import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InspirationList } from '@/components/inspirations/inspiration-list';
import { MaterialList } from '@/components/materials/material-list';
import { RecipeList } from '@/components/recipes/recipe-list';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/components/ui/theme';
import { LIBRARY_KINDS, type LibraryKind } from '@/lib/database/schema';

const SECTIONS = {
  material: { label: 'Materials', addLabel: 'Add a material', List: MaterialList },
  recipe: { label: 'Recipes', addLabel: 'Add a recipe', List: RecipeList },
  inspiration: { label: 'Inspiration', addLabel: 'Add an idea', List: InspirationList },
};
const SECTION_OPTIONS = LIBRARY_KINDS.map((kind) => ({ value: kind, label: SECTIONS[kind].label }));

export default function LibraryRoute(): ReactNode {
  const [kind, setKind] = useState<LibraryKind>('material');
  const { addLabel, List } = SECTIONS[kind];
  const addButton = (
    <IconButton
      icon="add"
      variant="primary"
      label={addLabel}
      onPress={() => router.navigate(`/${kind}s/new`)}
    />
  );
  return (
    <Screen header={<TabHeader title="Library" actions={addButton} />}>
      <View style={styles.sections}>
        <SegmentedControl
          label="Library section"
          options={SECTION_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </View>
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
