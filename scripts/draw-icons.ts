import path from "node:path";

import { chromium } from "@playwright/test";

import { chromiumPath } from "./chromium";

const FOLDER = path.join(__dirname, "../assets/images");

// Everything is drawn on a square of this side, with the origin at its centre.
const SIDE = 1024;

interface Inks {
  strokes: string;
  track: string;
  thumb: string;
}

const ON_TEAL: Inks = { strokes: "#FFFFFF", track: "#62C7E8", thumb: "#F4C95D" };
const ON_LIGHT: Inks = { strokes: "#086B8C", track: "#62C7E8", thumb: "#E5A82E" };
const ON_DARK: Inks = { strokes: "#62C7E8", track: "#086B8C", thumb: "#EBC063" };
const ONE_INK: Inks = { strokes: "#000000", track: "#000000", thumb: "#000000" };

/** 百 (hyaku, a hundred). Its top stroke is the score slider, and its body two rows of a log. */
function mark({ strokes, track, thumb }: Inks, scale: number): string {
  return `
    <g transform="scale(${scale})" fill="none" stroke-width="72" stroke-linecap="round">
      <mask id="gap" maskUnits="userSpaceOnUse" x="-50%" y="-50%">
        <circle r="50%" fill="white"/>
        <circle cx="152" cy="-236" r="88" fill="black"/>
      </mask>
      <g mask="url(#gap)">
        <path d="M152 -236 H300" stroke="${track}"/>
        <path d="M-300 -236 H152" stroke="${strokes}"/>
      </g>
      <circle cx="152" cy="-236" r="72" fill="${thumb}"/>
      <g stroke="${strokes}" stroke-linejoin="round">
        <path d="M-24 -236 Q-32 -150 -64 -72"/>
        <path d="M-196 288 V-72 H196 V288"/>
        <path d="M-196 88 H196 M-196 248 H196"/>
      </g>
    </g>`;
}

function tealGround(cornerRadius = 0): string {
  return `
    <linearGradient id="teal" x2="0" y2="1">
      <stop stop-color="#0C84AA"/>
      <stop offset="1" stop-color="#065671"/>
    </linearGradient>
    <rect x="-50%" y="-50%" width="100%" height="100%" rx="${cornerRadius}" fill="url(#teal)"/>`;
}

// Android may crop an adaptive icon to a circle 66/108 as wide as its layers.
const ADAPTIVE_SCALE = 0.6;

const PICTURES = [
  { name: "icon", pixels: 1024, art: tealGround() + mark(ON_TEAL, 1) },
  { name: "favicon", pixels: 96, art: tealGround(224) + mark(ON_TEAL, 1.2) },
  { name: "android-icon-background", pixels: 432, art: tealGround() },
  { name: "android-icon-foreground", pixels: 432, art: mark(ON_TEAL, ADAPTIVE_SCALE) },
  { name: "android-icon-monochrome", pixels: 432, art: mark(ONE_INK, ADAPTIVE_SCALE) },
  { name: "splash-light", pixels: 640, art: mark(ON_LIGHT, 1.2) },
  { name: "splash-dark", pixels: 640, art: mark(ON_DARK, 1.2) },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const { name, pixels, art } of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`
      <svg viewBox="${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}" style="position: fixed; inset: 0">
        ${art}
      </svg>`);
    await page.screenshot({ path: path.join(FOLDER, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
