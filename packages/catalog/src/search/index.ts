export { createSearch, MAX_QUERY_LENGTH, type Search } from './create-search';
export { rememberQuery } from './recent-queries';
