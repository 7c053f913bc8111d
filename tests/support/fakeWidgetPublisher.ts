/** Records every published list in `publications`. `getSnapshots` returns the latest. */
export function createFakeWidgetPublisher() {
  const publications = [];
  return {
    publications,
    getSnapshots: () => publications.at(-1),
    async publishSnapshots(snapshots) {
      publications.push(snapshots);
    },
  };
}
