// In a browser bundle, an imported image is `{ uri, width, height }`.
export const SCENES = {
  paint_brushes: require('./paint_brushes.jpg'),
  fig_bowl: require('./fig_bowl.jpg'),
  autumn_mountain: require('./autumn_mountain.jpg'),
  dandelions: require('./dandelions.jpg'),
  mountain_path: require('./mountain_path.jpg')
};
