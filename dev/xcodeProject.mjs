import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

import xcode from 'xcode';

const OBJECT_ID = /\b[\dA-F]{24}\b/g;
const PATH_SETTINGS = [
  'CODE_SIGN_ENTITLEMENTS',
  'INFOPLIST_FILE',
  'SWIFT_OBJC_BRIDGING_HEADER',
];

/** The parser keeps the quotes of a quoted value. */
function removeQuotes(value = '') {
  return value.replace(/^"|"$/g, '');
}

function indexObjects(project) {
  return new Map(
    Object.values(project.objects)
      .flatMap(Object.entries)
      .filter(([key]) => !key.endsWith('_comment')),
  );
}

function readSchemes(projectDirectory) {
  const schemeDirectory = join(projectDirectory, 'xcshareddata/xcschemes');
  return readdirSync(schemeDirectory).map(fileName =>
    readFileSync(join(schemeDirectory, fileName), 'utf8'),
  );
}

/** Maps the ID of each file and group under `objectId` to its source path. */
function listGroupEntries(objects, objectId, parentPath) {
  const {sourceTree, path, children = []} = objects.get(objectId) ?? {};
  const basePath = {'<group>': parentPath, SOURCE_ROOT: ''}[
    removeQuotes(sourceTree)
  ];
  // The other source trees hold build products and system frameworks.
  const entryPath =
    basePath === undefined ? '' : join(basePath, removeQuotes(path));
  return [
    [objectId, entryPath],
    ...children.flatMap(child =>
      listGroupEntries(objects, child.value, entryPath),
    ),
  ];
}

/** Describes each ID and file that an `.xcodeproj` names but cannot resolve. */
export function listUnresolvedReferences(projectDirectory) {
  const {project} = xcode
    .project(join(projectDirectory, 'project.pbxproj'))
    .parseSync().hash;
  const objects = indexObjects(project);
  const {mainGroup} = objects.get(project.rootObject);
  const pathsById = new Map(listGroupEntries(objects, mainGroup, ''));

  const unknownIds = JSON.stringify([project, readSchemes(projectDirectory)])
    .match(OBJECT_ID)
    .filter(id => !objects.has(id));
  const ungroupedIds = [...objects]
    .filter(([id, {isa}]) => isa === 'PBXFileReference' && !pathsById.has(id))
    .map(([id]) => id);
  const settingPaths = [...objects.values()].flatMap(({buildSettings = {}}) =>
    PATH_SETTINGS.map(name => removeQuotes(buildSettings[name])),
  );
  const missingPaths = [...pathsById.values(), ...settingPaths]
    // `pod install` generates this directory.
    .filter(path => !/^Pods\b/.test(path))
    .filter(path => !existsSync(join(dirname(projectDirectory), path)));

  return [
    ...new Set([
      ...unknownIds.map(id => `No object has the ID ${id}`),
      ...ungroupedIds.map(id => `No group contains the file ${id}`),
      ...missingPaths.map(path => `No file exists at ${path}`),
    ]),
  ];
}
