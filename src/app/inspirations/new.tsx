import type { ReactNode } from 'react';

import { InspirationEditor } from '@/components/inspirations/inspiration-editor';

export default function NewInspirationRoute(): ReactNode {
  return <InspirationEditor inspiration={null} />;
}
