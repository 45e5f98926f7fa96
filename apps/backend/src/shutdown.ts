/** Runs `stop` at the first SIGINT or SIGTERM. npm passes Ctrl-C on, so one often comes twice. */
export function onShutdown(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop()));
  }
}
