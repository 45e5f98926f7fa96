/** Touches and drawing get their turn before a timer fires, but not between two promises. */
export const letScreenDraw = () => new Promise<void>((resolve) => setTimeout(resolve));
