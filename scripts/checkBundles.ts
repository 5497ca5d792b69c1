/**
 * Exports the production app for iOS and Android, prints the sizes, and fails if a bundle holds a
 * development or test file.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'mobile/dist';
const FORBIDDEN_SOURCE = /^\/?mobile\/(dev|test)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function formatMegabytes(paths: string[]): string {
  const sizes = [...new Set(paths)].map((path) => statSync(join(OUTPUT_DIRECTORY, path)).size);
  return (sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2);
}

execFileSync('npx', ['expo', 'export', '--source-maps'], {
  cwd: 'mobile',
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => /^\/?mobile\/src\//.test(source))) {
    throw new Error(`The ${platform} source map names no file under mobile/src`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  const assetPaths = assets.map(({ path }) => path);
  console.log(
    `${platform}: ${formatMegabytes([bundle, ...assetPaths])} MB ` +
      `(${formatMegabytes([bundle])} bytecode, ${formatMegabytes(assetPaths)} assets)`,
  );
}
