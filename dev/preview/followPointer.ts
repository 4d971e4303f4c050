import type { PointerEvent as PointerDown } from "react";
import type { Pixel } from "./gridCamera";

interface Handlers {
  /** `heldMs` is how long the pointer rested before it began to move. */
  onDrag(by: Pixel, heldMs: number): void;
  onDrop(by: Pixel, heldMs: number): void;
  onTap(): void;
}

const SLOP_PIXELS = 5;

/** Follows one press until it is let go. */
export function followPointer(down: PointerDown, handlers: Handlers): void {
  const listening = new AbortController();
  const movedBy = (event: PointerEvent): Pixel => ({
    x: event.clientX - down.clientX,
    y: event.clientY - down.clientY,
  });
  let heldMs: number | null = null;

  function handleMove(event: PointerEvent): void {
    const by = movedBy(event);
    if (Math.hypot(by.x, by.y) > SLOP_PIXELS) heldMs ??= event.timeStamp - down.timeStamp;
    if (heldMs !== null) handlers.onDrag(by, heldMs);
  }

  function handleUp(event: PointerEvent): void {
    listening.abort();
    if (heldMs === null) handlers.onTap();
    else handlers.onDrop(movedBy(event), heldMs);
  }

  window.addEventListener("pointermove", handleMove, { signal: listening.signal });
  window.addEventListener("pointerup", handleUp, { signal: listening.signal });
}
