/** The part of the untyped `xcode` package that the tests use. */
declare module 'xcode' {
  interface Reference {
    value: string;
  }

  type Section<Entry> = Record<string, Entry>;

  export interface ProjectObjects {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXFileReference: Section<{ path: string }>;
    PBXGroup: Section<{ path?: string; children?: Reference[] }>;
    PBXResourcesBuildPhase: Section<{ files?: Reference[] }>;
    PBXSourcesBuildPhase: Section<{ files?: Reference[] }>;
    XCBuildConfiguration: Section<{ buildSettings?: Record<string, string> }>;
  }

  export function project(filePath: string): {
    parseSync(): { hash: { project: { objects: ProjectObjects } } };
  };
}
