import { createEmitter } from '@/services/emitter';
import type { MuteStatus, PlaybackRequest, PlaybackResult } from '@/services/types';

export function createFakePromptPlayer() {
    const results = createEmitter<PlaybackResult>();
    const fake = {
        playedRequests: [] as PlaybackRequest[],
        preloadedRequest: null as PlaybackRequest | null,
        /** True from `play` until `stop`, while other apps' audio is lowered. */
        isActive: false,
        nextResult: 'started' as PlaybackResult,

        addResultListener: results.addListener,
        getPlayedClipIds: () => fake.playedRequests.flatMap((request) => request.clipIds),

        preload(request: PlaybackRequest) {
            fake.preloadedRequest = request;
        },

        play(request: PlaybackRequest) {
            fake.playedRequests.push(request);
            fake.isActive = true;
            results.emit(fake.nextResult);
        },

        stop() {
            fake.preloadedRequest = null;
            fake.isActive = false;
        },
    };
    return fake;
}

export function createFakeMuteMonitor() {
    const changes = createEmitter<MuteStatus>();
    let status: MuteStatus = { isSilentMode: false, isMediaVolumeZero: false };

    return {
        getStatus: () => status,
        refreshStatus: jest.fn(),
        addStatusListener: changes.addListener,

        setStatus(update: Partial<MuteStatus>) {
            status = { ...status, ...update };
            changes.emit(status);
        },
    };
}
