import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export type Platform = 'android' | 'ios';

export type Bundle = {
    platform: Platform;
    byteCount: number;
    /** The source map's paths. A project file's path starts at the project root: `/src/...`. */
    sourcePaths: string[];
};

type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
type SourceMap = { sources: string[] };

export function readBundle(exportDirectory: string, platform: Platform): Bundle {
    const metadata = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
    const bundlePath = path.join(exportDirectory, metadata.fileMetadata[platform].bundle);

    return {
        platform,
        byteCount: statSync(bundlePath).size,
        sourcePaths: readJson<SourceMap>(`${bundlePath}.map`).sources,
    };
}

function readJson<Content>(filePath: string): Content {
    return JSON.parse(readFileSync(filePath, 'utf8'));
}
