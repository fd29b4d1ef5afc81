const MAX_CLICK_DISTANCE_PX = 12;

/**
 * On a phone, a pan gesture cancels the press under it. A browser still fires `click` after a mouse
 * drag, which would open the row or cell that was swiped.
 */
export function suppressClickAfterDrag(): void {
  let origin = { x: 0, y: 0 };

  function recordOrigin({ clientX, clientY }: PointerEvent): void {
    origin = { x: clientX, y: clientY };
  }

  function suppressDragClick(event: MouseEvent): void {
    // A click from the keyboard or from a script has `detail` 0 and no position.
    if (event.detail === 0) return;
    const distance = Math.hypot(event.clientX - origin.x, event.clientY - origin.y);
    if (distance > MAX_CLICK_DISTANCE_PX) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordOrigin, { capture: true });
  window.addEventListener('click', suppressDragClick, { capture: true });
}
