import { formatStation } from "@tackline/rules";
import path from "node:path";
import type { Page } from "playwright-core";
import { sampleVertices } from "./road";

const FOLDER = path.join(__dirname, "files");

const MAT = `
  <filter id="stone"><feTurbulence baseFrequency="0.5" numOctaves="2"/><feColorMatrix type="saturate" values="0"/></filter>
  <radialGradient id="lamp"><stop stop-color="#fff6d8" stop-opacity="0.25"/><stop offset="1" stop-opacity="0.5"/></radialGradient>
  <rect width="400" height="300" fill="#2b2c2e"/>`;
const LAMPLIGHT = `
  <rect width="400" height="300" filter="url(#stone)" opacity="0.35"/>
  <rect x="-80" y="-80" width="560" height="460" fill="url(#lamp)"/>`;

const SCENES = {
  joint: `
    <path d="M215 0h185v300H165z" fill="#5a5b5c"/><path d="M215 0L165 300" stroke="#111" stroke-width="4"/>
    <path d="M110 170l190 12" stroke="#d9b310" stroke-width="14"/><path d="M192 175l24 2" stroke="#9be37a" stroke-width="7"/>`,
  manhole: `
    <ellipse cx="200" cy="160" rx="95" ry="70" fill="#4a3d33" stroke="#151515" stroke-width="8"/>
    <ellipse cx="200" cy="160" rx="62" ry="45" fill="none" stroke="#2a221c" stroke-width="14" stroke-dasharray="9 7"/>
    <path d="M75 70h250v180H75z" fill="none" stroke="#ff7a1a" stroke-width="5" stroke-dasharray="40 22"/>`,
  lane: `
    <rect width="400" height="90" fill="#0c1526"/><path d="M0 90h185L0 260zM400 90H215l185 170z" fill="#2c3a22"/>
    <path d="M200 95v205" stroke="#e8c21c" stroke-width="5" stroke-dasharray="22 26"/>
    <path d="M318 190l-16 62h32zM262 135l-9 35h18z" fill="#ff6a13"/><path d="M310 220h16M257 152h10" stroke="white" stroke-width="7"/>`,
};

function planSheet(): string {
  const points = sampleVertices.map(({ lat, lon, station }) => ({
    station,
    x: 90 + (lat - 40) * 43_000,
    y: 130 + (lon + 96.7) * 16_000,
  }));
  const labels = points
    .filter(({ station }) => Math.round(station) % 1000 === 0)
    .map(
      ({ x, y, station }) =>
        `<circle cx="${x}" cy="${y}" r="4"/><text x="${x - 10}" y="${y - 26}">${formatStation(station, "ft", 0)}</text>`,
    );
  const line = points.map(({ x, y }) => `${x},${y}`).join(" ");
  return `<svg viewBox="0 0 1100 700" style="font: 15px sans-serif">
    <g fill="none" stroke="black">
      <path d="M20 20h1060v660H20zM20 590h1060M760 590v90" stroke-width="2"/>
      <polyline points="${line}" stroke="#ccc" stroke-width="24"/><polyline points="${line}" stroke-dasharray="18 4 3 4"/>
    </g>${labels.join("")}
    <text x="50" y="500">1. Mill 2 in. and overlay with 2 in. of surface course, 24 ft wide.</text>
    <text x="50" y="525">2. Tack all joints. Offset the longitudinal joint 6 in. from the one below.</text>
    <text x="40" y="630" font-size="28">ROUTE 6 OVERLAY: PLAN, STA. 10+00 TO 115+50</text>
    <text x="40" y="660">Sample sheet. Not to scale, and not for construction.</text>
    <text x="780" y="630" font-size="22">Prairie Paving</text><text x="780" y="660">Project 27-114, sheet 3</text></svg>`;
}

/** Draws the sample job's photos and its plan sheet. */
export async function drawSampleFiles(page: Page): Promise<void> {
  for (const [name, scene] of Object.entries(SCENES)) {
    await page.setContent(
      `<svg viewBox="0 0 400 300" style="position: fixed; inset: 0">${MAT}${scene}${LAMPLIGHT}</svg>`,
    );
    await page.setViewportSize({ width: 800, height: 600 });
    await page.screenshot({ path: path.join(FOLDER, `${name}.jpg`), quality: 50 });
  }
  await page.setContent(planSheet());
  await page.pdf({ path: path.join(FOLDER, "plan.pdf"), format: "Tabloid", landscape: true });
}
