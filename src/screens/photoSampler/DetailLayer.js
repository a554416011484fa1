import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PixelGrid } from '../../components/PixelGrid';
import { useServices } from '../../hooks/useAppContext';
import { useThemeColors } from '../../hooks/useTheme';
import { limitSize } from '../../libs/image/geometry';
import { getPixelRows } from '../../libs/image/pixels';
import { getFitViewport, getVisibleRect } from '../../libs/image/viewport';
import { PhotoLayer } from './PhotoLayer';

// In points for each image pixel. From this scale, pixels are drawn as sharp squares.
const MIN_GRID_SCALE = 8;
const MIN_DETAIL_ZOOM = 1.5;
const MAX_DETAIL_SIZE = 1536;

/** Resolves to `{ rect, scale }` with `rows` or an `image`, or null if the preview is enough. */
async function loadDetail(pixelReader, photo, viewport, viewSize) {
  const rect = getVisibleRect(viewport, photo.size, viewSize);
  if (viewport.scale >= MIN_GRID_SCALE) {
    const pixels = await pixelReader.readPixels(photo.image, { crop: rect });
    const rows = getPixelRows(pixels, { ...rect, x: 0, y: 0 });
    return { rect, rows, scale: Math.round(viewport.scale) };
  }
  const zoom = viewport.scale / getFitViewport(photo.size, viewSize).scale;
  if (zoom < MIN_DETAIL_ZOOM || photo.preview === photo.image) return null;
  const options = { crop: rect, size: limitSize(rect, MAX_DETAIL_SIZE) };
  return {
    rect,
    image: await pixelReader.renderImage(photo.image, options),
    scale: viewport.scale
  };
}

/** Covers the downscaled preview with the visible part of the full-size image once zoom settles. */
export function DetailLayer({ photo, viewSize, viewport, settledViewport }) {
  const { pixelReader } = useServices();
  const colors = useThemeColors();
  const [detail, setDetail] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadDetail(pixelReader, photo, settledViewport, viewSize)
      // Without a detail the preview stays visible, and sampling is unaffected.
      .catch(() => null)
      .then((result) => (isCurrent ? setDetail(result) : result?.image?.release()));
    return () => {
      isCurrent = false;
    };
  }, [pixelReader, photo, settledViewport, viewSize]);

  useEffect(() => () => detail?.image?.release(), [detail]);

  if (!detail) return null;
  const { rect, scale, rows, image } = detail;
  return (
    <PhotoLayer
      key={`${rect.x},${rect.y},${scale}`}
      rect={rect}
      layoutScale={scale}
      viewport={viewport}
      style={rows && { backgroundColor: colors.controlBackground }}
    >
      {rows ? (
        <PixelGrid rows={rows} cellSize={scale} />
      ) : (
        <Image aria-hidden source={image} contentFit="fill" style={StyleSheet.absoluteFill} />
      )}
    </PhotoLayer>
  );
}
