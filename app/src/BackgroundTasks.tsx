/** Runs the work that continues on every screen. Each feature contributes one hook. */
export function BackgroundTasks(): null {
  return null;
}
