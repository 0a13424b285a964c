import sharp from 'sharp';

/** Coordinates on a 400×300 canvas. `torso`, `belt` and `limbs` are SVG path data. */
interface Figure {
  head: [x: number, y: number];
  torso: string;
  belt: string;
  limbs: string;
}

/** The figure in the blue kimono, then the one in the white kimono, which is drawn over it. */
const POSES = {
  guard: [
    {
      head: [216, 98],
      torso: 'M228 134 252 198',
      belt: 'M230 193 264 180',
      limbs: 'M252 204 210 236 292 240M226 136 196 166 168 200',
    },
    {
      head: [88, 220],
      torso: 'M124 224 196 218',
      belt: 'M182 201 185 238',
      limbs: 'M198 216 236 168 286 180M128 220 156 178 204 142',
    },
  ],
  mount: [
    {
      head: [96, 224],
      torso: 'M132 226 214 226',
      belt: 'M204 208 204 245',
      limbs: 'M218 226 268 184 304 238M136 222 138 186 166 166',
    },
    {
      head: [172, 90],
      torso: 'M182 126 198 186',
      belt: 'M177 181 213 171',
      limbs: 'M198 192 162 234 226 244M180 128 146 160 124 204',
    },
  ],
  standing: [
    {
      head: [228, 66],
      torso: 'M242 100 262 158',
      belt: 'M241 155 276 143',
      limbs: 'M260 164 234 200 242 244M266 164 292 200 310 242M240 104 214 138 178 130',
    },
    {
      head: [166, 70],
      torso: 'M152 104 136 162',
      belt: 'M121 147 157 157',
      limbs: 'M138 168 166 202 160 246M132 168 110 204 88 242M154 106 192 112 228 102',
    },
  ],
} satisfies Record<string, [Figure, Figure]>;

export type PoseName = keyof typeof POSES;

function drawFigure({ head, torso, belt, limbs }: Figure, kimonoColor: string, skinColor: string) {
  return `<g fill="none" stroke="${kimonoColor}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${torso}" stroke-width="36"/>
    <path d="${limbs}" stroke-width="19"/>
    <path d="${belt}" stroke="#17171A" stroke-width="7" stroke-linecap="butt"/>
    <circle cx="${head[0]}" cy="${head[1]}" r="17" fill="${skinColor}" stroke="none"/>
  </g>`;
}

/** A JPEG of two people on a mat. */
export function drawPicture(poseName: PoseName): Promise<Buffer> {
  const [blueFigure, whiteFigure] = POSES[poseName];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="#B9B4A8"/>
    <rect y="180" width="400" height="120" fill="#3F6F5E"/>
    <path d="M0 222H400M0 274H400M80 180 20 300M200 180V300M320 180 380 300" stroke="#345D4F" stroke-width="2"/>
    ${drawFigure(blueFigure, '#2456B3', '#8D5A3B')}
    ${drawFigure(whiteFigure, '#F7F5EF', '#D9A47C')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
