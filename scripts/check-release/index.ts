import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readBundle } from './bundles';
import { exportBundles, generateNativeProjects } from './expo-cli';
import { readAppPermissions, readInfoPlistKeys, readLibraryPermissions } from './native-projects';
import {
    findAndroidSizeErrors,
    findDebugPermissionErrors,
    findInfoPlistErrors,
    findReleasePermissionErrors,
    findSourceErrors,
    mergePermissions,
} from './rules';

function checkBundles(exportDirectory: string): string[] {
    console.log('Exporting the Hermes bundles');
    exportBundles(exportDirectory);
    const androidBundle = readBundle(exportDirectory, 'android');
    const iosBundle = readBundle(exportDirectory, 'ios');

    for (const { platform, byteCount } of [androidBundle, iosBundle]) {
        console.log(`  ${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB`);
    }

    return [
        ...findSourceErrors(androidBundle),
        ...findSourceErrors(iosBundle),
        ...findAndroidSizeErrors(androidBundle.byteCount),
    ];
}

async function checkPermissions(projectDirectory: string): Promise<string[]> {
    console.log('Generating the native projects');
    generateNativeProjects(projectDirectory);
    const mainEntries = await readAppPermissions(projectDirectory, 'main');
    const debugEntries = await readAppPermissions(projectDirectory, 'debug');
    const releasePermissions = mergePermissions(mainEntries, await readLibraryPermissions());
    console.log(`  android: ${releasePermissions.join(', ')}`);

    return [
        ...findReleasePermissionErrors(releasePermissions),
        ...findDebugPermissionErrors(debugEntries),
        ...findInfoPlistErrors(readInfoPlistKeys(projectDirectory)),
    ];
}

async function checkRelease(): Promise<void> {
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'stepdial-release-'));

    try {
        const errors = [
            ...checkBundles(path.join(temporaryDirectory, 'export')),
            ...(await checkPermissions(path.join(temporaryDirectory, 'project'))),
        ];

        if (errors.length > 0) {
            console.error(errors.join('\n'));
            process.exitCode = 1;
        } else {
            console.log('The release check passed.');
        }
    } finally {
        rmSync(temporaryDirectory, { recursive: true });
    }
}

void checkRelease();
