// The library ships no types. This is the one call that the tool makes.
declare module 'node-webpmux' {
  export const Image: {
    save(
      path: string,
      animation: { width: number; height: number; frames: { buffer: Buffer; delay: number }[] },
    ): Promise<void>;
  };
}
