import { screen } from 'expo-router/testing-library';

import { createEntry } from '../builders';
import { flushPromises, pressButton, renderApp } from '../render-app';

const ERROR_MESSAGE = 'Could not open email. Your log is saved on this device.';

function renderProgress() {
    return renderApp({ path: '/progress', entries: [createEntry({ note: '<b>knee</b> & hip' })] });
}

async function sendReport() {
    pressButton('Send report');
    await flushPromises();
}

it('opens the composer with the report attached', async () => {
    const { mailComposer } = renderProgress();

    await sendReport();

    expect(mailComposer.messages).toEqual([
        {
            subject: 'Stepdial progress report, Friday 26 March 2027',
            body: expect.stringContaining('Last 8 weeks: 100 steps, 5 minutes, 1 session'),
            attachmentUri: 'file:///cache/progress-report-20270326.pdf',
            attachmentContent: expect.stringContaining('&lt;b&gt;knee&lt;/b&gt; &amp; hip'),
        },
    ]);
});

it('disables Send report while the composer is open', async () => {
    renderProgress();

    await sendReport();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('keeps the PDF in the cache while the composer is open', async () => {
    const { fileCache } = renderProgress();

    await sendReport();

    expect([...fileCache.files.keys()]).toEqual(['file:///cache/progress-report-20270326.pdf']);
});

it('removes the PDF from the cache when the composer closes', async () => {
    const { fileCache, mailComposer } = renderProgress();
    await sendReport();

    mailComposer.closeComposer();
    await flushPromises();

    expect(fileCache.files.size).toBe(0);
});

it.each(['unavailable', 'refuse'])('shares the PDF when mail is set to %s', async (behaviour) => {
    const { mailComposer, shareSheet } = renderProgress();
    mailComposer.behaviour = behaviour;

    await sendReport();

    expect(shareSheet.sharedFiles).toMatchObject([
        { uri: 'file:///cache/progress-report-20270326.pdf', mimeType: 'application/pdf' },
    ]);
});

it('shows the error when both mail and sharing fail', async () => {
    const { mailComposer, shareSheet } = renderProgress();
    mailComposer.behaviour = 'unavailable';
    shareSheet.isAvailable = false;

    await sendReport();

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
});

it('shows the error when the PDF cannot be written', async () => {
    const { fileCache } = renderProgress();
    fileCache.isDiskFull = true;

    await sendReport();

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
});

it('clears the error on the next attempt', async () => {
    const { fileCache } = renderProgress();
    fileCache.isDiskFull = true;
    await sendReport();
    fileCache.isDiskFull = false;

    await sendReport();

    expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
});

it('offers no report for an empty log', () => {
    renderApp({ path: '/progress' });

    expect(screen.queryByRole('button', { name: 'Send report' })).toBeNull();
});
