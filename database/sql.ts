/** Follows a column, and takes a list as one JSON parameter, so its length has no limit. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
