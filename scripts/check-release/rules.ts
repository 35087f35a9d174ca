import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import type { Bundle } from './bundles';
import type { PermissionEntry } from './native-projects';

const ENTRY_PATH = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|\.test\.\w+$/;
export const MAX_ANDROID_BUNDLE_BYTES = 6_500_000;
const RELEASE_PERMISSIONS = [
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
];
const INTERNET_PERMISSION = 'android.permission.INTERNET';
const IOS_PERMISSION_KEY_PATTERN = /^UIBackgroundModes$|UsageDescription$/;
const ALLOWED_IOS_PERMISSION_KEYS = ['NSMicrophoneUsageDescription'];

export function findSourceErrors({ platform, sourcePaths }: Bundle): string[] {
    // With another path format, `DEVELOPMENT_SOURCE_PATTERN` would match nothing and always pass.
    if (!sourcePaths.includes(ENTRY_PATH)) {
        return [`The ${platform} source map does not list ${ENTRY_PATH}.`];
    }

    return sourcePaths
        .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
        .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}.`);
}

export function findAndroidSizeErrors(byteCount: number): string[] {
    return byteCount > MAX_ANDROID_BUNDLE_BYTES
        ? [`The android bundle is ${byteCount} bytes. The limit is ${MAX_ANDROID_BUNDLE_BYTES}.`]
        : [];
}

/** Returns the permissions that remain after Gradle merges the libraries' manifests into the app's. */
export function mergePermissions(
    appEntries: PermissionEntry[],
    libraryEntries: PermissionEntry[],
): string[] {
    const requests = [...appEntries, ...libraryEntries].filter((entry) => !entry.isRemoval);
    const removals = appEntries.filter((entry) => entry.isRemoval);

    return difference(listNames(requests), listNames(removals));
}

export function findReleasePermissionErrors(permissions: string[]): string[] {
    const unexpectedNames = difference(permissions, RELEASE_PERMISSIONS);
    const missingNames = difference(RELEASE_PERMISSIONS, permissions);

    return [
        ...unexpectedNames.map((name) => `The Android release requests ${name}.`),
        ...missingNames.map((name) => `The Android release does not request ${name}.`),
    ];
}

export function findDebugPermissionErrors(debugEntries: PermissionEntry[]): string[] {
    return debugEntries.some((entry) => entry.name === INTERNET_PERMISSION && !entry.isRemoval)
        ? []
        : [`The Android debug manifest does not request ${INTERNET_PERMISSION}.`];
}

export function findInfoPlistErrors(keys: string[]): string[] {
    return difference(keys, ALLOWED_IOS_PERMISSION_KEYS)
        .filter((key) => IOS_PERMISSION_KEY_PATTERN.test(key))
        .map((key) => `Info.plist contains ${key}.`);
}

function listNames(entries: PermissionEntry[]): string[] {
    return uniq(entries.map((entry) => entry.name));
}
