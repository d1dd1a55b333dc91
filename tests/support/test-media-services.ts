import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { useEffect, useImperativeHandle } from 'react';

import { createFakeDevicePermissions } from '@dev/fakes/media/fake-device-permissions';

import { createPhotoSource, createTemporaryFile } from './test-media';

const SOURCE_EDGE_PX = 6000;

/** The picker returns one photo. An encoded file contains "<maxEdgePx>px <source content>". */
export function createTestMediaServices(fileStore) {
  async function encodeJpeg(uri, maxEdgePx) {
    const content = `${maxEdgePx}px ${readFileSync(fileURLToPath(uri), 'utf8')}`;
    const heightPx = Math.min(SOURCE_EDGE_PX, maxEdgePx);
    return {
      uri: await createTemporaryFile(fileStore, 'jpg', content),
      widthPx: heightPx * 0.75,
      heightPx,
    };
  }

  return {
    resizePhoto: jest.fn(encodeJpeg),
    extractVideoFrame: jest.fn(encodeJpeg),
    mediaPicker: {
      pickMedia: jest.fn(async () => [await createPhotoSource(fileStore)]),
      getPendingMedia: jest.fn(async () => []),
    },
    devicePermissions: createFakeDevicePermissions(),
    ...createTestCamera(fileStore),
  };
}

/** `cameraHandle` is the handle of every mounted `CameraView`, whose calls record its props. */
function createTestCamera(fileStore) {
  let finishRecording;
  const cameraHandle = {
    takePhoto: jest.fn(() => createTemporaryFile(fileStore, 'jpg', 'photo')),
    recordVideo: jest.fn(async (maxDurationS) => {
      await new Promise((resolve) => {
        finishRecording = resolve;
        setTimeout(resolve, maxDurationS * 1000);
      });
      return createTemporaryFile(fileStore, 'mp4', 'video');
    }),
    stopRecording: jest.fn(() => finishRecording?.()),
  };

  function TestCameraView({ ref, onReady }) {
    useImperativeHandle(ref, () => cameraHandle);
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return { cameraHandle, CameraView: jest.fn(TestCameraView) };
}
