/** Reverts the cache `patches` of an optimistic update when its request fails. */
export function undoOnFailure(queryFulfilled: Promise<unknown>, patches: { undo(): void }[]): void {
  queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));
}
