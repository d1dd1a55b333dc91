import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { WareboardIllustration } from '@/components/illustrations/wareboard-illustration';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { countFilterValues, type PieceCriteria } from '@/lib/pieces/list/piece-criteria';

import { clearFolderFilter, openNewPiece } from './notebook-routes';

export function EmptyNotebook({ folderId }: { folderId: string | null }): ReactNode {
  return (
    <EmptyState
      illustration={<WareboardIllustration />}
      title="No pieces yet"
      message="Follow each pot from wet clay to the final firing. Record only what you want."
    >
      <Button icon="add" label="New Piece" onPress={() => openNewPiece(folderId)} />
      <Button
        variant="text"
        label="Import a backup"
        onPress={() => router.navigate('/backup/import')}
      />
    </EmptyState>
  );
}

interface NoMatchesProps {
  criteria: PieceCriteria;
  /** Clears the search and the filters. */
  onClear: () => void;
}

export function NoMatches({ criteria, onClear }: NoMatchesProps): ReactNode {
  const { searchQuery, filters, folderId } = criteria;
  const hasSearch = searchQuery.trim() !== '';
  const hasFilters = countFilterValues(filters) > 0;

  if (folderId !== null && !hasSearch && !hasFilters) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title="This folder is empty"
        message="Start a piece here, or select pieces in your notebook and file them."
      >
        <Button icon="add" label="Start a piece here" onPress={() => openNewPiece(folderId)} />
        <Button variant="text" label="Show all pieces" onPress={clearFolderFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No pieces match"
      message={
        hasFilters
          ? 'Try another stage, or fewer filters.'
          : 'Search by number, title, form, clay, glaze or any word from your notes.'
      }
    >
      <Button
        variant="tonal"
        label={folderId === null ? 'Show all pieces' : 'Show the whole folder'}
        onPress={onClear}
      />
    </EmptyState>
  );
}
