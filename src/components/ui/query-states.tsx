import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { navigateBack } from '@/lib/navigation/navigate-back';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';
import { spacing, useColors } from './theme';

// Most local reads finish sooner, so they show no spinner.
const SPINNER_DELAY_MS = 200;

export function LoadingState(): ReactNode {
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </Animated.View>
  );
}

interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of a notebook query, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This didn’t load"
      message="Your notebook couldn’t be read just now. Nothing in it has changed."
    >
      <Button label="Try again" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

interface RecordLoaderProps<Data> {
  query: QueryState<Data | null>;
  /** What the record is to the user, such as "piece". */
  noun: string;
  /** Returns a whole `Screen`. */
  children: (record: Data) => ReactNode;
}

/** Renders the screen of one record, or a screen for its loading, error or deleted state. */
export function RecordLoader<Data>({ query, noun, children }: RecordLoaderProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader title="" />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="search-outline"
            title={`This ${noun} isn’t here`}
            message="It was deleted, or it’s in the notebook on another phone."
          >
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
