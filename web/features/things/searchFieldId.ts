export const SEARCH_FIELD_ID = 'thing-search';
