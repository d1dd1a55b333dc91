import isEqual from 'fast-deep-equal';

import {
  buildRecords,
  getRecordKey,
  indexRecords,
  type NotebookRecords,
} from '../format/notebook-records';

export interface RecordChanges {
  added: NotebookRecords;
  /** The new version of each changed record. */
  updated: NotebookRecords;
  removed: NotebookRecords;
}

/** Returns the changes that turn `before` into `after`. */
export function diffRecords(before: NotebookRecords, after: NotebookRecords): RecordChanges {
  return {
    added: subtractRecords(after, before),
    removed: subtractRecords(before, after),
    updated: buildRecords((name) => {
      const previousRows = indexRecords(before[name]);
      return after[name].filter((row) => {
        const previousRow = previousRows.get(getRecordKey(row));
        return previousRow !== undefined && !isEqual(previousRow, row);
      });
    }),
  };
}

function subtractRecords(records: NotebookRecords, excluded: NotebookRecords): NotebookRecords {
  return buildRecords((name) => {
    const excludedKeys = new Set(excluded[name].map(getRecordKey));
    return records[name].filter((row) => !excludedKeys.has(getRecordKey(row)));
  });
}
