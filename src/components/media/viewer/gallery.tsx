import type { ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { formatMediaLabel } from '@/lib/media/format-media';

import { GalleryImage } from './gallery-image';
import type { GalleryPage } from './gallery-pager';
import { GalleryScreen } from './gallery-screen';
import { UnavailableMedia } from './unavailable-media';

export interface GalleryItem extends GalleryPage {
  source: ImageSource;
  /** A smaller image that is displayed while `source` loads. */
  placeholder?: ImageSource;
}

interface GalleryProps {
  items: GalleryItem[];
  initialIndex: number;
}

/** A whole screen that shows remote photos. */
export function Gallery({ items, initialIndex }: GalleryProps): ReactNode {
  const [index, setIndex] = useState(items[initialIndex] ? initialIndex : 0);
  return (
    <GalleryScreen
      items={items}
      index={index}
      onIndexChange={setIndex}
      renderItem={({ source, placeholder }, itemIndex) => (
        <GalleryImage
          source={source}
          placeholder={placeholder}
          label={formatMediaLabel({ kind: 'photo' }, itemIndex, items.length)}
          fallback={
            <UnavailableMedia
              title="This photo didn’t load"
              message="Check your connection, then open it again."
            />
          }
        />
      )}
    />
  );
}
