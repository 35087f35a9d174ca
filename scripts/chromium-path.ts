import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH` when it is set, and otherwise the `chromium` executable on `PATH`. */
export function getChromiumPath(): string {
    if (process.env.CHROMIUM_PATH) {
        return process.env.CHROMIUM_PATH;
    }

    const chromiumPath = process.env.PATH?.split(path.delimiter)
        .map((directory) => path.join(directory, 'chromium'))
        .find((candidatePath) => existsSync(candidatePath));

    if (!chromiumPath) {
        throw new Error('No `chromium` on PATH. Set CHROMIUM_PATH to a Chromium executable.');
    }

    return chromiumPath;
}
