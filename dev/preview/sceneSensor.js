import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { SCENES } from '../scenes';

const PICTURE_SIZE = { width: 608, height: 1080 };
const SCENE_DURATION_MS = 8000;
const REDRAW_INTERVAL_MS = 66;
// Fractions of the picture's width, and of full exposure.
const SHAKE_AMPLITUDE = 0.008;
const EXPOSURE_AMPLITUDE = 0.015;
const NOISE_TILE_SIZE = 128;
const NOISE_OPACITY = 0.02;

function createCanvas({ width, height }) {
  return Object.assign(document.createElement('canvas'), { width, height });
}

function createNoiseTile() {
  const canvas = createCanvas({ width: NOISE_TILE_SIZE, height: NOISE_TILE_SIZE });
  const noise = new ImageData(NOISE_TILE_SIZE, NOISE_TILE_SIZE);
  crypto.getRandomValues(noise.data);
  canvas.getContext('2d').putImageData(noise, 0, 0);
  return canvas;
}

async function loadScene(name) {
  const image = Object.assign(new Image(), { src: SCENES[name].uri });
  await image.decode();
  return image;
}

/** A smooth value from -1 to 1, made of a slow sway and a faster tremor. */
function getShake(timeMs, phase) {
  return 0.7 * Math.sin(timeMs / 830 + phase) + 0.3 * Math.sin(timeMs / 170 + 2 * phase);
}

function drawFrame(canvas, { image, noiseTile, zoomFactor, isTorchOn }) {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const { width, height } = canvas;
  const timeMs = performance.now();
  const scale = Math.max(width / image.width, height / image.height) * 1.04 * zoomFactor;
  const x = (width - image.width * scale) / 2 + getShake(timeMs, 0) * SHAKE_AMPLITUDE * width;
  const y = (height - image.height * scale) / 2 + getShake(timeMs, 2) * SHAKE_AMPLITUDE * width;
  context.drawImage(image, x, y, image.width * scale, image.height * scale);

  const darkening = (1 + getShake(timeMs, 4)) * EXPOSURE_AMPLITUDE;
  context.fillStyle = isTorchOn ? 'rgba(255, 250, 235, 0.16)' : `rgba(0, 0, 0, ${darkening})`;
  context.fillRect(0, 0, width, height);

  const noise = context.createPattern(noiseTile, 'repeat');
  noise.setTransform({ e: Math.floor(Math.random() * NOISE_TILE_SIZE) });
  context.save();
  Object.assign(context, { globalAlpha: NOISE_OPACITY, fillStyle: noise });
  context.fillRect(0, 0, width, height);
  context.restore();
}

/**
 * The fake camera's sensor: the sample scenes, hand-held. It moves to the next scene every 8 s
 * unless `sceneName` holds one.
 */
export function createSceneSensor({ sceneName, isLandscape }) {
  const sceneNames = sceneName ? [sceneName] : Object.keys(SCENES);
  const { width, height } = PICTURE_SIZE;
  const canvas = createCanvas(isLandscape ? { width: height, height: width } : PICTURE_SIZE);
  canvas.style.cssText = 'width: 100%; height: 100%; object-fit: cover';
  const noiseTile = createNoiseTile();
  let images = [];
  let startMs = 0;

  function SensorView({ style, zoomFactor, isTorchOn }) {
    const containerRef = useRef(null);

    // Once only: moving the canvas would cancel a pinch that started on it.
    useEffect(() => containerRef.current.append(canvas), []);

    useEffect(() => {
      function redrawCanvas() {
        const image =
          images[Math.floor((Date.now() - startMs) / SCENE_DURATION_MS) % images.length];
        if (image) drawFrame(canvas, { image, noiseTile, zoomFactor, isTorchOn });
      }
      redrawCanvas();
      const timer = setInterval(redrawCanvas, REDRAW_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [zoomFactor, isTorchOn]);

    return <View ref={containerRef} style={style} />;
  }

  return {
    SensorView,

    async startSensor() {
      if (images.length === 0) images = await Promise.all(sceneNames.map(loadScene));
      startMs = Date.now();
    },

    async readPicture() {
      const uri = canvas.toDataURL('image/jpeg', 0.92);
      return { uri, width: canvas.width, height: canvas.height, release() {} };
    }
  };
}
