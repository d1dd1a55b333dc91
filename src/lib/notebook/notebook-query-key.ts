/** The first element of the key of every query that reads the notebook database. */
export const NOTEBOOK_QUERY_KEY = 'notebook';
