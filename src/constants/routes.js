export const ROUTES = {
  library: 'Library',
  camera: 'Camera',
  references: 'References',
  photoSampler: 'PhotoSampler',
  paletteDetail: 'PaletteDetail',
  colorEditor: 'ColorEditor',
  settings: 'Settings'
};
