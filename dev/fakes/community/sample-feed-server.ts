import dayjs from 'dayjs';

import type { ProcessDetails } from '@/lib/api/api-types';
import { buildPotPhotoSvg, type PotAppearance } from '@dev/sample-data/pot-svg';
import { POT_PHOTO_SIZE_PX } from '@dev/sample-data/render-pot-photo';

import { FakeFeedServer } from './fake-feed-server';
import type { StoredImage } from './fake-records';

const FLOATING_BLUE = { color: '#2F5590', rimColor: '#AB9673' };

function drawPot(appearance: PotAppearance): StoredImage {
  const svg = buildPotPhotoSvg(appearance, POT_PHOTO_SIZE_PX);
  const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return { uri, width: POT_PHOTO_SIZE_PX, height: POT_PHOTO_SIZE_PX };
}

/** Copies the upload, because the post queue deletes its file after posting. */
async function readImage(fileUri: string): Promise<StoredImage> {
  const blob = await (await fetch(fileUri)).blob();
  const { width, height } = await createImageBitmap(blob);
  return { uri: URL.createObjectURL(blob), width, height };
}

function buildProcess(clayBody: string, cone: string, glaze: string): ProcessDetails {
  return {
    clayBody,
    cone,
    atmosphere: 'oxidation',
    layers: [{ material: glaze, type: 'glaze', method: 'dipped', coats: 2, location: 'All over' }],
  };
}

function getTimestamp(ageHours: number): string {
  return dayjs().subtract(ageHours, 'hour').toISOString();
}

/** Returns a fake server with fictional posts that logs sign-in codes. It needs a browser. */
export function createSampleFeedServer(): FakeFeedServer {
  const server = new FakeFeedServer({
    readImage,
    onCodeSent: (email, code) => console.info(`Sign-in code for ${email}: ${code}`),
  });
  const mara = server.addMember({ email: 'mara@example.com', displayName: 'Mara Lindqvist' });
  const theo = server.addMember({ email: 'theo@example.com', displayName: 'Theo Okafor' });
  const moderator = server.addMember({
    email: 'moderator@example.com',
    displayName: 'Sample Studio',
    isModerator: true,
  });

  const advertisement = server.addPost(theo, {
    pieceTitle: 'Seconds sale',
    caption: 'Planters at half price this weekend only.',
    images: [drawPot({ shape: 'planter', color: '#B5653F' })],
    createdAt: getTimestamp(70),
  });
  server.addPost(mara, {
    pieceTitle: 'Celadon vase',
    caption: 'Left the throwing rings in so that the glaze had somewhere to pool.',
    process: buildProcess('Porcelain', '10', 'Celadon'),
    images: [drawPot({ shape: 'vase', color: '#7FAE9C', rimColor: '#BCD6C6' })],
    createdAt: getTimestamp(27),
  });
  server.addPost(theo, {
    pieceTitle: 'First teapot',
    stage: 'bisque',
    caption: 'The lid still fits. Tenmoku or celadon?',
    images: [drawPot({ shape: 'teapot', color: '#DDA48A' })],
    createdAt: getTimestamp(9),
  });
  const bowl = server.addPost(moderator, {
    pieceTitle: 'Serving bowl',
    caption: 'Thinner on the rim this time, and it finally broke to brown.',
    process: buildProcess('Speckled buff', '6', 'Floating Blue'),
    images: [
      drawPot({ shape: 'bowl', ...FLOATING_BLUE }),
      drawPot({ shape: 'mug', ...FLOATING_BLUE }),
    ],
    createdAt: getTimestamp(2),
  });

  void mara.api.likePost(bowl.id);
  void theo.api.createComment(bowl.id, 'That rim! Did you slow cool?');
  void mara.api.reportPost(advertisement.id, 'Spam or advertising');
  return server;
}
