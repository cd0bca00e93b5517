export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;
/** A full batch of long opportunities takes most of a minute on a 2G connection. */
export const SYNC_BATCH_TIMEOUT_MS = 60_000;
export const HEALTH_TIMEOUT_MS = 10_000;
