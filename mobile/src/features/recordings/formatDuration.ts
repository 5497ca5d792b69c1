/** Formats a clip's length, which is under a minute, as `0:07`. */
export function formatDuration(durationMs: number): string {
  return `0:${String(Math.round(durationMs / 1000)).padStart(2, '0')}`;
}
