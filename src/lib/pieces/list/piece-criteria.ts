export const FILTER_GROUPS = ['status', 'form', 'stage', 'clay', 'material'] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

export const FILTER_GROUP_LABELS: Record<FilterGroup, string> = {
  status: 'Status',
  form: 'Form',
  stage: 'Stage',
  clay: 'Clay Body',
  material: 'Material',
};

/** A piece must match one value of each non-empty group. Names are normalized. */
export type PieceFilters = Record<FilterGroup, readonly string[]>;

export const EMPTY_FILTERS: PieceFilters = {
  status: [],
  form: [],
  stage: [],
  clay: [],
  material: [],
};

/** Selects the pieces that the Notebook lists. */
export interface PieceCriteria {
  searchQuery: string;
  folderId: string | null;
  filters: PieceFilters;
}

export const EMPTY_CRITERIA: PieceCriteria = {
  searchQuery: '',
  folderId: null,
  filters: EMPTY_FILTERS,
};

export const SORT_ORDERS = ['newest', 'title', 'waiting'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  newest: 'Newest first',
  title: 'Title, A to Z',
  waiting: 'Longest waiting',
};

export function countFilterValues(filters: PieceFilters): number {
  return Object.values(filters).flat().length;
}

export function toggleFilterValue(
  filters: PieceFilters,
  group: FilterGroup,
  value: string,
): PieceFilters {
  const values = filters[group];
  return {
    ...filters,
    [group]: values.includes(value)
      ? values.filter((other) => other !== value)
      : [...values, value],
  };
}
