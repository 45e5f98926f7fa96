declare module '*.webp' {
  /** The bundler's number for the packed file. */
  const asset: number;
  export default asset;
}
