import { mailDevice } from '@test/mocks/expo-mail-composer';

import { createMailComposer } from './mail-composer';

jest.mock('expo-mail-composer', () => jest.requireActual('@test/mocks/expo-mail-composer'));

const MESSAGE = { subject: 'My log', body: '3 sessions', attachmentUri: 'file:///cache/log.csv' };

beforeEach(() => mailDevice.reset());

it.each([true, false])('reports availability %s as the device does', async (hasMailApp) => {
    mailDevice.hasMailApp = hasMailApp;

    await expect(createMailComposer().isAvailable()).resolves.toBe(hasMailApp);
});

it('opens the composer with the attachment and no recipient', () => {
    createMailComposer().composeMessage(MESSAGE);

    expect(mailDevice.openMessage).toEqual({
        subject: 'My log',
        body: '3 sessions',
        attachments: ['file:///cache/log.csv'],
    });
});

it.each(['sent', 'saved', 'cancelled'])('resolves when the message is %s', async (status) => {
    const result = createMailComposer().composeMessage(MESSAGE);

    mailDevice.closeComposer(status);

    await expect(result).resolves.toBeUndefined();
});

it('rejects when the composer cannot open', async () => {
    mailDevice.hasMailApp = false;

    const result = createMailComposer().composeMessage(MESSAGE);

    await expect(result).rejects.toThrow('No mail app is available');
});
