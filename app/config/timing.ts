/** The pause in typing after which a search goes to the server. */
export const SEARCH_DELAY_MS = 200;
