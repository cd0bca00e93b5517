export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;
export const HEALTH_TIMEOUT_MS = 10_000;
