import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { SessionGate } from '@/components/accounts/session-gate';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { shareFormSchema } from '@/lib/sharing/post-content';
import type { ShareablePiece } from '@/lib/sharing/shareable-piece';

import { ShareEditor } from './share-editor';

interface ShareScreenProps {
  header: ReactNode;
  piece: ShareablePiece;
}

/** Holds the form outside `SessionGate`, so that its input survives a 401 and a new sign-in. */
export function ShareScreen({ header, piece }: ShareScreenProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(shareFormSchema),
    mode: 'onChange',
    defaultValues: {
      photoIds: piece.photos.slice(0, 1).map(({ id }) => id),
      caption: '',
      includesProcess: true,
    },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function openFeed(): void {
    disableDiscardGuard();
    router.dismissTo('/feed');
  }

  return (
    <SessionGate header={header}>
      <ShareEditor header={header} piece={piece} form={form} onQueued={openFeed} />
    </SessionGate>
  );
}
