/** FlashList props that bound the mounted rows, and let new rows appear at the top. */
export const LIST_PROPS = {
  drawDistance: 250,
  maxItemsInRecyclePool: 3,
  maintainVisibleContentPosition: { disabled: true },
};
