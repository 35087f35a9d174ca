export type Unsubscribe = () => void;

/** Synchronous string storage. */
export type KeyValueStore = {
    getAllKeys(): string[];
    getString(key: string): string | undefined;
    /** Throws when `value` cannot be written, as on a full disk. */
    setString(key: string, value: string): void;
    /** Throws when `key` is still present afterwards. A missing `key` is no error. */
    removeKey(key: string): void;
};

export type PlaybackRequest = {
    /** Played in order. An id is `<language>/<key>` or `tones/<key>`, such as `de/num_7`. */
    clipIds: string[];
    /** From 1 to 2, with pitch preserved. */
    rate: number;
    /** From 0 to 1. */
    volume: number;
};

export type PlaybackResult = 'started' | 'failed';

/** Plays bundled clips, lowering other apps' audio until `stop`. No method throws. */
export type PromptPlayer = {
    /**
     * Loads `request`, so that a later `play` of an equal request starts at once. It stays loaded
     * while other requests play, until the next `preload` or `stop`.
     */
    preload(request: PlaybackRequest): void;
    /** Replaces the current playback with `request`. */
    play(request: PlaybackRequest): void;
    /** Silences and releases every player, cancels pending playback and restores other audio. */
    stop(): void;
    /** `listener` receives the result of each `play`, and `failed` for a later playback error. */
    addResultListener(listener: (result: PlaybackResult) => void): Unsubscribe;
};

export type MuteStatus = {
    /** The iOS silent switch or Android's silent ringer mode. Vibrate mode is not silent. */
    isSilentMode: boolean;
    isMediaVolumeZero: boolean;
};

export type MuteMonitor = {
    /** The last known status. Both fields are false until the device reports. */
    getStatus(): MuteStatus;
    /** Reads the device again, and notifies listeners of a change. */
    refreshStatus(): void;
    addStatusListener(listener: (status: MuteStatus) => void): Unsubscribe;
};

export type AppLifecycle = {
    /** The app lost the foreground or input focus. One interruption can call `listener` twice. */
    addInterruptionListener(listener: () => void): Unsubscribe;
    addForegroundListener(listener: () => void): Unsubscribe;
};

export type Haptics = {
    /** Starts a light impact and returns at once. Never throws. */
    playImpact(): void;
};

export type MailMessage = {
    subject: string;
    body: string;
    attachmentUri: string;
};

export type MailComposer = {
    isAvailable(): Promise<boolean>;
    /**
     * Opens the composer with no recipient. Resolves when it closes, sent or cancelled, and
     * rejects when it cannot open.
     */
    composeMessage(message: MailMessage): Promise<void>;
};

export type SharedFile = {
    uri: string;
    mimeType: 'text/csv' | 'application/pdf';
};

export type ShareSheet = {
    /** Resolves when the sheet closes, shared or cancelled, and rejects when it cannot open. */
    shareFile(file: SharedFile): Promise<void>;
};

/** Export files in the app's cache. Each write resolves with the file's URI, or rejects. */
export type FileCache = {
    writeTextFile(fileName: string, text: string): Promise<string>;
    /** Prints `html` to an A4 PDF. */
    writePdfFile(fileName: string, html: string): Promise<string>;
    /** Deletes the file at `uri` as soon as a receiving app cannot need it. Never throws. */
    releaseFile(uri: string): void;
    /** Deletes every export file at once. Throws when one cannot be deleted. */
    deleteAllFiles(): void;
};

/** Every device API that a test or the browser preview replaces. */
export type Services = {
    keyValueStore: KeyValueStore;
    promptPlayer: PromptPlayer;
    muteMonitor: MuteMonitor;
    appLifecycle: AppLifecycle;
    haptics: Haptics;
    mailComposer: MailComposer;
    shareSheet: ShareSheet;
    fileCache: FileCache;
    createUuid(): string;
};
