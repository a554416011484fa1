import { createStore } from 'zustand/vanilla';
import { DEFAULT_EXTRACT_COUNT } from '../constants/limits';
import { updateMarkers } from '../libs/capture/markers';
import { updateLivePalette } from '../libs/extraction/livePalette';
import { clampNumber } from '../libs/math/clampNumber';

const MAX_ZOOM_FACTOR = 8;
const INITIAL_STATE = {
  swatches: [],
  markers: [],
  isLandscape: false,
  frozenFrame: null,
  zoomFactor: 1
};

/**
 * The state of Live Camera, in memory only. The latest frame is kept outside the store's state,
 * so a frame that changes nothing on screen notifies no subscriber.
 */
export function createLiveStore(photoStore) {
  let latestFrame = null;
  let extractionState = null;
  let markerLayout = null;
  let frozenPhotoId = null;
  let shutterCallbacks = [];

  return createStore((set, get) => {
    function showSwatches(swatches) {
      const { image, isLandscape } = latestFrame;
      const markers = updateMarkers(get().markers, image, swatches, markerLayout);
      const changes = { swatches, markers, isLandscape };
      if (Object.keys(changes).some((key) => changes[key] !== get()[key])) set(changes);
    }

    function extractSwatches(previousState) {
      const options = { colorCount: get().colorCount, timestampMs: Date.now() };
      extractionState = updateLivePalette(previousState, latestFrame.image, options);
      showSwatches(extractionState.swatches);
    }

    async function storeLatestFrame() {
      const frame = latestFrame;
      frame.retain();
      try {
        const fields = { image: frame.picture, size: frame.size, hexColors: get().swatches };
        const photoId = await photoStore.getState().addPhoto(fields);
        if (frame === get().frozenFrame) frozenPhotoId = photoId;
        return photoId;
      } finally {
        frame.release();
      }
    }

    return {
      ...INITIAL_STATE,
      colorCount: DEFAULT_EXTRACT_COUNT,

      setMarkerLayout(layout) {
        markerLayout = layout;
      },

      /** Takes ownership of `frame`. */
      addFrame(frame) {
        if (get().frozenFrame) {
          frame.release();
          return;
        }
        latestFrame?.release();
        latestFrame = frame;
        extractSwatches(extractionState);
        get().flushShutter();
      },

      setColorCount(colorCount) {
        set({ colorCount });
        if (latestFrame) extractSwatches(null);
      },

      scaleZoom(scale) {
        set({ zoomFactor: clampNumber(get().zoomFactor * scale, 1, MAX_ZOOM_FACTOR) });
      },

      freezeFrame() {
        get().flushShutter();
        set({ frozenFrame: latestFrame });
      },

      unfreezeFrame() {
        frozenPhotoId = null;
        set({ frozenFrame: null });
      },

      /** Gives the frozen swatch of `markerId` a new colour, and its marker a new position. */
      repickSwatch(markerId, hex, position) {
        const markers = get().markers.map((marker) =>
          marker.id === markerId ? { ...marker, ...position, hex } : marker
        );
        set({ markers, swatches: markers.map((marker) => marker.hex) });
      },

      /** Replaces the frozen swatch at `index`, and appends `addedHexColors`. */
      editSwatch(index, hex, addedHexColors) {
        get().repickSwatch(get().markers[index].id, hex, {});
        if (addedHexColors.length === 0) return;
        const swatches = [...get().swatches, ...addedHexColors];
        set({ colorCount: swatches.length });
        showSwatches(swatches);
      },

      /**
       * Stores a reference photo and resolves to its id. While live it uses the capture in flight,
       * which is nearer in time to the tap than the latest frame, and needs no capture of its own.
       */
      takePhoto() {
        if (get().frozenFrame) return storeLatestFrame();
        return new Promise((resolve) => shutterCallbacks.push(() => resolve(storeLatestFrame())));
      },

      /** Serves the waiting `takePhoto` calls from the latest frame. Call it when capture stops. */
      flushShutter() {
        const callbacks = shutterCallbacks;
        shutterCallbacks = [];
        for (const callback of callbacks) callback();
      },

      /** Resolves to the id of the frozen picture's photo, storing it unless the shutter has. */
      async keepFrozenPhoto() {
        return photoStore.getState().records[frozenPhotoId] ? frozenPhotoId : storeLatestFrame();
      },

      resetSession() {
        get().flushShutter();
        set(INITIAL_STATE);
        latestFrame?.release();
        latestFrame = null;
        extractionState = null;
        frozenPhotoId = null;
      }
    };
  });
}
