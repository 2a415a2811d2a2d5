import {execFileSync} from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

const PROJECT = 'ios/Strandline.xcodeproj';
const PROJECT_FILE = `${PROJECT}/project.pbxproj`;
const SCHEME_FILE = `${PROJECT}/xcshareddata/xcschemes/Strandline.xcscheme`;
const UNKNOWN_ID = 'A'.repeat(24);

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'xcode-project-'));
  for (const path of [PROJECT, 'ios/Strandline']) {
    cpSync(path, join(rootDirectory, path), {recursive: true});
  }
  symlinkSync(resolve('assets'), join(rootDirectory, 'assets'));
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

function replaceInFile(path, pattern, replacement) {
  const text = readFileSync(path, 'utf8').replace(pattern, replacement);
  writeFileSync(join(rootDirectory, path), text);
}

/** Jest cannot import an ES module, so a child process runs it. */
function listUnresolvedReferences() {
  const script = `
    import {listUnresolvedReferences} from './dev/xcodeProject.mjs';
    console.log(JSON.stringify(listUnresolvedReferences(process.argv[1])));`;
  const output = execFileSync(process.execPath, [
    ...['--input-type=module', '--eval', script],
    join(rootDirectory, PROJECT),
  ]);
  return JSON.parse(output.toString());
}

it.each(['Supporting/de.lproj/InfoPlist.strings', 'Strandline.entitlements'])(
  'reports that %s is missing',
  path => {
    rmSync(join(rootDirectory, 'ios/Strandline', path));

    expect(listUnresolvedReferences()).toEqual([
      `No file exists at Strandline/${path}`,
    ]);
  },
);

it.each([
  ['the project', PROJECT_FILE, /(?<=fileRef = )\w+/],
  ['a scheme', SCHEME_FILE, /(?<=BlueprintIdentifier = ")\w+/],
])('reports an unknown ID in %s', (_name, path, pattern) => {
  replaceInFile(path, pattern, UNKNOWN_ID);

  expect(listUnresolvedReferences()).toEqual([
    `No object has the ID ${UNKNOWN_ID}`,
  ]);
});

it('reports a file that belongs to no group', () => {
  replaceInFile(PROJECT_FILE, /\w+ \/\* AppDelegate\.swift \*\/,/, '');

  expect(listUnresolvedReferences()).toEqual([
    expect.stringMatching(/^No group contains the file/),
  ]);
});
