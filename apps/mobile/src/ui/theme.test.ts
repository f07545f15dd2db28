import { dark, light } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((part) => parseInt(part, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const inksOn = {
  ground: 'text muted accent danger',
  card: 'text muted accent danger good warn restInk',
  tint: 'text muted accent',
  line: 'text muted',
  restTint: 'text muted restInk',
  accent: 'onAccent',
  hero: 'onHero heroMuted',
  heroTint: 'onHero',
  goodTint: 'text good',
  warnTint: 'text warn',
  dangerTint: 'text danger',
};

test.each(Object.entries({ light, dark }))(
  "text in the %s theme has WCAG's AA contrast",
  (_, theme) => {
    const weak = Object.entries(inksOn).flatMap(([ground, inks]) =>
      inks
        .split(' ')
        .filter((ink) => {
          const [low, high] = [theme[ground], theme[ink]].map(luminance).sort((a, b) => a - b);
          return (high + 0.05) / (low + 0.05) < 4.5;
        })
        .map((ink) => `${ink} on ${ground}`),
    );
    expect(weak).toEqual([]);
  },
);
