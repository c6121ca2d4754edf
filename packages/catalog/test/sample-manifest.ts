export function sampleFamily(id, fields = {}) {
  const style = {
    id: `${id}-regular`,
    familyId: id,
    styleName: 'Regular',
    weight: 400,
    italic: false,
    fileUrl: `families/${id}/regular.ttf`,
    fileBytes: 100,
    sha256: 'a'.repeat(64),
    postscriptName: `${id}-Regular`,
  };
  return {
    id,
    name: id,
    designer: '',
    licenseId: 'OFL-1.1',
    categories: [],
    styleTags: [],
    scripts: ['Latn'],
    languages: ['en'],
    shelves: [],
    popularity: 50,
    pairsWith: [],
    similarTo: [],
    styles: [style],
    totalBytes: 100,
    version: 'v1',
    previewImageUrl: `${id}/name.svg`,
    previewBox: [500, 130, 100],
    assetsUrl: `${id}/`,
    imageFormat: 'svg',
    lines: {},
    ...fields,
  };
}

export function sampleManifest(fields = {}) {
  return {
    formatVersion: 1,
    version: 'first',
    generatedAt: '2027-01-01T00:00:00.000Z',
    families: [sampleFamily('lora')],
    shelves: [],
    licenses: [],
    measuredLanguages: ['en', 'pl', 'ru', 'uk', 'ar', 'ja'],
    samples: {},
    texts: {},
    substitutes: [],
    ...fields,
  };
}
