// `vite/client` would also declare images, with a type that React Native's Image rejects.
declare module '*?url' {
  const url: string;
  export default url;
}
