const RIDGE_COUNT = 4;
const RIDGE_SEGMENT_COUNT = 160;
const STAR_COUNT = 70;

export interface Palette {
  pattern: RegExp;
  zenith: string;
  horizon: string;
  sun: string;
  ridge: string;
  hasStars?: boolean;
}

// prettier-ignore
const PALETTES: [Palette, ...Palette[]] = [
  { pattern: /\b((mid)?night|moon|stars?\b|starry)/i, zenith: '#151a48', horizon: '#5b47b2', sun: '#f3f0ff', ridge: '#0e0d2b', hasStars: true },
  { pattern: /\b(snow|winter|ice\b|frost|fog|mist)/i, zenith: '#d5e2f3', horizon: '#fafbfe', sun: '#fff3d6', ridge: '#52688b' },
  { pattern: /\b(dawn|dusk|sunrise|sunset|evening)/i, zenith: '#ffb480', horizon: '#ff6f90', sun: '#fff2d2', ridge: '#583691' },
  { pattern: /\b(desert|dune|canyon|autumn|golden)/i, zenith: '#ffe3aa', horizon: '#f6a35a', sun: '#fffdf6', ridge: '#7a3920' },
  { pattern: /\b(forest|jungle|meadow|spring|green)/i, zenith: '#c2efd9', horizon: '#f6fce4', sun: '#fff8cc', ridge: '#1f5c46' },
  { pattern: /\b(lake|sea\b|ocean|coast|river|blue)/i, zenith: '#9fd7ff', horizon: '#e8f6ff', sun: '#fffbdd', ridge: '#1d607c' },
];

interface LandscapeOptions {
  prompt: string;
  seed: number;
  width: number;
  height: number;
}

/** Returns the first palette that a word of `prompt` selects, or else one chosen by its hash. */
export function selectPalette(prompt: string): Palette {
  const hash = Array.from(prompt).reduce((sum, text) => (sum * 31 + text.charCodeAt(0)) >>> 0, 0);
  const matchingPalette = PALETTES.find(({ pattern }) => pattern.test(prompt));
  return matchingPalette ?? PALETTES[hash % PALETTES.length] ?? PALETTES[0];
}

/** The prompt selects the colours and the seed selects the shapes. The SVG holds no prompt text. */
export function drawLandscapeSvg({ prompt, seed, width, height }: LandscapeOptions): string {
  const palette = selectPalette(prompt);
  const getRandom = createRandomGenerator(seed);
  const unit = Math.min(width, height);

  function drawCircle(x: number, y: number, radius: number, opacity: number) {
    const geometry = `cx="${x * width}" cy="${y * height}" r="${radius * unit}"`;
    return `<circle ${geometry} fill="${palette.sun}" fill-opacity="${opacity}"/>`;
  }

  function drawRidge(ridgeIndex: number) {
    const waves = [1, 2.3, 5.1, 11].map((frequency) => ({
      frequency: frequency * getRandom(5, 8),
      amplitude: getRandom(0.045, 0.075) / frequency,
      phase: getRandom(0, 2 * Math.PI),
    }));
    const points = Array.from({ length: RIDGE_SEGMENT_COUNT + 1 }, (_, pointIndex) => {
      const x = pointIndex / RIDGE_SEGMENT_COUNT;
      const y = waves.reduce(
        (sum, wave) => sum + wave.amplitude * Math.sin(wave.frequency * x + wave.phase),
        0.49 + 0.125 * ridgeIndex,
      );
      return `${(x * width).toFixed(1)},${(y * height).toFixed(1)}`;
    });
    const outline = `0,${height} ${points.join(' ')} ${width},${height}`;
    const opacity = (ridgeIndex + 1) / RIDGE_COUNT;
    return `<polygon points="${outline}" fill="${palette.ridge}" fill-opacity="${opacity}"/>`;
  }

  const [sunX, sunY] = [getRandom(0.22, 0.78), getRandom(0.22, 0.34)];
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => drawRidge(index));
  const stars = Array.from({ length: palette.hasStars ? STAR_COUNT : 0 }, () =>
    drawCircle(getRandom(0, 1), getRandom(0, 0.38), getRandom(0.001, 0.003), getRandom(0.3, 0.9)),
  );

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"`,
    ` viewBox="0 0 ${width} ${height}">`,
    '<linearGradient id="sky" x2="0" y2="1">',
    `<stop stop-color="${palette.zenith}"/><stop offset="0.65" stop-color="${palette.horizon}"/>`,
    '</linearGradient>',
    `<rect width="${width}" height="${height}" fill="url(#sky)"/>`,
    ...stars,
    drawCircle(sunX, sunY, 0.16, 0.28),
    drawCircle(sunX, sunY, 0.095, 1),
    ...ridges,
    '</svg>',
  ].join('');
}

/** Hashes a counter, so that consecutive seeds give unrelated values. */
function createRandomGenerator(seed: number) {
  let callCount = 0;
  return (min: number, max: number) => {
    callCount += 1;
    const fraction = Math.abs(Math.sin(seed * 1.618 + callCount * 27.183) * 100_000) % 1;
    return min + fraction * (max - min);
  };
}
