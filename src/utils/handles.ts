import { isolateLeftToRight } from './textDirection';

/** Removes the surrounding spaces and the @ that people type out of habit. */
export function cleanHandle(text: string): string {
  return text.trim().replace(/^@/, '');
}

export function formatHandle(handle: string): string {
  return isolateLeftToRight(`@${handle}`);
}
