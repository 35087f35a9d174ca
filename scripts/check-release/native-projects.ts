import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** One `uses-permission` element. */
export type PermissionEntry = {
    name: string;
    /** `tools:node="remove"`, which keeps the permission out of the merged manifest. */
    isRemoval: boolean;
};

type AndroidProject = { sourceDir: string };
type ExpoModules = { modules: { projects: AndroidProject[] }[] };
type ReactNativeModules = {
    dependencies: Record<string, { platforms: { android: AndroidProject } }>;
};

/** Some libraries point Gradle at a second manifest, such as `AndroidManifestNew.xml`. */
const LIBRARY_MANIFEST_PATTERN = /^src\/(main|release)\/AndroidManifest\w*\.xml$/;

export function readAppPermissions(
    projectDirectory: string,
    sourceSet: 'main' | 'debug',
): Promise<PermissionEntry[]> {
    return readPermissions(
        path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
    );
}

export async function readLibraryPermissions(): Promise<PermissionEntry[]> {
    const manifestPaths = listAutolinkedProjects().flatMap(({ sourceDir }) =>
        readdirSync(sourceDir, { recursive: true, encoding: 'utf8' })
            .filter((relativePath) => LIBRARY_MANIFEST_PATTERN.test(relativePath))
            .map((relativePath) => path.join(sourceDir, relativePath)),
    );
    const entriesByManifest = await Promise.all(manifestPaths.map(readPermissions));

    return entriesByManifest.flat();
}

export function readInfoPlistKeys(projectDirectory: string): string[] {
    const infoPlist = readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8');

    return Array.from(infoPlist.matchAll(/<key>(.+?)<\/key>/g), ([, key]) => key);
}

async function readPermissions(manifestPath: string): Promise<PermissionEntry[]> {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const elements = [
        ...(manifest['uses-permission'] ?? []),
        ...(manifest['uses-permission-sdk-23'] ?? []),
    ];

    return elements.map(({ $: attributes }) => ({
        name: attributes['android:name'],
        isRemoval: attributes['tools:node'] === 'remove',
    }));
}

function listAutolinkedProjects(): AndroidProject[] {
    const { modules } = runAutolinking<ExpoModules>('resolve');
    const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config');

    return [
        ...modules.flatMap(({ projects }) => projects),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ];
}

function runAutolinking<Output>(command: string): Output {
    const commandArguments = [command, '--platform', 'android', '--json'];

    return JSON.parse(execFileSync('expo-modules-autolinking', commandArguments).toString());
}
