export const POST_LISTS_KEY = ['post-lists'];
export const FEED_KEY = [...POST_LISTS_KEY, 'feed'];
export const SAVED_POSTS_KEY = [...POST_LISTS_KEY, 'saved'];
export const FILTERED_POSTS_KEY = [...POST_LISTS_KEY, 'filtered'];
export const POST_DETAILS_KEY = ['post-details'];
export const COMMENTS_KEY = ['comments'];
export const BLOCKED_ACCOUNTS_KEY = ['blocked-accounts'];

// These two hold client state. It is in the query cache so that it ends with the account's session.
export const NEW_POST_IDS_KEY = ['new-post-ids'];
export const PENDING_FLAGS_KEY = ['pending-post-flags'];
