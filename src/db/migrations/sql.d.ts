// babel-plugin-inline-import turns each of these imports into the file's text.
declare module "*.sql" {
  const script: string;
  export default script;
}
