import { impactAsync } from '@test/mocks/expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => jest.requireActual('@test/mocks/expo-haptics'));

it('plays a light impact', () => {
    createHaptics().playImpact();

    expect(impactAsync).toHaveBeenLastCalledWith('light');
});

it('handles the rejection of an impact', () => {
    const rejection = Promise.reject(new Error('No vibrator service'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    impactAsync.mockReturnValueOnce(rejection);

    createHaptics().playImpact();

    expect(catchSpy).toHaveBeenCalledTimes(1);
});
