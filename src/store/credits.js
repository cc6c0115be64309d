/** Returns the attribution sentences of the bundled data. */
export function getSnapshotCredits() {
  return require('@/data/metadata.json').credits;
}
