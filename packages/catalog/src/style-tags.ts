export const MAIN_STYLE_TAGS = ['serif', 'sans', 'script', 'code', 'display', 'handwriting'] as const;

// prettier-ignore
const FINER_STYLE_TAGS = [
  'mono', 'slab', 'didone', 'old-style', 'geometric', 'humanist', 'grotesque', 'rounded', 'condensed', 'wide',
  'bold', 'formal', 'brush', 'blackletter', 'medieval', 'pixel', 'stencil', 'typewriter', 'distressed', 'inline',
  'art-deco', 'western', 'futuristic', 'vintage', 'playful', 'cute', 'elegant', 'spooky', 'school', 'color',
  'symbols',
] as const;

/** Every value that the catalog service writes into a family's styleTags. */
export const STYLE_TAGS = [...MAIN_STYLE_TAGS, ...FINER_STYLE_TAGS] as const;

export type StyleTag = (typeof STYLE_TAGS)[number];
