import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

/** The paths that `expo prebuild` reads, apart from `node_modules`. */
const PREBUILD_INPUT_PATHS = ['app.config.ts', 'package.json', 'assets/images'];

export function exportBundles(outputDirectory: string): void {
    runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
}

/**
 * Generates `android/` and `ios/` in a copy of the project at `projectDirectory`. In the checkout,
 * `expo prebuild` would edit `package.json` and replace any existing native projects.
 */
export function generateNativeProjects(projectDirectory: string): void {
    for (const inputPath of PREBUILD_INPUT_PATHS) {
        cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
    }

    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install', projectDirectory]);
}

function runExpo(expoArguments: string[]): void {
    execFileSync('expo', expoArguments, {
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}
