import { hash } from "node:crypto";

// Only plain shapes, hex colours and one gradient, which the phones' SVG decoders also draw.

const WIDTH = 300;
const HEIGHT = 420;

/** The sky's top and bottom, the sun, and the land from far to near. */
const PALETTES = [
  ["#2fc4b2", "#7cc4ee", "#f3ecff", "#3a9a8c", "#27756b", "#174a48"],
  ["#d9822b", "#f3d779", "#fff9dc", "#b0702f", "#7f4f24", "#4d2f1a"],
  ["#cf3a9a", "#f58a8f", "#ffdcc0", "#a83a7c", "#7a2a62", "#4a1c40"],
  ["#5a34c8", "#c476de", "#ffd0e6", "#6a44b0", "#482c86", "#291a52"],
  ["#58b868", "#d6efa8", "#fbffe6", "#46a06a", "#2d7650", "#1a4a36"],
  ["#0d1b45", "#3f63b0", "#fdf3c8", "#2b4688", "#1b2f63", "#0d183a"],
  ["#e8503f", "#ffb86b", "#fff0cf", "#c4483f", "#8c2f3c", "#501d30"],
  ["#3d8fe0", "#c4e8fa", "#ffffff", "#6fa8d6", "#3f78b0", "#234c7c"],
  ["#f6b3c4", "#fdeee2", "#e85d75", "#d795b0", "#a56c94", "#634468"],
  ["#f1e3c6", "#f7f0df", "#dc4a34", "#93a8a4", "#57767a", "#2a404a"],
  ["#173f52", "#f0a070", "#ffe9c2", "#6a6474", "#3b475e", "#1a2738"],
];

interface Brush {
  between(least: number, most: number): number;
  sunX: number;
  sun: string;
  land: string[];
}

type Scene = (brush: Brush) => string[];

const peaks: Scene = ({ between, land }) =>
  land.map((fill, depth) => {
    const base = 245 + depth * 58;
    const ridge = times(5, (n) => `L${n * 75} ${base - between(18, 62) * ((n + depth) % 2)}`);
    return ground(ridge.join(" "), fill);
  });

const hills: Scene = ({ between, land }) =>
  land.map((fill, depth) => {
    const base = 245 + depth * 56;
    const swell = between(45, 85) * (depth % 2 ? 1 : -1);
    return ground(`L0 ${base} C110 ${base + swell} 190 ${base - swell} ${WIDTH} ${base}`, fill);
  });

const skyline: Scene = ({ between, land, sun }) =>
  land.flatMap((fill, depth) =>
    times(8, (n) => {
      const [x, y] = [n * 44 - depth * 17, between(175, 255) + depth * 62];
      const windows = times(depth * 2, () =>
        box(x + 7 + between(0, 2) * 11, y + 12 + between(0, 3) * 16, 5, 7, sun),
      );
      return box(x, y, 41, HEIGHT, fill) + windows.join("");
    }),
  );

const sea: Scene = ({ between, land: [far, middle, near], sun, sunX }) => {
  const boatX = sunX > WIDTH / 2 ? 70 : 230;
  return [
    box(0, 255, WIDTH, HEIGHT, far),
    ...times(5, (n) => box(sunX - 44 + n * 7 + between(-8, 8), 268 + n * 16, 88 - n * 14, 4, sun)),
    shape(`M${boatX} 205 v84 h-42 Z m6 22 v62 h30 Z m-54 68 h88 l-14 17 h-60 Z`, near),
    ground("L0 362 q38 -22 75 0 t75 0 t75 0 t75 0", middle),
    ground("L0 392 q38 22 75 0 t75 0 t75 0 t75 0", near),
  ];
};

const forest: Scene = ({ between, land }) =>
  land.flatMap((fill, depth) => {
    const [base, half] = [275 + depth * 60, 20 + depth * 9];
    const trees = times(8 - depth, (n) => {
      const [x, tall] = [n * half * 2 + between(-8, 8), half * 3 + between(0, 34)];
      const tier = `l${half} ${tall * 0.7} h${-half * 2} Z`;
      return shape(`M${x} ${base - tall} ${tier} m0 ${tall * 0.35} ${tier}`, fill);
    });
    return [...trees, box(0, base, WIDTH, HEIGHT, fill)];
  });

const volcano: Scene = ({ between, land: [far, middle, near] }) => {
  const x = between(105, 160);
  return [
    ground(`L${x - 170} 345 Q${x - 50} 295 ${x} 195 h36 Q${x + 86} 295 ${x + 206} 345`, far),
    shape(`M${x} 195 h36 l27 44 l-19 -9 l-11 18 l-15 -19 l-16 18 l-9 -17 l-20 9 Z`, "#ffffff"),
    ground("L0 345 Q90 310 170 345 T300 340", middle),
    ground("L0 385 Q120 400 200 375 T300 372", near),
  ];
};

const shrine: Scene = (brush) => {
  const [x, near] = [brush.between(115, 185), brush.land[2]];
  return [
    ...hills(brush),
    shape(`M${x - 84} 208 q84 20 168 0 l-8 22 q-76 10 -152 0 Z`, near),
    box(x - 66, 254, 132, 11, near),
    box(x - 5, 230, 10, 26, near),
    ...[x - 52, x + 38].map((left) => box(left, 228, 14, 180, near)),
  ];
};

const SCENES = [peaks, hills, skyline, sea, forest, volcano, shrine];

/** The same seed always gives the same picture. */
export function drawCover(seed: string): string {
  let draws = 0;
  const between = (least: number, most: number): number =>
    least + (hash("sha256", `${seed} ${draws++}`, "buffer").readUInt32BE() % (most - least + 1));

  const [top, bottom, sun, ...land] = PALETTES[between(0, PALETTES.length - 1)];
  const scene = SCENES[between(0, SCENES.length - 1)];
  const [sunX, sunY, radius] = [between(70, 230), between(90, 160), between(32, 56)];
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">`,
    `<defs><linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">`,
    `<stop offset="0" stop-color="${top}"/><stop offset="0.65" stop-color="${bottom}"/>`,
    `</linearGradient></defs>`,
    box(0, 0, WIDTH, HEIGHT, "url(#sky)"),
    ...times(between(0, 1) * 18, () =>
      disc(between(8, 292), between(8, 190), between(1, 2), sun, 0.7),
    ),
    disc(sunX, sunY, radius + 18, sun, 0.18),
    disc(sunX, sunY, radius, sun, 1),
    ...scene({ between, sunX, sun, land }),
    "</svg>",
  ].join("");
}

function times(count: number, draw: (index: number) => string): string[] {
  return Array.from({ length: count }, (_, index) => draw(index));
}

function shape(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

/** Fills everything below a line that runs from the left edge to the right. */
function ground(line: string, fill: string): string {
  return shape(`M0 ${HEIGHT} ${line} V${HEIGHT} Z`, fill);
}

function box(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

function disc(x: number, y: number, radius: number, fill: string, opacity: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}
