import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

export const MAX_ANDROID_BYTECODE_BYTES = 5_500_000;

const require = createRequire(import.meta.url);
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Runs a package's Node script offline and returns its standard output. */
export function runNodeScript(modulePath, scriptArguments) {
  return execFileSync(
    process.execPath,
    [require.resolve(modulePath), ...scriptArguments],
    {
      encoding: 'utf8',
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
}

/**
 * Bundles and compiles index.js into build/native/, as the release builds do.
 * Returns the bytecode size in bytes and the paths of the bundled modules.
 */
export function buildReleaseBundle(platform) {
  const outputDirectory = path.resolve('build/native', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, {recursive: true});

  runNodeScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  execFileSync(
    require.resolve(
      `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    // -output-source-map moves the debug information out of the bytecode.
    [
      ...['-w', '-O', '-emit-binary', '-output-source-map'],
      ...['-out', bytecodePath, bundlePath],
    ],
  );

  return {
    bytecodeSize: statSync(bytecodePath).size,
    modulePaths: JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
  };
}
