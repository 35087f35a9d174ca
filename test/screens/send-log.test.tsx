import { act, screen } from 'expo-router/testing-library';

import { createAppStores } from '@/stores/app-stores';

import { createEntry } from '../builders';
import { createFakeServices } from '../fakes/services';
import { flushPromises, pressButton, pressButtonTwice, renderApp } from '../render-app';

const ERROR_TEXT = 'Could not open email. Your log is saved on this device.';

function renderActivity() {
    return renderApp({ path: '/activity', entries: [createEntry()] });
}

async function sendLog({ mailBehaviour = 'available', isShareAvailable = true } = {}) {
    const services = renderActivity();
    services.mailComposer.behaviour = mailBehaviour;
    services.shareSheet.isAvailable = isShareAvailable;
    pressButton('Send log');
    await flushPromises();
    return services;
}

it('opens the composer with a subject, the totals and the file, and no recipient', async () => {
    const { mailComposer } = await sendLog();

    expect(mailComposer.messages).toEqual([
        {
            subject: 'Stepdial activity log, Friday 26 March 2027',
            body: expect.stringContaining('All time: 100 steps, 5 minutes, 1 session'),
            attachmentUri: 'file:///cache/activity-log-20270326.csv',
            attachmentContent: expect.stringContaining('Clock Numbers'),
        },
    ]);
});

it('treats a cancelled composer as no failure', async () => {
    const { mailComposer, shareSheet } = await sendLog();

    mailComposer.closeComposer();
    await flushPromises();

    expect(shareSheet.sharedFiles).toEqual([]);
    expect(screen.queryByText(ERROR_TEXT)).toBeNull();
});

it.each(['unavailable', 'refuse'])(
    'shares the CSV when the mail behaviour is %s',
    async (mailBehaviour) => {
        const { shareSheet } = await sendLog({ mailBehaviour });

        expect(shareSheet.sharedFiles).toMatchObject([
            { mimeType: 'text/csv', content: expect.stringContaining('Clock Numbers') },
        ]);
    },
);

it('shows the error when sharing fails too', async () => {
    await sendLog({ mailBehaviour: 'unavailable', isShareAvailable: false });

    expect(screen.getByText(ERROR_TEXT)).toBeOnTheScreen();
});

it('shows the error when the file cannot be written', async () => {
    renderActivity().fileCache.isDiskFull = true;

    pressButton('Send log');
    await flushPromises();

    expect(screen.getByText(ERROR_TEXT)).toBeOnTheScreen();
});

it('opens one composer on a double tap', async () => {
    const { mailComposer } = renderActivity();

    pressButtonTwice('Send log');
    await flushPromises();

    expect(mailComposer.messages).toHaveLength(1);
});

it('can send again after a return to the foreground with the first composer unsettled', async () => {
    const { mailComposer, appLifecycle } = await sendLog();
    act(() => appLifecycle.emitForeground());

    pressButton('Send log');
    await flushPromises();

    expect(mailComposer.messages).toHaveLength(2);
});

describe('the cached file', () => {
    it('stays while the composer is open', async () => {
        const { fileCache } = await sendLog();

        expect(fileCache.files.size).toBe(1);
    });

    it.each([
        { mailBehaviour: 'available' },
        { mailBehaviour: 'unavailable' },
        { mailBehaviour: 'refuse' },
        { mailBehaviour: 'refuse', isShareAvailable: false },
    ])('is removed after %j', async (options) => {
        const { mailComposer, fileCache } = await sendLog(options);

        mailComposer.closeComposer();
        await flushPromises();

        expect(fileCache.files.size).toBe(0);
    });

    it('is released by the next export when its composer never settles', async () => {
        const { appLifecycle, fileCache } = await sendLog();
        const releaseSpy = jest.spyOn(fileCache, 'releaseFile');
        act(() => appLifecycle.emitForeground());

        pressButton('Send log');
        await flushPromises();

        expect(releaseSpy).toHaveBeenCalledTimes(1);
    });

    it('is removed at launch when a killed app left it', () => {
        const services = createFakeServices();
        services.fileCache.files.set('file:///cache/activity-log-20270325.csv', 'date');

        createAppStores(services);

        expect(services.fileCache.files.size).toBe(0);
    });
});
