import { screen } from 'expo-router/testing-library';

import { ARTICLES } from '@/screens/article/content';

import { openTab, pressButton, renderApp } from '../render-app';
import { renderSetup } from '../session-actions';

jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig: { version: '2.3.4' } },
}));

describe('Help tab', () => {
    it.each([
        ['Picture the clock', '/article/clock'],
        ['Stay safe', '/article/safety'],
        ['A big circle outdoors', '/article/outdoors'],
        ['Seated reaching', '/article/seated'],
        ['Using a wheelchair', '/article/wheelchair'],
        ['Why step training', '/article/evidence'],
        ['Your data', '/article/data'],
        ['Settings', '/settings'],
    ])('opens "%s" at %s', (title, expectedPath) => {
        renderApp();
        openTab('Help');

        pressButton(new RegExp(`^${title}`));

        expect(screen).toHavePathname(expectedPath);
        expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    });

    it('shows the version from the app configuration', () => {
        renderApp({ path: '/help' });

        expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
    });

    it.each([
        'HTS Voice Mei, MMDAgent Project Team, © 2009-2013 Nagoya Institute of Technology',
        'Flite (Carnegie Mellon University)',
        'eSpeak NG',
        'Inter',
    ])('credits %s', (credit) => {
        renderApp({ path: '/help' });

        expect(screen.getByText(credit)).toBeOnTheScreen();
    });
});

describe('article', () => {
    it.each([
        ['clock', /steps towards 12/],
        ['outdoors', /four cones/],
        ['seated', /on a chair/],
        ['wheelchair', /in a wheelchair/],
        ['safety', /kitchen worktop/],
        ['evidence', /research papers/],
        ['data', /activity log/],
    ])('describes the %s illustration to a screen reader', (articleId, expectedName) => {
        renderApp({ path: `/article/${articleId}` });

        expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
    });

    it.each([
        ['clock', /You hear “twelve”. Take one step forwards/],
        ['outdoors', /You hear “twelve”. Run to the cone in front/],
        ['seated', /You hear “twelve”. Reach straight ahead/],
        ['wheelchair', /You hear “one”. Turn a little to your right/],
    ])('gives a worked example in the %s article', (articleId, expectedText) => {
        renderApp({ path: `/article/${articleId}` });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('says beside the evidence that the app has not been tested in a trial', () => {
        renderApp({ path: '/article/evidence' });

        expect(screen.getByText(/Stepdial has not been tested in a trial/)).toBeOnTheScreen();
    });

    it('suggests only settings that Setup shows under the same label', () => {
        const labels = Object.values(ARTICLES)
            .flatMap((article) => article.sections)
            .flatMap((section) => section.settings ?? [])
            .map((setting) => setting.label);

        renderSetup();

        const missingLabels = labels.filter((label) => screen.queryByText(label) === null);
        expect(missingLabels).toEqual([]);
    });

    it('leads from the first-launch card to the Setup of a first challenge', () => {
        renderApp();
        pressButton(/Picture the clock/);

        pressButton('Try Clock Numbers');

        expect(screen).toHavePathname('/challenge/clock-numbers');
    });

    it('returns to the Help tab on Back', () => {
        renderApp({ path: '/help' });
        pressButton('Your data');

        pressButton('Back');

        expect(screen).toHavePathname('/help');
    });

    it.each(['unknown', 'constructor'])(
        'shows the not-found screen for the id "%s"',
        (articleId) => {
            renderApp({ path: `/article/${articleId}` });

            expect(screen.getByText('There is nothing here')).toBeOnTheScreen();
        },
    );
});
