import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useDebouncedValue } from '@/lib/feed/use-debounced-value';
import { useFilteredPosts, useSearchSuggestions, type PostFilters } from '@/lib/feed/use-posts';

import { PostList } from './post-list';

const SEARCH_DELAY_MS = 300;

const STAGE_FILTERS: { label: string; stage: PostFilters['stage'] }[] = [
  { label: 'All', stage: undefined },
  { label: 'Finished', stage: 'finished' },
  { label: 'In progress', stage: 'in_progress' },
];

export function PostSearch({ initialText }: { initialText: string }): ReactNode {
  const [text, setText] = useState(initialText);
  const [stage, setStage] = useState<PostFilters['stage']>();
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS) || undefined;

  function clearFilters(): void {
    setText('');
    setStage(undefined);
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search glazes, clays, cones"
          value={text}
          onChangeText={setText}
          autoFocus={initialText === ''}
        />
        <ChipRow>
          {STAGE_FILTERS.map((filter) => (
            <Chip
              key={filter.label}
              role="radio"
              label={filter.label}
              isSelected={filter.stage === stage}
              onPress={() => setStage(filter.stage)}
            />
          ))}
        </ChipRow>
      </View>
      {search || stage ? (
        <SearchResults filters={{ search, stage }} onClear={clearFilters} />
      ) : (
        <SearchSuggestions onSelect={setText} />
      )}
    </>
  );
}

interface SearchResultsProps {
  filters: PostFilters;
  onClear: () => void;
}

function SearchResults({ filters, onClear }: SearchResultsProps): ReactNode {
  const list = useFilteredPosts(filters);
  return (
    <PostList
      list={list}
      emptyState={
        <EmptyState
          icon="search-outline"
          title="No posts match"
          message="Try fewer words, or the name of a glaze or a clay."
        >
          <Button variant="tonal" label="Start over" onPress={onClear} />
        </EmptyState>
      }
    />
  );
}

function SearchSuggestions({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const suggestions = useSearchSuggestions();
  return (
    <ScreenScrollView>
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <SectionHeader title="In the Feed lately" />
          <ChipGroup>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                icon="search"
                label={suggestion}
                onPress={() => onSelect(suggestion)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        Search looks through titles, captions and how each piece was made. Combine words to narrow
        it down, such as “celadon porcelain cone 10”.
      </Text>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  suggestions: { gap: spacing.xs },
});
