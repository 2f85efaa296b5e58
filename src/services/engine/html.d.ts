/** An engine page that `npm run build:engines` writes, as a Metro asset. */
declare module '*.html' {
  const asset: number;
  export default asset;
}
