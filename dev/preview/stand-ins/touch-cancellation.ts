/** `SortableRows` is busy while one of its rows is lifted. */
function isInActiveDrag({ target }: Event): boolean {
  return (target as Element).closest('[aria-busy="true"]') !== null;
}

/** On a phone, an active gesture cancels the scroll and the press of its touch. A browser does not. */
export function emulateTouchCancellation(): void {
  let wasDragReleased = false;
  addEventListener('touchmove', (event) => isInActiveDrag(event) && event.preventDefault(), {
    passive: false,
  });
  addEventListener('pointerup', (event) => (wasDragReleased = isInActiveDrag(event)), true);
  addEventListener('click', (event) => wasDragReleased && event.stopPropagation(), true);
}
