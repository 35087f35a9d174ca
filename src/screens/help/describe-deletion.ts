import { formatCount, formatInteger } from '@/domain/format';

function describeEntries(entryCount: number): string {
    switch (entryCount) {
        case 1:
            return '1 session';
        case 2:
            return 'both sessions';
        default:
            return `all ${formatCount(entryCount, 'session')}`;
    }
}

/** States what "Delete all activity" removes. `entryCount` excludes the unreadable records. */
export function describeDeletion(entryCount: number, unreadableCount: number): string {
    const phrases: string[] = [];
    if (entryCount > 0) {
        phrases.push(describeEntries(entryCount));
    }
    if (unreadableCount > 0) {
        const count =
            entryCount > 0
                ? `${formatInteger(unreadableCount)} more`
                : formatCount(unreadableCount, 'session');
        phrases.push(`${count} that could not be read`);
    }

    return phrases.length === 0
        ? 'There are no sessions on this phone. This removes only files left from sending a log or report.'
        : `This removes ${phrases.join(' and ')} from this phone and cannot be undone.`;
}
