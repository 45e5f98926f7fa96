import { deletionOf, type Edit, type Editor } from './edits';

/**
 * A run and its route take two writes, so an interruption can leave a trace of where the trainee
 * went with no run to delete it from. The index notes each route for as long as that can happen.
 */
export function watchRoutes({ index, changeIndex, find, edit }: Editor) {
  const inDoubt = () => index().routesInDoubt ?? [];

  return {
    async edit(edits: readonly Edit[]): Promise<void> {
      const routes = edits
        .filter(({ kind }) => kind === 'route')
        .map(({ kind, id, day }) => ({ kind, id, day }));
      if (routes.length === 0) return edit(edits);

      const others = () => inDoubt().filter((noted) => !routes.some(({ id }) => id === noted.id));
      await changeIndex({ routesInDoubt: [...others(), ...routes] });
      await edit(edits);
      // The edit itself is saved, and the next launch clears a note that is left.
      await changeIndex({ routesInDoubt: others() }).catch(() => undefined);
    },

    /**
     * A deleted route can never be saved again. So this waits for a launch, when no failed save can
     * be tried again, and spares the run that is still to be finished.
     */
    async deleteStrays(openSessionId: string | undefined): Promise<void> {
      const due = inDoubt().filter(({ id }) => id !== openSessionId);
      if (due.length === 0) return;
      for (const route of due) {
        const run = await find({ ...route, kind: 'session' });
        if (!run?.body) await edit([deletionOf(route)]);
      }
      await changeIndex({ routesInDoubt: inDoubt().filter((route) => !due.includes(route)) });
    },
  };
}
