import { startServer } from './server';

declare global {
  var stopServer: () => Promise<void>;
}

export default async function setUp() {
  globalThis.stopServer = await startServer();
}
