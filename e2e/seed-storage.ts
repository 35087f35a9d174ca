import type { Page } from '@playwright/test';

import type { LogEntry } from '@/domain/activity/log-entry';

export type StoredData = {
    entries?: LogEntry[];
    /** Other stored records, by key. */
    records?: Record<string, unknown>;
};

/** Writes to the keys that the web build of MMKV uses, on the tab's first load only. */
export async function seedStorage(
    page: Page,
    { entries = [], records }: StoredData,
): Promise<void> {
    const entryRecords = Object.fromEntries(entries.map((entry) => [`entry:${entry.id}`, entry]));

    await page.addInitScript(
        (values) => {
            if (!sessionStorage.getItem('isSeeded')) {
                sessionStorage.setItem('isSeeded', 'true');
                for (const [key, value] of Object.entries(values)) {
                    localStorage.setItem(`stepdial\\${key}`, JSON.stringify(value));
                }
            }
        },
        { ...entryRecords, ...records },
    );
}
