/** `npm run dev` serves the API on the bundler's host, one port above the bundler. */
export function getDevApiUrl(bundlerHost: string): string {
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}
