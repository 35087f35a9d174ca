let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
    consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

// React and the router report misuse only on the console, so any such output fails the test.
afterEach(() => {
    const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => message));
    consoleSpies.forEach((spy) => spy.mockRestore());

    expect(messages).toEqual([]);
});
