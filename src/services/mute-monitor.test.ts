import { Platform } from 'react-native';

import { emitAppStateChange, resetAppState } from '@test/mocks/app-state';
import { volumeDevice } from '@test/mocks/react-native-volume-manager';

import { createMuteMonitor } from './mute-monitor';

jest.mock('react-native-volume-manager', () =>
    jest.requireActual('@test/mocks/react-native-volume-manager'),
);

/** Advances past one poll of the iOS silent switch. */
function waitForDeviceReport() {
    return jest.advanceTimersByTimeAsync(2_000);
}

async function startMonitor() {
    const monitor = createMuteMonitor();
    await waitForDeviceReport();
    return monitor;
}

beforeEach(() => {
    jest.useFakeTimers();
    resetAppState();
    volumeDevice.reset();
});

describe('at launch', () => {
    it('assumes that sound is on until the device reports', () => {
        volumeDevice.setRingerMode('silent');
        volumeDevice.setMediaVolume(0);

        const monitor = createMuteMonitor();

        expect(monitor.getStatus()).toEqual({ isSilentMode: false, isMediaVolumeZero: false });
    });

    it('reports silent mode', async () => {
        volumeDevice.setRingerMode('silent');

        const monitor = await startMonitor();

        expect(monitor.getStatus()).toEqual({ isSilentMode: true, isMediaVolumeZero: false });
    });

    it('reports a media volume of 0', async () => {
        volumeDevice.setMediaVolume(0);

        const monitor = await startMonitor();

        expect(monitor.getStatus()).toEqual({ isSilentMode: false, isMediaVolumeZero: true });
    });

    it('corrects a first reading that was a false 0', async () => {
        volumeDevice.setMediaVolumeWithoutEvent(0);
        const monitor = createMuteMonitor();

        volumeDevice.setMediaVolumeWithoutEvent(0.5);
        await waitForDeviceReport();

        expect(monitor.getStatus().isMediaVolumeZero).toBe(false);
    });
});

describe('a status listener', () => {
    it('receives each change of silent mode', async () => {
        const monitor = await startMonitor();
        const values = [];
        monitor.addStatusListener((status) => values.push(status.isSilentMode));

        volumeDevice.setRingerMode('silent');
        await waitForDeviceReport();
        volumeDevice.setRingerMode('normal');
        await waitForDeviceReport();

        expect(values).toEqual([true, false]);
    });

    it('is called only when the media volume reaches or leaves 0', async () => {
        const monitor = await startMonitor();
        const values = [];
        monitor.addStatusListener((status) => values.push(status.isMediaVolumeZero));

        [0.25, 0, 0.25, 0.5].forEach((volume) => volumeDevice.setMediaVolume(volume));

        expect(values).toEqual([true, false]);
    });

    it('is not called after unsubscribing', async () => {
        const monitor = await startMonitor();
        const listener = jest.fn();
        const unsubscribe = monitor.addStatusListener(listener);

        unsubscribe();
        volumeDevice.setMediaVolume(0);

        expect(listener).not.toHaveBeenCalled();
    });
});

it('reads the media volume again on refreshStatus', async () => {
    const monitor = await startMonitor();
    volumeDevice.setMediaVolumeWithoutEvent(0);

    monitor.refreshStatus();
    await waitForDeviceReport();

    expect(monitor.getStatus().isMediaVolumeZero).toBe(true);
});

it('reports changes made in the background on return to the foreground', async () => {
    const monitor = await startMonitor();
    volumeDevice.enterBackground();
    volumeDevice.setRingerMode('silent');
    volumeDevice.setMediaVolume(0);

    volumeDevice.enterForeground();
    emitAppStateChange('active');
    await waitForDeviceReport();

    expect(monitor.getStatus()).toEqual({ isSilentMode: true, isMediaVolumeZero: true });
});

if (Platform.OS === 'android') {
    it('does not count vibrate mode at launch as silent', async () => {
        volumeDevice.setRingerMode('vibrate');

        const monitor = await startMonitor();

        expect(monitor.getStatus().isSilentMode).toBe(false);
    });

    it('does not count a change to vibrate mode as silent', async () => {
        const monitor = await startMonitor();

        volumeDevice.setRingerMode('vibrate');

        expect(monitor.getStatus().isSilentMode).toBe(false);
    });

    it('ignores the volume of other streams', async () => {
        const monitor = await startMonitor();

        volumeDevice.setAlarmVolume(0);

        expect(monitor.getStatus().isMediaVolumeZero).toBe(false);
    });
}
