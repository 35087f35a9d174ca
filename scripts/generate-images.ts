import { chromium, type Page } from '@playwright/test';
import range from 'lodash/range';
import { readFileSync } from 'node:fs';

import { SHOE_PRINTS_PATH } from '@/components/dial/shoe-print-path';

import { getChromiumPath } from './chromium-path';

type AppImage = {
    fileName: string;
    /** A square, in the units of `SHOE_PRINTS_PATH`. The mark is centred on (0, 0). */
    viewBox: string;
    background: string;
    content: string;
};

const OUTPUT_DIRECTORY = 'assets/images';
const IMAGE_SIZE_PX = 1024;
const ACCENT_COLOR = '#a3e635';
const MARK_COLOR = '#0a0a0a';
const FONT_PATH = require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');

const RING_RADIUS = 47.5;
const DOT_RADIUS = 4.4;
const TARGET_RADIUS = 10.5;
const TARGET_POSITION = 2;

const MARK = `<path d="${SHOE_PRINTS_PATH}" />${range(1, 13).map(drawPosition).join('')}`;
const WORDMARK =
    '<text y="101" font-family="Wordmark" font-size="28" letter-spacing="-0.8" ' +
    'text-anchor="middle">Stepdial</text>';

const IMAGES: AppImage[] = [
    {
        fileName: 'icon.png',
        viewBox: '-70 -70 140 140',
        background: ACCENT_COLOR,
        content: MARK,
    },
    {
        // Android's safe zone is a circle 66/108 of the image wide: radius 65 here, and the mark's
        // radius is 58.
        fileName: 'adaptive-icon.png',
        viewBox: '-106 -106 212 212',
        background: 'transparent',
        content: MARK,
    },
    {
        fileName: 'splash.png',
        viewBox: '-85 -57 170 170',
        background: 'transparent',
        content: MARK + WORDMARK,
    },
];

function drawPosition(position: number): string {
    const radius = position === TARGET_POSITION ? TARGET_RADIUS : DOT_RADIUS;

    return `<circle cy="${-RING_RADIUS}" r="${radius}" transform="rotate(${position * 30})" />`;
}

async function renderImage(page: Page, image: AppImage): Promise<void> {
    await page.setContent(`
        <style>
            @font-face {
                font-family: Wordmark;
                src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
            }
            body { margin: 0; background: ${image.background}; }
        </style>
        <svg viewBox="${image.viewBox}" fill="${MARK_COLOR}">${image.content}</svg>
    `);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${image.fileName}`, omitBackground: true });
}

async function generateImages(): Promise<void> {
    const browser = await chromium.launch({ executablePath: getChromiumPath() });
    const page = await browser.newPage({
        viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });

    for (const image of IMAGES) {
        await renderImage(page, image);
    }

    await browser.close();
}

void generateImages();
