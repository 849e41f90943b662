// Exports the production bundles into dist/. Fails if one is too large, or contains development or
// test code.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_MEGABYTES = 6;
// The exported bundles are inspected and never run: a native build makes its own.
const UNUSED_API_URL = 'https://api.whenabouts.invalid';
// A source map names the project's files from its root: "/screens/home/HomeScreen.tsx".
const PRODUCTION_ENTRY = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkSources(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The source map of ${bundlePath} does not name ${PRODUCTION_ENTRY}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenSources.join(', ')}`);
  }
}

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(`expo export ${platformOptions} --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
  env: { WHENABOUTS_API_URL: UNUSED_API_URL, ...process.env, EXPO_OFFLINE: '1' },
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  checkSources(bundlePath);
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, no development or test code`);
  if (Number(megabytes) >= MAX_BUNDLE_MEGABYTES) {
    throw new Error(`${bundlePath} exceeds MAX_BUNDLE_MEGABYTES=${MAX_BUNDLE_MEGABYTES}`);
  }
}
