// Metro turns each of these imports into an asset.
declare module "*.jpg" {
  const asset: number;
  export default asset;
}
