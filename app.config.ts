import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withDangerousMod } from 'expo/config-plugins';
import path from 'node:path';

import { version } from './package.json';

const APP_ID = 'app.stepdial';
const ACCENT_COLOUR = '#a3e635';
const MARK_IMAGE = './assets/images/adaptive-icon.png';
const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DEBUG_MANIFEST_PATHS = [
    'app/src/debug/AndroidManifest.xml',
    'app/src/debugOptimized/AndroidManifest.xml',
];

const appConfig: ExpoConfig = {
    name: 'Stepdial',
    slug: 'stepdial',
    scheme: 'stepdial',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        buildNumber: '1',
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        versionCode: 1,
        adaptiveIcon: {
            foregroundImage: MARK_IMAGE,
            monochromeImage: MARK_IMAGE,
            backgroundColor: ACCENT_COLOUR,
        },
        blockedPermissions: [
            INTERNET_PERMISSION,
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    plugins: [
        ['expo-router', { root: './src/routes' }],
        [
            'expo-audio',
            {
                // The App Store requires this text because expo-audio links its recorder.
                microphonePermission: 'Stepdial never uses the microphone.',
                recordAudioAndroid: false,
                enableBackgroundPlayback: false,
            },
        ],
        [
            'expo-splash-screen',
            {
                backgroundColor: ACCENT_COLOUR,
                ios: { image: './assets/images/splash.png', imageWidth: 268 },
                // Android 12 and later mask the image to a circle, which would cut off the name.
                android: { image: MARK_IMAGE, imageWidth: 288 },
            },
        ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
};

/** Lets development builds reach Metro. Gradle never merges a debug manifest into a release. */
function withDebugInternetPermission(config: ExpoConfig): ExpoConfig {
    return withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;

            for (const manifestPath of DEBUG_MANIFEST_PATHS) {
                await addInternetPermission(path.join(platformProjectRoot, manifestPath));
            }

            return modConfig;
        },
    ]);
}

async function addInternetPermission(manifestPath: string): Promise<void> {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const permissions = manifest['uses-permission'] ?? [];

    manifest['uses-permission'] = [
        ...permissions.filter((permission) => permission.$['android:name'] !== INTERNET_PERMISSION),
        // `replace` overrides the `remove` marker that `blockedPermissions` puts in the main manifest.
        { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
    ];
    await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
}

export default withDebugInternetPermission(appConfig);
