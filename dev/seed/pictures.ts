import sharp from 'sharp';

// Drawn on 400 × 300, over a tiled wall.
const DRAWINGS = {
  boiler: `<g stroke="#b87333" stroke-width="8">${[160, 187, 214, 241].map((x) => `<path d="M${x} 230v70"/>`).join('')}</g>
    <rect x="130" y="20" width="140" height="215" rx="12" fill="#fff" stroke="#b6c0cc" stroke-width="2"/>
    <rect x="140" y="180" width="120" height="44" rx="8" fill="#dde3ea"/><rect x="178" y="190" width="44" height="24" rx="3" fill="#17324d"/>
    <circle cx="158" cy="202" r="10" fill="#8a97a8"/><circle cx="242" cy="202" r="5" fill="#e11d48"/>`,
  gauge: `<circle cx="200" cy="150" r="120" fill="#fff" stroke="#64748b" stroke-width="12"/>
    <g fill="none" stroke-width="16"><path d="M136 214a90 90 0 0 1-20-96" stroke="#ef4444"/><path d="M116 118a90 90 0 0 1 148-32" stroke="#22c55e"/></g>
    <path d="M200 150l-72 36" stroke="#0f172a" stroke-width="7" stroke-linecap="round"/><circle cx="200" cy="150" r="12" fill="#0f172a"/>`,
  radiator: `<path d="M40 300V100h320v200" fill="none" stroke="#b87333" stroke-width="8"/>
    ${Array.from({ length: 9 }, (_, rib) => `<rect x="${66 + rib * 30}" y="70" width="27" height="180" rx="12" fill="#fff" stroke="#b6c0cc" stroke-width="2"/>`).join('')}`,
};

export type Picture = keyof typeof DRAWINGS;

export function drawPicture(name: Picture): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <pattern id="wall" width="50" height="50" patternUnits="userSpaceOnUse"><rect width="50" height="50" fill="#d5e3e6" stroke="#f1f5f6" stroke-width="3"/></pattern>
    <rect width="400" height="300" fill="url(#wall)"/>${DRAWINGS[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
