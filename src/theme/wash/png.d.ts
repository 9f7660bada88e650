// Metro turns each of these imports into the id of an asset.
declare module "*.png" {
  const asset: number;
  export default asset;
}
