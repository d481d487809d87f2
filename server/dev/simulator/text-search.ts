export { matchesSearchQuery } from '../../src/input/search-text.js';
