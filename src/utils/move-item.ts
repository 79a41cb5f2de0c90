export function moveItem<Item>(items: readonly Item[], item: Item, index: number): Item[] {
  'worklet';
  const movedItems = items.filter((otherItem) => otherItem !== item);
  movedItems.splice(index, 0, item);
  return movedItems;
}
