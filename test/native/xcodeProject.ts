import path from 'node:path';
import { project } from 'xcode';

const { objects } = project('ios/Rondo.xcodeproj/project.pbxproj').parseSync().hash.project;

function removeQuotes(value: string): string {
  return value.replace(/^"|"$/g, '');
}

function resolveFilePath(buildFileId: string): string {
  const fileId = objects.PBXBuildFile[buildFileId]?.fileRef ?? '';
  const file = objects.PBXFileReference[fileId];
  if (!file) {
    throw new Error(`PBXBuildFile ${buildFileId} has no PBXFileReference`);
  }
  const group = Object.values(objects.PBXGroup).find(({ children }) =>
    children?.some(child => child.value === fileId),
  );
  return path.posix.join('ios', removeQuotes(group?.path ?? ''), removeQuotes(file.path));
}

/** The files of a build phase, as paths from the repository root. */
export function listBuildPhaseFiles(phase: 'Resources' | 'Sources'): string[] {
  return Object.values(objects[`PBX${phase}BuildPhase`])
    .flatMap(({ files }) => files ?? [])
    .map(file => resolveFilePath(file.value));
}

/** The distinct values of a setting across all build configurations. */
export function listBuildSettingValues(settingName: string): string[] {
  const values = Object.values(objects.XCBuildConfiguration).flatMap(
    ({ buildSettings }) => buildSettings?.[settingName] ?? [],
  );
  return [...new Set(values.map(removeQuotes))];
}
