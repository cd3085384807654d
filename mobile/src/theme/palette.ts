const light = {
  page: '#EDE5D8',
  paper: '#F8F3E9',
  well: '#E2D9C8',
  line: '#CFC4B0',
  ink: '#33291D',
  faded: '#62584A',
  fern: '#04694C',
  amber: '#87480A',
  river: '#1B5E8C',
  berry: '#A82E22',
  onFill: '#FBF8F1',
};

export type Tone = keyof typeof light;
export type Palette = Record<Tone, string>;

const dark: Palette = {
  page: '#1A1816',
  paper: '#24211D',
  well: '#322E29',
  line: '#48423A',
  ink: '#F5F0E6',
  faded: '#B8AFA3',
  fern: '#3FC074',
  amber: '#F2A93B',
  river: '#5CBDF0',
  berry: '#F78378',
  onFill: '#12190F',
};

/** The one colour table. tailwind.config.ts makes the class names from it. */
export const PALETTES = { light, dark };
