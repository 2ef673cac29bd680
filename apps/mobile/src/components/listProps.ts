/** FlashList props that bound the mounted rows, and let new rows appear at the top. */
export const LIST_PROPS = {
  drawDistance: 250,
  maxItemsInRecyclePool: 12,
  maintainVisibleContentPosition: { disabled: true },
};
