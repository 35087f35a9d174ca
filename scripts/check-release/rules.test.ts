import {
    findAndroidSizeErrors,
    findDebugPermissionErrors,
    findInfoPlistErrors,
    findReleasePermissionErrors,
    findSourceErrors,
    mergePermissions,
} from './rules';

const AUDIO_SETTINGS = 'android.permission.MODIFY_AUDIO_SETTINGS';
const INTERNET = 'android.permission.INTERNET';
const VIBRATE = 'android.permission.VIBRATE';
const INTERNET_REQUEST = { name: INTERNET, isRemoval: false };
const INTERNET_REMOVAL = { name: INTERNET, isRemoval: true };

describe('findSourceErrors', () => {
    it.each(['/dev/index.ts', '/test/fakes/sound.ts', '/src/routes/index.test.tsx'])(
        'reports %s',
        (sourcePath) => {
            const errors = findSourceErrors({
                platform: 'ios',
                sourcePaths: ['/index.ts', sourcePath],
            });

            expect(errors).toEqual([`The ios bundle contains ${sourcePath}.`]);
        },
    );

    it("accepts a library's own dev directory", () => {
        const sourcePaths = ['/index.ts', '/node_modules/library/dev/index.js'];

        expect(findSourceErrors({ platform: 'ios', sourcePaths })).toEqual([]);
    });

    it('reports a source map whose paths do not start at the project root', () => {
        const errors = findSourceErrors({ platform: 'ios', sourcePaths: ['/stepdial/index.ts'] });

        expect(errors).toEqual(['The ios source map does not list /index.ts.']);
    });
});

describe('findAndroidSizeErrors', () => {
    it('accepts exactly 6.5 MB', () => {
        expect(findAndroidSizeErrors(6_500_000)).toEqual([]);
    });

    it('reports one byte more than 6.5 MB', () => {
        expect(findAndroidSizeErrors(6_500_001)).toEqual([
            'The android bundle is 6500001 bytes. The limit is 6500000.',
        ]);
    });
});

describe('mergePermissions', () => {
    it("includes a library's request", () => {
        expect(mergePermissions([], [INTERNET_REQUEST])).toEqual([INTERNET]);
    });

    it("excludes a library's request that the app removes", () => {
        expect(mergePermissions([INTERNET_REMOVAL], [INTERNET_REQUEST])).toEqual([]);
    });

    it("includes the app's request that a library removes", () => {
        expect(mergePermissions([INTERNET_REQUEST], [INTERNET_REMOVAL])).toEqual([INTERNET]);
    });
});

describe('findReleasePermissionErrors', () => {
    it('reports an unexpected permission', () => {
        expect(findReleasePermissionErrors([AUDIO_SETTINGS, INTERNET, VIBRATE])).toEqual([
            'The Android release requests android.permission.INTERNET.',
        ]);
    });

    it('reports a missing permission', () => {
        expect(findReleasePermissionErrors([AUDIO_SETTINGS])).toEqual([
            'The Android release does not request android.permission.VIBRATE.',
        ]);
    });
});

describe('findDebugPermissionErrors', () => {
    it('accepts a manifest that requests INTERNET', () => {
        expect(findDebugPermissionErrors([INTERNET_REQUEST])).toEqual([]);
    });

    it('reports a manifest that removes INTERNET', () => {
        expect(findDebugPermissionErrors([INTERNET_REMOVAL])).toEqual([
            'The Android debug manifest does not request android.permission.INTERNET.',
        ]);
    });
});

describe('findInfoPlistErrors', () => {
    it.each(['UIBackgroundModes', 'NSCameraUsageDescription'])('reports %s', (key) => {
        expect(findInfoPlistErrors(['CFBundleName', key])).toEqual([`Info.plist contains ${key}.`]);
    });

    it('accepts the microphone description', () => {
        expect(findInfoPlistErrors(['NSMicrophoneUsageDescription'])).toEqual([]);
    });
});
