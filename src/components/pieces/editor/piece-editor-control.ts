import type { Control } from 'react-hook-form';

import type { PieceEditorOutput, PieceEditorValues } from '@/lib/pieces/piece-editor-schema';

export type PieceEditorControl = Control<PieceEditorValues, unknown, PieceEditorOutput>;
