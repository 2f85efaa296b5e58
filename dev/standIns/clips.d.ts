declare module '*.mp4' {
  const asset: number;
  export default asset;
}
